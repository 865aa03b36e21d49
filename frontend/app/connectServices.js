import { presentShareOutcome } from '../hooks/presentShareOutcome.js';
import { invalidateChangedQueries } from '../hooks/queryInvalidation.js';
import { replaceFilterTag, resetFilter } from '../store/filterStore.js';
import { recordMergedVideo } from '../store/mergedVideoStore.js';
import { deselectVideos } from '../store/selectionStore.js';

/** Keeps the stores from referring to videos and tags that a commit removed. */
function updateStores({ type, videoIds, removedId, replacementId }) {
  if (type === 'videosDeleted') deselectVideos(videoIds);
  if (type === 'videosMerged') recordMergedVideo(removedId, replacementId);
  if (type === 'tagDeleted') replaceFilterTag(removedId, replacementId);
  if (type === 'libraryReset') resetFilter();
}

/** Forwards the services' events to the query cache and the stores. */
export function connectServices({ services, device, queryClient }) {
  services.onCommit((changes) => {
    changes.forEach(updateStores);
    invalidateChangedQueries(queryClient, changes);
  });
  services.shareInbox.onOutcome((outcome) => presentShareOutcome(outcome, device));
}
