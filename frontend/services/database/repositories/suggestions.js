import { insertRows } from './sql.js';

const SUGGESTIONS_TABLE = {
  table: 'tagSuggestions',
  columns: ['id', 'videoId', 'tagName', 'existingTagId', 'confidence', 'status', 'createdAt'],
};

// A suggestion of an existing tag follows that tag's current name.
const SELECT_SUGGESTIONS = `
  SELECT suggestion.id, videoId, coalesce(tags.name, tagName) AS tagName, confidence, status
  FROM tagSuggestions AS suggestion LEFT JOIN tags ON tags.id = existingTagId`;

export function getVideoSuggestions(connection, videoId) {
  return connection.getRows(`${SELECT_SUGGESTIONS} WHERE videoId = ?`, [videoId]);
}

export function getOpenSuggestion(connection, suggestionId) {
  return connection.getRow(`${SELECT_SUGGESTIONS} WHERE suggestion.id = ? AND status = 'open'`, [
    suggestionId,
  ]);
}

export async function insertSuggestions(transaction, suggestions) {
  await insertRows(transaction, SUGGESTIONS_TABLE, suggestions);
  transaction.recordChange({ type: 'suggestions' });
}

export async function setSuggestionStatus(transaction, suggestionId, status) {
  await transaction.run('UPDATE tagSuggestions SET status = ? WHERE id = ?', [
    status,
    suggestionId,
  ]);
  transaction.recordChange({ type: 'suggestions' });
}

export async function moveSuggestionsToTag(transaction, sourceTagId, targetTagId) {
  await transaction.run('UPDATE tagSuggestions SET existingTagId = ? WHERE existingTagId = ?', [
    targetTagId,
    sourceTagId,
  ]);
  transaction.recordChange({ type: 'suggestions' });
}

/** @returns {Promise<{ status: 'succeeded' | 'failed', attemptCount: number } | null>} */
export function getSuggestionRequest(connection, videoId) {
  return connection.getRow(
    'SELECT status, attemptCount FROM suggestionRequests WHERE videoId = ?',
    [videoId],
  );
}

/** Stores the outcome of a request, unless the video has been deleted. */
export async function setSuggestionRequest(transaction, videoId, { status, attemptCount }) {
  await transaction.run(
    `INSERT OR REPLACE INTO suggestionRequests (videoId, status, attemptCount)
     SELECT id, ?, ? FROM videos WHERE id = ?`,
    [status, attemptCount, videoId],
  );
  transaction.recordChange({ type: 'suggestions' });
}

export async function getRetryableVideoIds(connection, maxAttemptCount) {
  const rows = await connection.getRows(
    "SELECT videoId FROM suggestionRequests WHERE status = 'failed' AND attemptCount < ?",
    [maxAttemptCount],
  );
  return rows.map((row) => row.videoId);
}
