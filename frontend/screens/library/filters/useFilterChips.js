import { sortTagsByUse } from '@tuckreel/core/tags/tagLists.js';
import { useCallback, useMemo, useState } from 'react';

import { useTagChips } from '../../../hooks/useTags.js';
import { toggleFilterTag } from '../../../store/filterStore.js';

const MOST_USED_TAG_COUNT = 12;

function chooseVisibleTags(tags, { activeTagIds, pinnedTagIds }) {
  const isPinned = (tag) => pinnedTagIds.includes(tag.id);
  const rankedTags = sortTagsByUse(tags).filter(
    (tag, index) => index < MOST_USED_TAG_COUNT || activeTagIds.includes(tag.id),
  );
  return [...tags.filter(isPinned), ...rankedTags.filter((tag) => !isPinned(tag))];
}

/**
 * Returns the chips of the tag filter row: the most used tags, after the pinned ones. A tag that
 * was activated elsewhere is pinned so that it is in view; a tapped chip stays where it is.
 */
export function useFilterChips(activeTagIds) {
  const [tappedTagIds, setTappedTagIds] = useState([]);
  const activeTappedIds = tappedTagIds.filter((tagId) => activeTagIds.includes(tagId));
  if (activeTappedIds.length < tappedTagIds.length) setTappedTagIds(activeTappedIds);

  const pinnedTagIds = useMemo(
    () => activeTagIds.filter((tagId) => !tappedTagIds.includes(tagId)),
    [activeTagIds, tappedTagIds],
  );
  const chips = useTagChips(
    useCallback(
      (tags) => chooseVisibleTags(tags, { activeTagIds, pinnedTagIds }),
      [activeTagIds, pinnedTagIds],
    ),
  );

  function toggleChip(tagId) {
    setTappedTagIds([...tappedTagIds, tagId]);
    toggleFilterTag(tagId);
  }

  return { chips, pinnedTagIds, toggleChip };
}
