import { useMutation, useQuery } from '@tanstack/react-query';

import { showErrorToast } from '../store/toastStore.js';
import { CALLER_SHOWS_ERROR } from './queryClient.js';
import { queryKeys } from './queryKeys.js';
import { useDevice, useServices } from './useServices.js';

/** Reads and edits the tags of `videoIds`. Each edit is committed at once. */
export function useTagging(videoIds) {
  const { tags } = useServices();
  const { triggerHaptic } = useDevice();
  const { data: videoCountsByTagId = {} } = useQuery({
    queryKey: queryKeys.tagCoverage(videoIds),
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

  const { mutate: addTag } = useMutation({
    mutationFn: (tag) => tags.addTag(videoIds, tag.id),
    onSuccess: handleCommit,
  });
  const { mutate: removeTag } = useMutation({
    mutationFn: (tag) => tags.removeTag(videoIds, tag.id),
    onSuccess: handleCommit,
  });
  const { mutateAsync: addNewTag } = useMutation({
    ...CALLER_SHOWS_ERROR,
    mutationFn: (input) => tags.addTagByName(videoIds, input),
    onSuccess: handleCommit,
  });

  const toggleTag = (tag) => (getCheckedState(tag) === true ? removeTag(tag) : addTag(tag));

  return { getCheckedState, toggleTag, removeTag, addNewTag };
}
