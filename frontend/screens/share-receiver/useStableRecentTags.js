import { getRecentTags } from '@tuckreel/core/tags/tagLists.js';
import { useState } from 'react';

/**
 * Returns the recent tags as they were when the receiver opened, followed by each other tag that
 * `isChecked` has accepted since. Chips therefore never move under the user's finger.
 */
export function useStableRecentTags(tags, isChecked) {
  const [tagIds, setTagIds] = useState([]);
  const candidates = tagIds.length === 0 ? getRecentTags(tags) : tags.filter(isChecked);
  const newTagIds = candidates.map((tag) => tag.id).filter((tagId) => !tagIds.includes(tagId));
  if (newTagIds.length > 0) setTagIds([...tagIds, ...newTagIds]);

  return tagIds.flatMap((tagId) => tags.find((tag) => tag.id === tagId) ?? []);
}
