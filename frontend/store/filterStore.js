import { create } from 'zustand';

const EMPTY_FILTER = { searchText: '', platform: null, tagIds: [], includesUntagged: false };
const DEFAULT_FILTER = { ...EMPTY_FILTER, sortOrder: 'newest' };

/** Holds the Library's `VideoFilter`. */
export const useFilterStore = create(() => ({ ...DEFAULT_FILTER }));

export function updateFilter(values) {
  useFilterStore.setState(values);
}

/** Clears the search and the filters, and keeps the sort order. */
export function clearFilter() {
  updateFilter(EMPTY_FILTER);
}

/** Clears the search and the filters, and sorts newest first. */
export function resetFilter() {
  updateFilter(DEFAULT_FILTER);
}

export function filterByTag(tagId) {
  updateFilter({ ...EMPTY_FILTER, tagIds: [tagId] });
}

export function toggleFilterTag(tagId) {
  const { tagIds } = useFilterStore.getState();
  updateFilter({
    tagIds: tagIds.includes(tagId) ? tagIds.filter((id) => id !== tagId) : [...tagIds, tagId],
  });
}

/** Drops a deleted tag from the filter, or swaps in the tag that it was merged into. */
export function replaceFilterTag(removedId, replacementId) {
  const tagIds = new Set(useFilterStore.getState().tagIds);
  if (!tagIds.delete(removedId)) return;
  if (replacementId) tagIds.add(replacementId);
  updateFilter({ tagIds: [...tagIds] });
}
