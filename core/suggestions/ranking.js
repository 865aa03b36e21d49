import { findTagByName, getTagNameKey, tagNameSchema } from '../tags/tag.js';

const MIN_CONFIDENCE = 0.4;

/** Returns a key that is equal for names differing only in case, spaces, hyphens or "#". */
export function getSuggestionKey(tagName) {
  // A trailing "#" is part of the name, as in "C#".
  return getTagNameKey(tagName).replace(/[\s\u2010\u2011-]|#(?=\p{L})/gu, '');
}

/** Returns the tag that a suggested `tagName` stands for, if any. */
export function findSuggestedTag(tags, tagName) {
  const suggestionKey = getSuggestionKey(tagName);
  return (
    findTagByName(tags, tagName) ?? tags.find((tag) => getSuggestionKey(tag.name) === suggestionKey)
  );
}

/** Returns the model's `suggestions` without weak ones, invalid names and near-duplicates. */
export function filterModelSuggestions(suggestions) {
  const suggestionsByKey = new Map();
  for (const { tagName, confidence } of suggestions) {
    const { data: validName } = tagNameSchema.safeParse(tagName);
    if (!validName || confidence < MIN_CONFIDENCE) continue;
    const key = getSuggestionKey(validName);
    if (!suggestionsByKey.has(key)) suggestionsByKey.set(key, { tagName: validName, confidence });
  }
  return [...suggestionsByKey.values()];
}

export function getSuggestionScore(confidence, { acceptCount = 0, rejectCount = 0 } = {}) {
  const habitFactor = 1 + (acceptCount - rejectCount) / (acceptCount + rejectCount + 2);
  return Math.min(1, Math.max(0, confidence * habitFactor));
}

/**
 * Returns a video's open suggestions as `{ id, tagName, score }`, best first.
 *
 * @param {{ id: string, tagName: string, confidence: number, status: string }[]} suggestions
 * @param {object} context
 * @param {import('../tags/tag.js').Tag[]} context.tags Every tag.
 * @param {string[]} context.videoTagIds The tags that the video already has.
 * @param {object[]} context.habits Habits for the video's platform and content type.
 * @param {object[]} context.nameRejections The same, for names that are not tags.
 */
export function rankSuggestions(suggestions, { tags, videoTagIds, habits, nameRejections }) {
  // After a tag merge, two suggestions can stand for one tag.
  const excludedKeys = new Set(
    suggestions
      .filter(({ status }) => status !== 'open')
      .map(({ tagName }) => getSuggestionKey(tagName)),
  );
  const rankedSuggestions = [];
  for (const { id, tagName, confidence } of suggestions) {
    const tag = findSuggestedTag(tags, tagName);
    const key = getSuggestionKey(tagName);
    if (excludedKeys.has(key) || videoTagIds.includes(tag?.id)) continue;
    excludedKeys.add(key);
    const habit = tag
      ? habits.find(({ tagId }) => tagId === tag.id)
      : nameRejections.find(({ suggestionKey }) => suggestionKey === key);
    const score = getSuggestionScore(confidence, habit);
    rankedSuggestions.push({ id, tagName: tag?.name ?? tagName, score });
  }
  return rankedSuggestions.sort((left, right) => right.score - left.score);
}
