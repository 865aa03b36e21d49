import { foldText } from '@tuckreel/core/text/foldText.js';

import { IN_JSON_ARRAY } from './sql.js';

/**
 * @typedef {object} VideoFilter
 * @property {string} [searchText]
 * @property {string | null} [platform]
 * @property {string[]} [tagIds] A video needs any one of them.
 * @property {boolean} [includesUntagged] One more alternative beside `tagIds`.
 * @property {'newest' | 'oldest' | 'title'} [sortOrder]
 */

const SORT_ORDERS = {
  newest: { index: 'videosByDate', column: 'createdAt', direction: 'DESC', afterOperator: '<' },
  oldest: { index: 'videosByDate', column: 'createdAt', direction: 'ASC', afterOperator: '>' },
  title: { index: 'videosByTitle', column: 'sortKey', direction: 'ASC', afterOperator: '>' },
};

function buildConditions({ searchText = '', platform, tagIds = [], includesUntagged }) {
  const conditions = ['true'];
  const parameters = [];
  if (platform) {
    conditions.push('platform = ?');
    parameters.push(platform);
  }
  const foldedSearchText = foldText(searchText);
  if (foldedSearchText) {
    conditions.push('instr(searchText, ?) > 0');
    parameters.push(foldedSearchText);
  }
  const tagConditions = [];
  if (tagIds.length > 0) {
    tagConditions.push(`id IN (SELECT videoId FROM videoTags WHERE tagId ${IN_JSON_ARRAY})`);
    parameters.push(JSON.stringify(tagIds));
  }
  if (includesUntagged) {
    tagConditions.push('NOT EXISTS (SELECT 1 FROM videoTags WHERE videoId = videos.id)');
  }
  if (tagConditions.length > 0) conditions.push(`(${tagConditions.join(' OR ')})`);
  return { conditions, parameters };
}

/**
 * Returns the ids that match `filter`, in its order: all of them, or `limit` after `cursor`.
 *
 * @param {VideoFilter} filter
 * @returns {Promise<{ videoIds: string[], nextCursor: object | null }>}
 */
export async function searchVideoIds(connection, filter, { limit = -1, cursor = null } = {}) {
  const { index, column, direction, afterOperator } = SORT_ORDERS[filter.sortOrder ?? 'newest'];
  const { conditions, parameters } = buildConditions(filter);
  if (cursor) {
    conditions.push(`(${column}, id) ${afterOperator} (?, ?)`);
    parameters.push(cursor.sortValue, cursor.id);
  }
  // Without INDEXED BY, SQLite reads and sorts every row of a tag to return one page.
  const rows = await connection.getRows(
    `SELECT id, ${column} AS sortValue FROM videos INDEXED BY ${index}
     WHERE ${conditions.join(' AND ')}
     ORDER BY ${column} ${direction}, id ${direction} LIMIT ?`,
    [...parameters, limit],
  );
  return {
    videoIds: rows.map((row) => row.id),
    nextCursor: rows.length === limit ? rows[limit - 1] : null,
  };
}
