import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { formatCount } from '../messages/format.js';
import { useFilterStore } from '../store/filterStore.js';
import { setSelection } from '../store/selectionStore.js';
import { showToast } from '../store/toastStore.js';
import { queryKeys } from './queryKeys.js';
import { useServices } from './useServices.js';

const selectVideoIds = ({ pages }) => pages.flatMap((page) => page.videoIds);

/**
 * Pages through the ids that match `filter`. Each video is cached under its own key, so a change
 * to one video re-renders one card.
 */
export function useVideoIds(filter) {
  const { library } = useServices();
  const queryClient = useQueryClient();
  return useInfiniteQuery({
    queryKey: queryKeys.videoList(filter),
    async queryFn({ pageParam: cursor, signal }) {
      const { videos, ...page } = await library.getVideoPage(filter, { cursor, signal });
      for (const video of videos) queryClient.setQueryData(queryKeys.video(video.id), video);
      return page;
    },
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectVideoIds,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

/** The query's data is null when the video has been deleted. */
export function useVideo(videoId) {
  const { library } = useServices();
  return useQuery({ queryKey: queryKeys.video(videoId), queryFn: () => library.getVideo(videoId) });
}

export function useVideoCount(select) {
  const { library } = useServices();
  return useQuery({ queryKey: queryKeys.videoCount, queryFn: library.countVideos, select });
}

export function useHasVideos() {
  return useVideoCount((videoCount) => videoCount > 0);
}

export function useDeleteVideos() {
  const { library } = useServices();
  return useMutation({
    mutationFn: library.deleteVideos,
    onSuccess(_result, videoIds) {
      showToast(`${formatCount(videoIds.length, 'video')} deleted`);
    },
  });
}

export function useSelectMatchingVideos() {
  const { library } = useServices();
  return useMutation({
    mutationFn: () => library.getMatchingVideoIds(useFilterStore.getState()),
    onSuccess: setSelection,
  });
}

export function useRefreshMetadata() {
  const { metadata } = useServices();
  return useMutation({ mutationFn: metadata.refreshMetadata });
}
