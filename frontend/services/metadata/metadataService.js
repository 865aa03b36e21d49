import { millisecondsInDay } from 'date-fns/constants';

import { enqueueMetadataJobs } from '../database/repositories/metadataJobs.js';
import { claimThumbnailRepair } from '../database/repositories/thumbnails.js';
import { getVideo, updateVideos } from '../database/repositories/videos.js';
import { createJobRunner, MAX_ATTEMPT_COUNT } from './jobRunner.js';
import { startJobScheduler } from './jobScheduler.js';

/** Fills in titles and thumbnails. Its queue is the `metadataJobs` table, so it survives a kill. */
export function createMetadataService(dependencies) {
  const { database, activity, clock, thumbnailStore, runInBackground } = dependencies;

  function deleteUnusedThumbnails(changes) {
    const paths = changes.flatMap((change) => change.unusedThumbnailPaths ?? []);
    if (paths.length > 0) runInBackground(thumbnailStore.deleteFiles(paths));
  }

  function refreshMetadata(videoId) {
    return database.write(async (transaction) => {
      const video = await getVideo(transaction, videoId);
      if (!video) return;
      await updateVideos(transaction, [{ ...video, metaStatus: 'pending' }]);
      await enqueueMetadataJobs(transaction, [videoId]);
    });
  }

  async function enqueueThumbnailRepair(transaction, videoId) {
    const period = { time: clock.getTime(), intervalMs: millisecondsInDay };
    if (!(await claimThumbnailRepair(transaction, videoId, period))) return;
    await enqueueMetadataJobs(transaction, [videoId], { attemptCount: MAX_ATTEMPT_COUNT - 1 });
  }

  return {
    refreshMetadata,

    /** Queues one lookup, at most once a day, for a video whose thumbnail failed to load. */
    repairThumbnail(videoId) {
      if (!activity.isActive()) return;
      runInBackground(
        database.write((transaction) => enqueueThumbnailRepair(transaction, videoId)),
      );
    },

    start() {
      database.onCommit(deleteUnusedThumbnails);
      startJobScheduler({ ...dependencies, runJob: createJobRunner(dependencies) });
    },
  };
}
