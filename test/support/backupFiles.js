export const EARLIER_TIME = '2026-01-01T00:00:00.000Z';
export const LATER_TIME = '2030-01-01T00:00:00.000Z';

export function buildBackupVideo(id, fields = {}) {
  const url = fields.url ?? `https://videos.example/watch/${id}`;
  return {
    id,
    url,
    canonicalUrl: url,
    platform: 'other',
    title: `Video ${id}`,
    note: '',
    metaStatus: 'ok',
    createdAt: EARLIER_TIME,
    updatedAt: EARLIER_TIME,
    ...fields,
  };
}

export function buildBackupTag(name, fields = {}) {
  return { id: name, name, color: '#EF4444', createdAt: EARLIER_TIME, ...fields };
}

export function buildBackupVideoTag(videoId, tagId) {
  return { videoId, tagId, source: 'user' };
}

/** Returns the text of a version 1 backup that has only the required fields, plus `fields`. */
export function buildBackupText(fields = {}) {
  const emptyBackup = {
    schemaVersion: 1,
    createdAt: EARLIER_TIME,
    videos: [],
    tags: [],
    videoTags: [],
    habits: [],
  };
  return JSON.stringify({ ...emptyBackup, ...fields });
}
