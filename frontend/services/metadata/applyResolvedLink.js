import { getInstantThumbnailUrl } from '@tuckreel/core/platforms/index.js';
import { mergeDuplicateVideos } from '@tuckreel/core/videos/mergeVideos.js';

import { moveMetadataJob } from '../database/repositories/metadataJobs.js';
import { moveShortLinks, upsertShortLinks } from '../database/repositories/shortLinks.js';
import { moveThumbnailPath } from '../database/repositories/thumbnails.js';
import {
  deleteVideos,
  findVideoIdByUrl,
  getVideo,
  updateVideos,
} from '../database/repositories/videos.js';
import { copyTagsToVideo } from '../database/repositories/videoTags.js';

/** Moves everything from the newer video to the older one and returns the merged fields. */
async function mergeIntoOlderVideo(transaction, shortLinkVideo, { duplicate, hasMetadata }) {
  const [older, newer] =
    duplicate.createdAt <= shortLinkVideo.createdAt
      ? [duplicate, shortLinkVideo]
      : [shortLinkVideo, duplicate];
  transaction.recordChange({ type: 'videosMerged', removedId: newer.id, replacementId: older.id });
  await copyTagsToVideo(transaction, newer.id, older.id);
  await moveShortLinks(transaction, newer.id, older.id);
  // When the short link's lookup found no title, the duplicate's own lookup still may.
  await moveMetadataJob(transaction, hasMetadata ? shortLinkVideo.id : duplicate.id, older.id);
  if (newer.thumbnailPath) await moveThumbnailPath(transaction, newer, older);
  await deleteVideos(transaction, [newer.id]);
  return mergeDuplicateVideos(older, newer);
}

/**
 * Re-keys `video` from its short link to the link's target. When the target is already saved, the
 * two videos are merged.
 */
export async function applyResolvedLink(transaction, video, { resolvedLink, hasMetadata }) {
  const duplicateId = await findVideoIdByUrl(transaction, resolvedLink.canonicalUrl);
  if (duplicateId === video.id) return;

  const duplicate = duplicateId ? await getVideo(transaction, duplicateId) : null;
  const survivor = duplicate
    ? await mergeIntoOlderVideo(transaction, video, { duplicate, hasMetadata })
    : video;
  const { canonicalUrl, platform } = duplicate ?? resolvedLink;
  const thumbnailUrl = survivor.thumbnailUrl ?? getInstantThumbnailUrl(canonicalUrl);
  await updateVideos(transaction, [{ ...survivor, canonicalUrl, platform, thumbnailUrl }]);
  await upsertShortLinks(transaction, [{ shortUrl: video.canonicalUrl, videoId: survivor.id }]);
}
