import { foldText, getSortKey } from '@tuckreel/core/text/foldText.js';

import { IN_JSON_ARRAY, insertRows } from './sql.js';

/**
 * @typedef {import('@tuckreel/core/videos/video.js').Video & {
 *   tagIds: string[],
 *   thumbnailPath: string | null,
 * }} StoredVideo
 */

const VIDEO_COLUMNS = [
  'id',
  'url',
  'canonicalUrl',
  'platform',
  'title',
  'titleEdited',
  'fetchedTitle',
  'thumbnailUrl',
  'authorName',
  'note',
  'language',
  'contentType',
  'metaStatus',
  'createdAt',
  'updatedAt',
];
const WRITTEN_COLUMNS = [...VIDEO_COLUMNS, 'searchText', 'sortKey'];
const UPDATE_ASSIGNMENTS = WRITTEN_COLUMNS.filter((column) => column !== 'id').map(
  (column) => `${column} = excluded.${column}`,
);

function parseRow(row) {
  return { ...row, titleEdited: row.titleEdited === 1 };
}

function buildRow(video) {
  // foldText never returns a line break, so a query cannot match across two fields.
  const searchText = [video.title, video.authorName ?? '', video.note].map(foldText).join('\n');
  return { ...video, searchText, sortKey: getSortKey(video.title) };
}

/** @returns {Promise<StoredVideo[]>} The videos that exist among `videoIds`, in no defined order. */
export async function getVideos(connection, videoIds) {
  const rows = await connection.getRows(
    `SELECT ${VIDEO_COLUMNS}, thumbnailPath,
       (SELECT json_group_array(tagId) FROM videoTags WHERE videoId = videos.id) AS tagIds
     FROM videos WHERE id ${IN_JSON_ARRAY}`,
    [JSON.stringify(videoIds)],
  );
  return rows.map((row) => ({ ...parseRow(row), tagIds: JSON.parse(row.tagIds) }));
}

/** @returns {Promise<StoredVideo | null>} */
export async function getVideo(connection, videoId) {
  const [video = null] = await getVideos(connection, [videoId]);
  return video;
}

export async function getAllVideos(connection) {
  const rows = await connection.getRows(`SELECT ${VIDEO_COLUMNS} FROM videos`);
  return rows.map(parseRow);
}

export async function countVideos(connection) {
  const { videoCount } = await connection.getRow('SELECT count(*) AS videoCount FROM videos');
  return videoCount;
}

/** Returns the id of the video that has `canonicalUrl` as its identity or as a short link. */
export async function findVideoIdByUrl(connection, canonicalUrl) {
  const row = await connection.getRow(
    `SELECT id FROM videos WHERE canonicalUrl = ?
     UNION ALL SELECT videoId FROM shortLinks WHERE shortUrl = ?`,
    [canonicalUrl, canonicalUrl],
  );
  return row?.id ?? null;
}

export async function insertVideos(transaction, videos) {
  if (videos.length === 0) return;
  await insertRows(
    transaction,
    { table: 'videos', columns: WRITTEN_COLUMNS },
    videos.map(buildRow),
  );
  transaction.recordChange({ type: 'videosAdded', videoIds: videos.map((video) => video.id) });
}

export async function updateVideos(transaction, videos) {
  if (videos.length === 0) return;
  const onConflict = `ON CONFLICT (id) DO UPDATE SET ${UPDATE_ASSIGNMENTS}`;
  const table = { table: 'videos', columns: WRITTEN_COLUMNS, onConflict };
  await insertRows(transaction, table, videos.map(buildRow));
  transaction.recordChange({ type: 'videosUpdated', videoIds: videos.map((video) => video.id) });
}

export async function deleteVideos(transaction, videoIds) {
  const parameters = [JSON.stringify(videoIds)];
  const thumbnailRows = await transaction.getRows(
    `SELECT thumbnailPath FROM videos WHERE id ${IN_JSON_ARRAY} AND thumbnailPath IS NOT NULL`,
    parameters,
  );
  // The cascade would delete these in random key order, which thrashes the page cache.
  await transaction.run(`DELETE FROM videoTags WHERE videoId ${IN_JSON_ARRAY}`, parameters);
  await transaction.run(`DELETE FROM videos WHERE id ${IN_JSON_ARRAY}`, parameters);
  const unusedThumbnailPaths = thumbnailRows.map((row) => row.thumbnailPath);
  transaction.recordChange({ type: 'videosDeleted', videoIds, unusedThumbnailPaths });
}
