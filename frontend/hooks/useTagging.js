import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { showErrorToast } from '../store/toastStore.js';
import { CALLER_SHOWS_ERROR } from './queryClient.js';
import { queryKeys } from './queryKeys.js';
import { useDevice, useServices } from './useServices.js';

/** Reads and edits the tags of `videoIds`. Each edit is committed at once. */
export function useTagging(videoIds) {
  const { tags } = useServices();
  const { triggerHaptic } = useDevice();
  const queryClient = useQueryClient();
  const queryKey = queryKeys.tagCoverage(videoIds);
  const { data: videoCountsByTagId = {} } = useQuery({
    queryKey,
    queryFn: () => tags.countTagsOnVideos(videoIds),
    gcTime: 0,
  });

  /** Returns true, false or 'mixed' when all, none or some of the videos have `tag`. */
  function getCheckedState(tag) {
    const videoCount = videoCountsByTagId[tag.id] ?? 0;
    if (videoCount === 0) return false;
    return videoCount === videoIds.length ? true : 'mixed';
  }

  function handleCommit(result) {
    triggerHaptic();
    if (result?.skippedCount > 0) showErrorToast({ code: 'videos_skipped', details: result });
  }

  const { mutate: setTag } = useMutation({
    mutationFn: ({ tagId, isChecked }) =>
      isChecked ? tags.addTag(videoIds, tagId) : tags.removeTag(videoIds, tagId),
    // One video's chip changes before the commit. A bulk edit may skip videos, so it waits.
    onMutate({ tagId, isChecked }) {
      if (videoIds.length > 1) return;
      queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, (counts) => ({ ...counts, [tagId]: Number(isChecked) }));
    },
    onSuccess: handleCommit,
    onError(error) {
      queryClient.invalidateQueries({ queryKey });
      showErrorToast(error);
    },
  });
  const { mutateAsync: addNewTag } = useMutation({
    ...CALLER_SHOWS_ERROR,
    mutationFn: (input) => tags.addTagByName(videoIds, input),
    onSuccess: handleCommit,
  });

  const toggleTag = (tag) => setTag({ tagId: tag.id, isChecked: getCheckedState(tag) !== true });
  const removeTag = (tag) => setTag({ tagId: tag.id, isChecked: false });

  return { getCheckedState, toggleTag, removeTag, addNewTag };
}
