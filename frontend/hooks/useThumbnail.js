import { useState } from 'react';

import { useIsOnline } from './useIsOnline.js';
import { useDevice, useServices } from './useServices.js';

const UPRIGHT_PLATFORMS = ['tiktok', 'instagram'];

/** Returns `Thumbnail` props: the stored file, else the remote picture, else the placeholder. */
export function useThumbnail({ id, platform, metaStatus, thumbnailPath, thumbnailUrl }) {
  const { thumbnailStore } = useDevice();
  const { metadata } = useServices();
  const isOnline = useIsOnline();
  const uris = [
    thumbnailPath && thumbnailStore.getFileUri(thumbnailPath),
    thumbnailUrl && thumbnailStore.getRemoteUri(thumbnailUrl),
  ].filter(Boolean);

  // Failures are forgotten when this key changes: on recycling, refreshing or reconnecting.
  const attemptKey = [id, metaStatus, thumbnailPath, thumbnailUrl, isOnline].join();
  const [failures, setFailures] = useState(null);
  const failureCount = failures?.attemptKey === attemptKey ? failures.count : 0;

  function handleError() {
    setFailures({ attemptKey, count: failureCount + 1 });
    if (failureCount + 1 === uris.length) metadata.repairThumbnail(id);
  }

  return {
    uri: uris[failureCount],
    isLikelyUpright: UPRIGHT_PLATFORMS.includes(platform),
    onError: handleError,
  };
}
