import { serializeBackup } from '@tuckreel/core/backup/serializeBackup.js';
import { millisecondsInDay } from 'date-fns/constants';
import pRetry from 'p-retry';

import { getLibrary } from '../database/repositories/library.js';
import { getRevision } from '../database/repositories/revision.js';
import { getSettings } from '../database/repositories/settings.js';
import { countVideos } from '../database/repositories/videos.js';
import { ServiceError } from '../ServiceError.js';

const UPLOAD_RETRY_OPTIONS = {
  retries: 2,
  minTimeout: 500,
  shouldRetry: ({ error }) => error.status === null || error.status === 429 || error.status >= 500,
};

async function readSnapshot(connection) {
  const { installId, restoredBackups } = await getSettings(connection);
  const library = await getLibrary(connection);
  return { library, installId, restoredBackups, revision: await getRevision(connection) };
}

export function createBackupService(dependencies) {
  const { database, api, settings, premium, drive, runExclusively, clock, appVersion } =
    dependencies;

  async function uploadBackup(backupText, sessionToken) {
    try {
      await api.uploadBackup(backupText, { sessionToken });
    } catch (error) {
      if (error.code !== 'premium_required') throw error;
      // The receipt bound to the session expires with each subscription period.
      await api.renewSessionReceipt(await premium.getReceipt(), { sessionToken });
      await api.uploadBackup(backupText, { sessionToken });
    }
  }

  async function createBackup() {
    if (!(await premium.checkIsPremium())) throw new ServiceError('premium_required');
    const { library, revision, ...header } = await database.read(readSnapshot);
    if (library.videos.length === 0) throw new ServiceError('library_empty');

    const createdAt = clock.getTime();
    const backupText = serializeBackup(library, { ...header, createdAt, appVersion });
    try {
      // Every retry sends the same text, which the server recognizes as one backup.
      await drive.callWithSession((sessionToken) =>
        pRetry(() => uploadBackup(backupText, sessionToken), UPLOAD_RETRY_OPTIONS),
      );
    } catch (error) {
      if (error.status === 403) {
        await settings.updateSettings({ autoBackup: false, backupRefusalCode: error.code });
      }
      throw error;
    }
    await settings.updateSettings({
      lastBackupAt: createdAt,
      lastBackupRevision: revision,
      isRestoreOfferPending: false,
      backupRefusalCode: null,
    });
  }

  async function checkAutoBackupIsDue(connection) {
    const { autoBackup, lastBackupAt, lastBackupRevision } = await getSettings(connection);
    if (!autoBackup) return false;
    // The absolute value keeps a backup dated in the future from blocking all later ones.
    const isRecent = Math.abs(clock.getTime() - (lastBackupAt ?? 0)) < millisecondsInDay;
    const hasChanged = (await getRevision(connection)) !== lastBackupRevision;
    return !isRecent && hasChanged && (await countVideos(connection)) > 0;
  }

  const backUpNow = () => runExclusively('backup', createBackup);

  async function runAutoBackup() {
    if (!(await database.read(checkAutoBackupIsDue))) return;
    if (!(await premium.checkIsPremium())) return;
    if (await drive.checkRestoreOffer()) return;
    await backUpNow();
  }

  return {
    backUpNow,
    runAutoBackup,
    setAutoBackup: (autoBackup) => settings.updateSettings({ autoBackup, backupRefusalCode: null }),
    dismissRefusal: () => settings.updateSettings({ backupRefusalCode: null }),
  };
}
