import { useMutation, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { CALLER_SHOWS_ERROR } from './queryClient.js';
import { queryKeys } from './queryKeys.js';
import { useServices } from './useServices.js';

/** Queries every tag with its `videoCount`, in name order, optionally through `select`. */
export function useTags(select) {
  const { tags } = useServices();
  return useQuery({ queryKey: queryKeys.tags, queryFn: tags.listTags, select });
}

/** Returns the tags that `chooseTags` picks. Counts are left out, so their changes cause no render. */
export function useTagChips(chooseTags) {
  const selectChips = useCallback(
    (tags) => chooseTags(tags).map(({ id, name, color }) => ({ id, name, color })),
    [chooseTags],
  );
  return useTags(selectChips).data ?? [];
}

export function useTagsById(tagIds) {
  return useTagChips(
    useCallback((tags) => tags.filter((tag) => tagIds.includes(tag.id)), [tagIds]),
  );
}

/** Creates a tag from `{ name, color }`, or updates the tag with `tagId`. */
export function useSaveTag(tagId) {
  const { tags } = useServices();
  return useMutation({
    ...CALLER_SHOWS_ERROR,
    mutationFn: (input) => (tagId ? tags.updateTag(tagId, input) : tags.createTag(input)),
  });
}

export function useDeleteTag() {
  const { tags } = useServices();
  return useMutation({ mutationFn: tags.deleteTag });
}

export function useMergeTags() {
  const { tags } = useServices();
  return useMutation({
    mutationFn: ({ sourceTagId, targetTagId }) => tags.mergeTags(sourceTagId, targetTagId),
  });
}
