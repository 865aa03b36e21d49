import { isSameBackup, selectRetainedBackups } from './retention.js';

/**
 * Stores an upload unless the drive already has it, then moves obsolete backups to the trash.
 *
 * @param {object} upload From `readUpload`.
 * @param {{ storage: object, log: object }} dependencies `storage` is from `openBackupStorage`.
 */
export async function saveBackup({ envelope, chunks, byteCount }, { storage, log }) {
  const matchesUpload = (backup) => isSameBackup(backup, envelope);
  const savedBackup =
    (await storage.listBackups()).findLast(matchesUpload) ??
    (await storage.uploadBackup({
      installId: envelope.installId,
      createdAt: new Date(envelope.createdAt).toISOString(),
      videoCount: envelope.videos.length,
      chunks,
      byteCount,
    }));

  try {
    const retainedBackups = await pruneBackups({ storage, savedBackup, envelope });
    return retainedBackups.find(matchesUpload) ?? savedBackup;
  } catch (error) {
    // The backup itself is stored, and the next upload prunes again.
    log.warn({ err: error }, 'pruning backups failed');
    return savedBackup;
  }
}

async function pruneBackups({ storage, savedBackup, envelope }) {
  // Listed again to see a concurrent retry. Drive's search can lag behind an upload.
  const backups = await storage.listBackups();
  if (!backups.some(({ id }) => id === savedBackup.id)) backups.unshift(savedBackup);

  const retainedBackups = selectRetainedBackups(backups, envelope);
  for (const backup of backups) {
    if (!retainedBackups.includes(backup)) await storage.trashBackup(backup);
  }
  return retainedBackups;
}
