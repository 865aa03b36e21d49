import { BACKUP_SCHEMA_VERSION } from '../schemas/backupEnvelope.js';

const formatTime = (time) => new Date(time).toISOString();

/**
 * Returns the JSON text of a backup file.
 *
 * @param {import('./mergeLibraries.js').Library} library
 */
export function serializeBackup(library, { createdAt, appVersion, installId, restoredBackups }) {
  return JSON.stringify({
    schemaVersion: BACKUP_SCHEMA_VERSION,
    createdAt: formatTime(createdAt),
    appVersion,
    installId,
    restoredBackups,
    videos: library.videos.map((video) => ({
      ...video,
      createdAt: formatTime(video.createdAt),
      updatedAt: formatTime(video.updatedAt),
    })),
    tags: library.tags.map((tag) => ({
      ...tag,
      createdAt: formatTime(tag.createdAt),
      lastUsedAt: formatTime(tag.lastUsedAt),
    })),
    videoTags: library.videoTags,
    habits: library.habits,
    nameRejections: library.nameRejections,
    shortLinks: library.shortLinks,
  });
}
