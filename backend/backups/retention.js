const RETAINED_BACKUP_COUNT = 5;

/** `installId` and `createdAt` identify a backup, however many times it is uploaded. */
export function isSameBackup(first, second) {
  return (
    first.installId === second.installId &&
    Date.parse(first.createdAt) === Date.parse(second.createdAt)
  );
}

export function sortNewestFirst(backups) {
  return backups.toSorted(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}

/**
 * Selects the backups that stay in the drive after an upload: the latest five, plus each install's
 * newest backup unless the uploading install has restored it.
 *
 * @param {{ installId: string, createdAt: string }[]} backups In upload order, latest first.
 *   `createdAt` comes from a phone's clock, so it cannot decide which file is obsolete.
 * @param {{ restoredBackups: object[] }} envelope The uploaded backup's envelope.
 */
export function selectRetainedBackups(backups, { restoredBackups }) {
  // The earliest copy wins, so that concurrent retries of one upload select the same file.
  const distinctBackups = backups.filter(
    (backup) => backup === backups.findLast((other) => isSameBackup(other, backup)),
  );
  const isProtected = (backup) =>
    backup === distinctBackups.find((other) => other.installId === backup.installId) &&
    !restoredBackups.some((restored) => isSameBackup(restored, backup));

  return distinctBackups.filter(
    (backup, index) => index < RETAINED_BACKUP_COUNT || isProtected(backup),
  );
}
