import { foldText, getSortKey } from '../text/foldText.js';
import { normalizeTagName } from './tag.js';

const RECENT_TAG_COUNT = 8;

function compareStrings(left, right) {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

export function sortTagsByName(tags) {
  const sortKeys = new Map(tags.map((tag) => [tag, getSortKey(tag.name)]));
  return [...tags].sort(
    (left, right) =>
      compareStrings(sortKeys.get(left), sortKeys.get(right)) ||
      compareStrings(left.name, right.name),
  );
}

/** Returns `tags` with the highest `videoCount` first. Ties keep their order. */
export function sortTagsByUse(tags) {
  return [...tags].sort((left, right) => right.videoCount - left.videoCount);
}

/** Returns the most recently used tags, in name order. */
export function getRecentTags(tags) {
  const tagsByRecency = [...tags].sort((left, right) => right.lastUsedAt - left.lastUsedAt);
  return sortTagsByName(tagsByRecency.slice(0, RECENT_TAG_COUNT));
}

/** Returns the tags whose name contains `query`, ignoring case, accents and a leading "#". */
export function filterTagsByName(tags, query) {
  const foldedQuery = foldText(normalizeTagName(query));
  return foldedQuery ? tags.filter((tag) => foldText(tag.name).includes(foldedQuery)) : tags;
}
