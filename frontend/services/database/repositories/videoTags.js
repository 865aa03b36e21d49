import { IN_JSON_ARRAY, insertRows } from './sql.js';

const VIDEO_TAGS_TABLE = { table: 'videoTags', columns: ['videoId', 'tagId', 'source'] };

/** A change to a video's tags counts as an edit of the video. */
async function recordTagEdit(transaction, videoIds, updatedAt) {
  await transaction.run(`UPDATE videos SET updatedAt = ? WHERE id ${IN_JSON_ARRAY}`, [
    updatedAt,
    JSON.stringify(videoIds),
  ]);
  transaction.recordChange({ type: 'videoTags', videoIds });
}

export function getAllVideoTags(connection) {
  return connection.getRows('SELECT videoId, tagId, source FROM videoTags');
}

/** Returns the ids among `videoIds` whose video has `tagId`. */
export async function getTaggedVideoIds(connection, tagId, videoIds) {
  const rows = await connection.getRows(
    `SELECT videoId FROM videoTags WHERE tagId = ? AND videoId ${IN_JSON_ARRAY}`,
    [tagId, JSON.stringify(videoIds)],
  );
  return rows.map((row) => row.videoId);
}

/** Returns `{ videoId, tagCount }` for each video among `videoIds` that lacks `tagId`. */
export function getVideosLackingTag(connection, tagId, videoIds) {
  return connection.getRows(
    `SELECT id AS videoId, (SELECT count(*) FROM videoTags WHERE videoId = videos.id) AS tagCount
     FROM videos WHERE id ${IN_JSON_ARRAY}
       AND NOT EXISTS (SELECT 1 FROM videoTags WHERE videoId = videos.id AND tagId = ?)`,
    [JSON.stringify(videoIds), tagId],
  );
}

/** Returns, by tag id, how many of `videoIds` have the tag. */
export async function countTagsOnVideos(connection, videoIds) {
  // The unary plus keeps SQLite from scanning the whole tag index to avoid a sort.
  const rows = await connection.getRows(
    `SELECT tagId, count(*) AS videoCount FROM videoTags
     WHERE videoId ${IN_JSON_ARRAY} GROUP BY +tagId`,
    [JSON.stringify(videoIds)],
  );
  return Object.fromEntries(rows.map((row) => [row.tagId, row.videoCount]));
}

/** Inserts restored rows. Unlike `linkTag`, it leaves each video's `updatedAt` unchanged. */
export async function insertVideoTags(transaction, videoTags) {
  if (videoTags.length === 0) return;
  await insertRows(transaction, VIDEO_TAGS_TABLE, videoTags);
  transaction.recordChange({ type: 'videoTags' });
}

export async function linkTag(transaction, videoIds, { tagId, source, updatedAt }) {
  await transaction.run(
    'INSERT INTO videoTags (tagId, source, videoId) SELECT ?, ?, value FROM json_each(?)',
    [tagId, source, JSON.stringify(videoIds)],
  );
  await recordTagEdit(transaction, videoIds, updatedAt);
}

export async function unlinkTag(transaction, videoIds, { tagId, updatedAt }) {
  if (videoIds.length === 0) return;
  await transaction.run(`DELETE FROM videoTags WHERE tagId = ? AND videoId ${IN_JSON_ARRAY}`, [
    tagId,
    JSON.stringify(videoIds),
  ]);
  await recordTagEdit(transaction, videoIds, updatedAt);
}

export async function copyVideosToTag(transaction, sourceTagId, targetTagId) {
  await transaction.run(
    `INSERT OR IGNORE INTO videoTags (videoId, tagId, source)
     SELECT videoId, ?, source FROM videoTags WHERE tagId = ?`,
    [targetTagId, sourceTagId],
  );
  transaction.recordChange({ type: 'videoTags' });
}

export async function copyTagsToVideo(transaction, sourceVideoId, targetVideoId) {
  await transaction.run(
    `INSERT OR IGNORE INTO videoTags (videoId, tagId, source)
     SELECT ?, tagId, source FROM videoTags WHERE videoId = ?`,
    [targetVideoId, sourceVideoId],
  );
  transaction.recordChange({ type: 'videoTags', videoIds: [targetVideoId] });
}

export async function setUpdatedAtByTag(transaction, tagId, updatedAt) {
  await transaction.run(
    'UPDATE videos SET updatedAt = ? WHERE id IN (SELECT videoId FROM videoTags WHERE tagId = ?)',
    [updatedAt, tagId],
  );
}
