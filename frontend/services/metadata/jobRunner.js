import { isShortLink } from '@tuckreel/core/links/index.js';
import { isExpiringThumbnail } from '@tuckreel/core/platforms/index.js';
import { applyMetadata } from '@tuckreel/core/videos/video.js';

import {
  deleteMetadataJob,
  getJobVideo,
  setJobAttemptCount,
} from '../database/repositories/metadataJobs.js';
import { setThumbnailPath } from '../database/repositories/thumbnails.js';
import { updateVideos } from '../database/repositories/videos.js';
import { runWithTimeout } from '../runWithTimeout.js';
import { applyResolvedLink } from './applyResolvedLink.js';
import { lookUpMetadata } from './lookUpMetadata.js';

export const MAX_ATTEMPT_COUNT = 3;
const THUMBNAIL_TIMEOUT_MS = 15_000;

function isLastAttempt(job) {
  return job.attemptCount + 1 >= MAX_ATTEMPT_COUNT;
}

async function consumeAttempt(transaction, job) {
  if (isLastAttempt(job)) await deleteMetadataJob(transaction, job.id);
  else await setJobAttemptCount(transaction, job.id, job.attemptCount + 1);
}

async function recordFailure(transaction, { job, video, status }) {
  if (status === 'private') await deleteMetadataJob(transaction, job.id);
  else await consumeAttempt(transaction, job);

  const staysPending = status === 'unreachable' && !isLastAttempt(job);
  // A job for an 'ok' video only repairs its thumbnail, so its failure changes no status.
  if (video.metaStatus === 'pending' && !staysPending) {
    await updateVideos(transaction, [{ ...video, metaStatus: 'failed' }]);
  }
}

/** Stores a lookup's result. Returns the video when its thumbnail must be downloaded, else null. */
async function recordResult(transaction, job, { status, metadata, resolvedLink }) {
  let video = await getJobVideo(transaction, job.id);
  if (video && resolvedLink && isShortLink(video.canonicalUrl)) {
    await applyResolvedLink(transaction, video, { resolvedLink, hasMetadata: status === 'found' });
    video = await getJobVideo(transaction, job.id);
  }
  if (!video) return null;
  if (status !== 'found') {
    await recordFailure(transaction, { job, video, status });
    return null;
  }

  const updatedVideo = applyMetadata(video, metadata);
  await updateVideos(transaction, [updatedVideo]);
  // The job stays queued until the file is stored, so a kill in between repeats it.
  if (metadata.thumbnailUrl && isExpiringThumbnail(updatedVideo)) return updatedVideo;
  await deleteMetadataJob(transaction, job.id);
  return null;
}

/** Returns `runJob(job)`, which makes one attempt and resolves with the attempt's status. */
export function createJobRunner({ database, activity, api, sendRequest, thumbnailStore, clock }) {
  async function downloadThumbnail(thumbnailUrl) {
    try {
      return await runWithTimeout(clock, THUMBNAIL_TIMEOUT_MS, (signal) =>
        thumbnailStore.saveFile(thumbnailUrl, { signal }),
      );
    } catch {
      return null;
    }
  }

  async function attachThumbnail(job, thumbnailPath) {
    const isAttached = await database.write(async (transaction) => {
      const video = await getJobVideo(transaction, job.id);
      if (!video) return false;
      await setThumbnailPath(transaction, video, thumbnailPath);
      await deleteMetadataJob(transaction, job.id);
      return true;
    });
    if (!isAttached) await thumbnailStore.deleteFiles([thumbnailPath]);
  }

  return async function runJob(job) {
    const wasInterrupted = activity.watchInterruptions();
    const result = await lookUpMetadata(job.canonicalUrl, { api, sendRequest, clock });
    if (result.status !== 'found' && wasInterrupted()) return 'interrupted';

    const video = await database.write((transaction) => recordResult(transaction, job, result));
    if (!video) return result.status;

    const thumbnailPath = await downloadThumbnail(video.thumbnailUrl);
    if (thumbnailPath) {
      await attachThumbnail(job, thumbnailPath);
      return 'found';
    }
    if (wasInterrupted()) return 'interrupted';
    await database.write((transaction) => consumeAttempt(transaction, job));
    return 'failed';
  };
}
