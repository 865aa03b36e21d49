import { diffLibraries, summarizeRestore } from '@tuckreel/core/backup/diffLibraries.js';
import { mergeLibraries } from '@tuckreel/core/backup/mergeLibraries.js';
import { parseBackup } from '@tuckreel/core/backup/parseBackup.js';
import { MAX_BACKUP_BYTES } from '@tuckreel/core/schemas/backupEnvelope.js';
import { mergeVideoVersions } from '@tuckreel/core/videos/mergeVideos.js';

import { clearLibrary, getLibrary } from '../database/repositories/library.js';
import { getSettings, updateSettings } from '../database/repositories/settings.js';
import { ServiceError } from '../ServiceError.js';
import { writeMergedLibrary } from './writeMergedLibrary.js';

/** The part of the progress bar that the download fills; writing rows fills the rest. */
const DOWNLOAD_PROGRESS_SHARE = 0.3;

function readBackup(backupText) {
  const { backup, error, cause } = parseBackup(backupText);
  if (error) throw new ServiceError(error, { cause });
  return backup;
}

/** The server spares another install's newest backup until this list names it. */
async function recordRestoredBackup(transaction, { installId, createdAt }) {
  const { restoredBackups } = await getSettings(transaction);
  const previous = restoredBackups.find((entry) => entry.installId === installId);
  if (!installId || (previous && Date.parse(previous.createdAt) >= Date.parse(createdAt))) return;
  const otherEntries = restoredBackups.filter((entry) => entry !== previous);
  await updateSettings(transaction, {
    restoredBackups: [...otherEntries, { installId, createdAt }],
  });
}

export function createRestoreService(dependencies) {
  const { database, api, drive, saving, filePicker, runExclusively, crypto } = dependencies;

  async function downloadBackup(backupId, onProgress) {
    const backupText = await drive.callWithSession((sessionToken) =>
      api.downloadBackup(backupId, { sessionToken, onProgress }),
    );
    return readBackup(backupText);
  }

  async function mergeBackup(transaction, backup, onProgress) {
    const localLibrary = await getLibrary(transaction);
    const mergedLibrary = mergeLibraries(localLibrary, backup.library, {
      mergeVideos: mergeVideoVersions,
      generateId: crypto.generateId,
    });
    const diff = diffLibraries(localLibrary, mergedLibrary);
    await writeMergedLibrary(transaction, { mergedLibrary, diff, onProgress });
    await recordRestoredBackup(transaction, backup);
    await updateSettings(transaction, { isRestoreOfferPending: false });
    return summarizeRestore(mergedLibrary, diff);
  }

  async function restoreSource(source, { mode, onProgress = () => {} }) {
    const reportDownload = (fraction) => onProgress(fraction * DOWNLOAD_PROGRESS_SHARE);
    const reportWrite = (fraction) =>
      onProgress(DOWNLOAD_PROGRESS_SHARE + fraction * (1 - DOWNLOAD_PROGRESS_SHARE));

    const sharedVideoIds = new Set();
    const unsubscribe = saving.onSave((videoId) => sharedVideoIds.add(videoId));
    try {
      const backup = source.backup ?? (await downloadBackup(source.id, reportDownload));
      return await database.write(async (transaction) => {
        if (mode === 'replace') await clearLibrary(transaction, sharedVideoIds);
        return mergeBackup(transaction, backup, reportWrite);
      });
    } finally {
      unsubscribe();
    }
  }

  return {
    /**
     * Restores in one transaction and resolves with a summary.
     *
     * @param {{ id: string } | { backup: object }} source A drive backup or a picked file.
     * @param {{ mode: 'replace' | 'merge', onProgress?: (fraction: number) => void }} options
     */
    restoreBackup: (source, options) =>
      runExclusively('restore', () => restoreSource(source, options)),

    /** Resolves with a validated source for `restoreBackup`, or with null when the user cancels. */
    async pickBackupFile() {
      const file = await filePicker.pickTextFile({ maxBytes: MAX_BACKUP_BYTES });
      if (!file) return null;
      if (file.text === null) throw new ServiceError('backup_too_large');
      const backup = readBackup(file.text);
      return { createdAt: backup.createdAt, videoCount: backup.library.videos.length, backup };
    },
  };
}
