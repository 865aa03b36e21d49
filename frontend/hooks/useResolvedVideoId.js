import { useEffect } from 'react';

import { resolveVideoId, useMergedVideoStore } from '../store/mergedVideoStore.js';
import { showDuplicateToast } from './presentShareOutcome.js';

/** Returns `videoId` or, once its short link resolves to a saved video, the id of that video. */
export function useResolvedVideoId(videoId) {
  const resolvedId = useMergedVideoStore((replacementIds) =>
    resolveVideoId(replacementIds, videoId),
  );
  useEffect(() => {
    if (resolvedId !== videoId) showDuplicateToast();
  }, [resolvedId, videoId]);
  return resolvedId;
}
