import { create } from 'zustand';

/** Maps the id of each video that turned out to be a duplicate to the id of the one that remains. */
export const useMergedVideoStore = create(() => ({}));

export function recordMergedVideo(removedId, replacementId) {
  useMergedVideoStore.setState({ [removedId]: replacementId });
}

export function resolveVideoId(replacementIds, videoId) {
  const replacementId = replacementIds[videoId];
  return replacementId ? resolveVideoId(replacementIds, replacementId) : videoId;
}

export function countMergesInto(replacementIds, videoId) {
  return Object.values(replacementIds).filter((replacementId) => replacementId === videoId).length;
}
