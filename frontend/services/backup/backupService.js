import { serializeBackup } from '@tuckreel/core/backup/serializeBackup.js';
import { millisecondsInDay } from 'date-fns/constants';
import pRetry from 'p-retry';

import { getLibrary } from '../database/repositories/library.js';
import { getRevision } from '../database/repositories/revision.js';
import { getSettings } from '../database/repositories/settings.js';
import { countVideos } from '../database/repositories/videos.js';
import { ServiceError } from '../ServiceError.js';

const RETRIED_ERROR_CODES = ['network_error', 'timeout', 'rate_limited'];
const UPLOAD_RETRY_OPTIONS = {
  retries: 2,
  minTimeout: 500,
  shouldRetry: ({ error }) => RETRIED_ERROR_CODES.includes(error.code) || error.status >= 500,
};

async function readSnapshot(connection) {
  const { installId, restoredBackups } = await getSettings(connection);
  const library = await getLibrary(connection);
  return { library, installId, restoredBackups, revision: await getRevision(connection) };
}

export function createBackupService(dependencies) {
  const { database, api, settings, premium, drive, runExclusively, clock, appVersion } =
    dependencies;

  async function uploadBackup(backupText, requestOptions) {
    try {
      await api.uploadBackup(backupText, requestOptions);
    } catch (error) {
      if (error.code !== 'premium_required') throw error;
      // The receipt bound to the session expires with each subscription period.
      await api.renewSessionReceipt(await premium.getReceipt(), requestOptions);
      await api.uploadBackup(backupText, requestOptions);
    }
  }

  /** Raises the banner for an error that a later attempt would meet again. */
  async function recordFailure({ status, code }) {
    if (status === 403) await settings.updateSettings({ autoBackup: false, backupErrorCode: code });
    if (status === 402 || status === 413) await settings.updateSettings({ backupErrorCode: code });
  }

  async function createBackup(signal) {
    if (!(await premium.checkIsPremium())) throw new ServiceError('premium_required');
    const { library, revision, ...header } = await database.read(readSnapshot);
    if (library.videos.length === 0) throw new ServiceError('library_empty');

    const createdAt = clock.getTime();
    const backupText = serializeBackup(library, { ...header, createdAt, appVersion });
    try {
      // Every retry sends the same text, which the server recognizes as one backup.
      await drive.callWithSession((sessionToken) =>
        pRetry(() => uploadBackup(backupText, { sessionToken, signal }), UPLOAD_RETRY_OPTIONS),
      );
    } catch (error) {
      await recordFailure(error);
      throw error;
    }
    await settings.updateSettings({
      lastBackupAt: createdAt,
      lastBackupRevision: revision,
      isRestoreOfferPending: false,
      backupErrorCode: null,
    });
  }

  async function checkAutoBackupIsDue(connection) {
    const { autoBackup, isDriveConnected, lastBackupAt, lastBackupRevision } =
      await getSettings(connection);
    if (!autoBackup || !isDriveConnected) return false;
    // The absolute value keeps a backup dated in the future from blocking all later ones.
    const isRecent = Math.abs(clock.getTime() - (lastBackupAt ?? 0)) < millisecondsInDay;
    const hasChanged = (await getRevision(connection)) !== lastBackupRevision;
    return !isRecent && hasChanged && (await countVideos(connection)) > 0;
  }

  async function runAutoBackup() {
    if (!(await database.read(checkAutoBackupIsDue))) return;
    if (!(await premium.checkIsPremium())) return;
    if (await drive.checkRestoreOffer()) return;
    await runExclusively('auto_backup', createBackup);
  }

  return {
    backUpNow: () => runExclusively('backup', createBackup),
    runAutoBackup,
    setAutoBackup: (autoBackup) => settings.updateSettings({ autoBackup, backupErrorCode: null }),
    dismissError: () => settings.updateSettings({ backupErrorCode: null }),
  };
}
