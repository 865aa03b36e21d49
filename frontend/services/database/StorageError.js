export class StorageError extends Error {
  /** @param {'storage_full' | 'storage_failed' | 'storage_too_new'} code */
  constructor(code, message, options) {
    super(message, options);
    this.name = 'StorageError';
    this.code = code;
  }
}

/** Rethrows a SQLite driver error. The driver reports SQLITE_FULL only in its message. */
export function throwStorageError(cause) {
  const code = /disk is full/i.test(cause.message) ? 'storage_full' : 'storage_failed';
  throw new StorageError(code, `SQLite call failed: ${cause.message}`, { cause });
}
