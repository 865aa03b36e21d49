import { MAX_BACKUP_BYTES } from '@tuckreel/core/schemas/backupEnvelope.js';

import { HttpError } from '../errors.js';

/** Uploads are buffered in memory, never on disk. This bounds their total in one process. */
export const MAX_BUFFERED_BYTES = 3 * MAX_BACKUP_BYTES;

export function checkBackupSize(byteCount) {
  if (byteCount <= MAX_BACKUP_BYTES) return;
  throw new HttpError(413, 'backup_too_large', `A backup is limited to ${MAX_BACKUP_BYTES} bytes.`);
}

/** Returns a function that admits an upload by its Content-Length, before any of it is read. */
export function createUploadLimiter() {
  let reservedByteCount = 0;

  return async function limitUpload(request, processUpload) {
    const byteCount = Number(request.headers['content-length']);
    if (!byteCount) {
      throw new HttpError(411, 'invalid_request', 'A body with Content-Length is required.');
    }
    checkBackupSize(byteCount);
    if (reservedByteCount + byteCount > MAX_BUFFERED_BYTES) {
      throw new HttpError(503, 'backups_unavailable', 'Too many uploads are in progress.');
    }

    reservedByteCount += byteCount;
    try {
      return await processUpload();
    } finally {
      reservedByteCount -= byteCount;
    }
  };
}
