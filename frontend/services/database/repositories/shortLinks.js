import { insertRows } from './sql.js';

const SHORT_LINKS_TABLE = {
  table: 'shortLinks',
  columns: ['shortUrl', 'videoId'],
  onConflict: 'ON CONFLICT DO UPDATE SET videoId = excluded.videoId',
};

export function getAllShortLinks(connection) {
  return connection.getRows('SELECT shortUrl, videoId FROM shortLinks');
}

export async function upsertShortLinks(transaction, shortLinks) {
  if (shortLinks.length === 0) return;
  await insertRows(transaction, SHORT_LINKS_TABLE, shortLinks);
  transaction.recordChange({ type: 'shortLinks' });
}

export async function moveShortLinks(transaction, sourceVideoId, targetVideoId) {
  await transaction.run('UPDATE shortLinks SET videoId = ? WHERE videoId = ?', [
    targetVideoId,
    sourceVideoId,
  ]);
  transaction.recordChange({ type: 'shortLinks' });
}
