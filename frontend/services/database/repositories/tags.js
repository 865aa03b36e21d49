import { getTagNameKey } from '@tuckreel/core/tags/tag.js';

import { insertRows } from './sql.js';

const TAG_COLUMNS = ['id', 'name', 'color', 'createdAt', 'lastUsedAt'];

/** @returns {Promise<import('@tuckreel/core/tags/tag.js').Tag[]>} */
export function getAllTags(connection) {
  return connection.getRows(`SELECT ${TAG_COLUMNS} FROM tags`);
}

export function getTagsWithCounts(connection) {
  return connection.getRows(
    `SELECT ${TAG_COLUMNS}, (SELECT count(*) FROM videoTags WHERE tagId = tags.id) AS videoCount
     FROM tags`,
  );
}

export async function insertTags(transaction, tags) {
  if (tags.length === 0) return;
  const rows = tags.map((tag) => ({ ...tag, nameKey: getTagNameKey(tag.name) }));
  await insertRows(transaction, { table: 'tags', columns: [...TAG_COLUMNS, 'nameKey'] }, rows);
  transaction.recordChange({ type: 'tags' });
}

export async function updateTag(transaction, tagId, { name, color }) {
  await transaction.run('UPDATE tags SET name = ?, nameKey = ?, color = ? WHERE id = ?', [
    name,
    getTagNameKey(name),
    color,
    tagId,
  ]);
  transaction.recordChange({ type: 'tags' });
}

export async function setTagLastUsedAt(transaction, tagId, lastUsedAt) {
  await transaction.run('UPDATE tags SET lastUsedAt = ? WHERE id = ?', [lastUsedAt, tagId]);
  transaction.recordChange({ type: 'tags' });
}

/** Deletes a tag. `replacementId` names the tag that it was merged into. */
export async function deleteTag(transaction, tagId, replacementId = null) {
  await transaction.run('DELETE FROM tags WHERE id = ?', [tagId]);
  transaction.recordChange({ type: 'tagDeleted', removedId: tagId, replacementId });
}
