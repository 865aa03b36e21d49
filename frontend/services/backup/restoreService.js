import { diffLibraries, summarizeRestore } from '@tuckreel/core/backup/diffLibraries.js';
import { mergeLibraries } from '@tuckreel/core/backup/mergeLibraries.js';
import { parseBackup } from '@tuckreel/core/backup/parseBackup.js';
import { MAX_BACKUP_BYTES } from '@tuckreel/core/schemas/backupEnvelope.js';
import { mergeVideoVersions } from '@tuckreel/core/videos/mergeVideos.js';

import { clearLibrary, getLibrary } from '../database/repositories/library.js';
import { getSettings, updateSettings } from '../database/repositories/settings.js';
import { attachThumbnailPaths, detachThumbnailPaths } from '../database/repositories/thumbnails.js';
import { ServiceError } from '../ServiceError.js';
import { writeMergedLibrary } from './writeMergedLibrary.js';

/** The part of the progress bar that the download fills; writing rows fills the rest. */
export const DOWNLOAD_PROGRESS_SHARE = 0.3;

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

  async function downloadBackup(backupId, { onProgress, signal }) {
    const backupText = await drive.callWithSession((sessionToken) =>
      api.downloadBackup(backupId, { sessionToken, onProgress, signal }),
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

  async function replaceLibrary(transaction, backup, { keptVideoIds, onProgress }) {
    // A stored thumbnail may be the only copy left once its URL has expired.
    const restoredUrls = new Set(backup.library.videos.map((video) => video.canonicalUrl));
    const thumbnailRows = await detachThumbnailPaths(transaction, restoredUrls);
    await clearLibrary(transaction, keptVideoIds);
    const summary = await mergeBackup(transaction, backup, onProgress);
    await attachThumbnailPaths(transaction, thumbnailRows);
    return summary;
  }

  /** Runs `task(videoIds)` with a set that collects every video shared in the meantime. */
  async function trackSharedVideos(task) {
    const videoIds = new Set();
    const unsubscribeFromSaves = saving.onSave((videoId) => videoIds.add(videoId));
    const unsubscribeFromCommits = database.onCommit((changes) => {
      for (const { type, removedId, replacementId } of changes) {
        if (type === 'videosMerged' && videoIds.has(removedId)) videoIds.add(replacementId);
      }
    });
    try {
      return await task(videoIds);
    } finally {
      unsubscribeFromSaves();
      unsubscribeFromCommits();
    }
  }

  function restoreSource(source, { mode, onProgress = () => {}, signal }) {
    const reportDownload = (fraction) => onProgress(fraction * DOWNLOAD_PROGRESS_SHARE);
    const reportWrite = (fraction) =>
      onProgress(DOWNLOAD_PROGRESS_SHARE + fraction * (1 - DOWNLOAD_PROGRESS_SHARE));

    return trackSharedVideos(async (keptVideoIds) => {
      const backup =
        source.backup ?? (await downloadBackup(source.id, { onProgress: reportDownload, signal }));
      return database.write((transaction) =>
        mode === 'replace'
          ? replaceLibrary(transaction, backup, { keptVideoIds, onProgress: reportWrite })
          : mergeBackup(transaction, backup, reportWrite),
      );
    });
  }

  return {
    /**
     * Restores in one transaction and resolves with a summary.
     *
     * @param {{ id: string } | { backup: object }} source A drive backup or a picked file.
     * @param {{ mode: 'replace' | 'merge', onProgress?: (fraction: number) => void, signal?: AbortSignal }} options
     *   `signal` cancels the download.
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
