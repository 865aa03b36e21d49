// Steps that run inside a caller's transaction, shared by manual tagging and AI suggestions.
import { getSuggestionKey } from '@tuckreel/core/suggestions/ranking.js';
import { getNextTagColor } from '@tuckreel/core/tags/palette.js';
import {
  findTagByName,
  MAX_TAG_COUNT,
  MAX_TAGS_PER_VIDEO,
  tagInputSchema,
} from '@tuckreel/core/tags/tag.js';

import { moveNameRejectionsToTag } from '../database/repositories/habits.js';
import { getAllTags, insertTags, setTagLastUsedAt } from '../database/repositories/tags.js';
import { getVideosLackingTag, linkTag } from '../database/repositories/videoTags.js';
import { parseInput, ServiceError } from '../ServiceError.js';

/** Returns the validated `{ name, color }`, whose name differs from those of `otherTags`. */
export function parseTagInput(input, otherTags) {
  const values = parseInput(tagInputSchema, input);
  const duplicate = findTagByName(otherTags, values.name);
  if (duplicate) throw new ServiceError('duplicate_tag', { details: { name: duplicate.name } });
  return values;
}

/** Creates a tag. `color` defaults to the next palette color. */
export async function createTag(transaction, { id, name, color, time }) {
  const tags = await getAllTags(transaction);
  const values = parseTagInput({ name, color: color ?? getNextTagColor(tags) }, tags);
  if (tags.length >= MAX_TAG_COUNT) throw new ServiceError('tag_limit');

  const tag = { id, ...values, createdAt: time, lastUsedAt: time };
  await insertTags(transaction, [tag]);
  await moveNameRejectionsToTag(transaction, getSuggestionKey(tag.name), id);
  return tag;
}

/**
 * Adds a tag to each of `videoIds` that lacks it. Videos at the tag limit are skipped and counted.
 * Throws when the limit leaves nothing to add, which also rolls back a tag created for the purpose.
 */
export async function addTagToVideos(transaction, videoIds, { tagId, source, time }) {
  const candidates = await getVideosLackingTag(transaction, tagId, videoIds);
  const addedVideoIds = candidates
    .filter(({ tagCount }) => tagCount < MAX_TAGS_PER_VIDEO)
    .map(({ videoId }) => videoId);
  const skippedCount = candidates.length - addedVideoIds.length;

  if (addedVideoIds.length > 0) {
    await linkTag(transaction, addedVideoIds, { tagId, source, updatedAt: time });
    await setTagLastUsedAt(transaction, tagId, time);
  } else if (skippedCount > 0) {
    const code = videoIds.length === 1 ? 'video_tag_limit' : 'videos_skipped';
    throw new ServiceError(code, { details: { skippedCount } });
  }
  return { skippedCount };
}
