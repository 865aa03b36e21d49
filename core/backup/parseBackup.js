import { BACKUP_SCHEMA_VERSION } from '../schemas/backupEnvelope.js';
import { backupFileSchema } from '../schemas/backupFile.js';
import { mergeDuplicateVideos } from '../videos/mergeVideos.js';
import { EMPTY_LIBRARY, mergeLibraries } from './mergeLibraries.js';

/**
 * @typedef {object} Backup
 * @property {string} createdAt ISO 8601.
 * @property {string} [installId]
 * @property {import('./mergeLibraries.js').Library} library
 */

/**
 * Validates the whole text of a backup file.
 *
 * @returns {{ backup: Backup } | { error: 'backup_too_new' | 'backup_damaged', cause?: Error }}
 */
export function parseBackup(text) {
  let file;
  try {
    // trim() also removes a byte order mark.
    const json = JSON.parse(text.trim());
    if (Number.isInteger(json?.schemaVersion) && json.schemaVersion !== BACKUP_SCHEMA_VERSION) {
      return { error: 'backup_too_new' };
    }
    file = backupFileSchema.parse(json);
  } catch (cause) {
    return { error: 'backup_damaged', cause };
  }
  // Merging into an empty library combines the videos and tags that the current rules make equal.
  const library = mergeLibraries(EMPTY_LIBRARY, file, { mergeVideos: mergeDuplicateVideos });
  return { backup: { createdAt: file.createdAt, installId: file.installId, library } };
}
