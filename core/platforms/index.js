import { identifyLink } from './identifyLink.js';
import { getPlatformById, PLATFORMS } from './registry.js';
import { getStartSeconds } from './support/startTime.js';

// The expiry parameters of signed CDN URLs: TikTok, Meta, S3, Cloud Storage, CloudFront, Akamai.
const EXPIRY_PARAMETER_PATTERN = /[?&=~](?:(?:x-(?:amz-|goog-)?)?expires?|exp|oe)=[\da-f]/i;

export const PLATFORM_IDS = PLATFORMS.map(({ id }) => id);

export function getPlatformName(id) {
  return getPlatformById(id).name;
}

/** Returns a thumbnail URL that needs no metadata lookup, or null. */
export function getInstantThumbnailUrl(canonicalUrl) {
  const link = identifyLink(canonicalUrl);
  return link?.platform.getInstantThumbnailUrl?.(link) ?? null;
}

/** Returns whether `thumbnailUrl` will stop working, so that the image needs a local copy. */
export function isExpiringThumbnail({ platform, thumbnailUrl }) {
  if (!thumbnailUrl) return false;
  return (
    getPlatformById(platform).hasExpiringThumbnails || EXPIRY_PARAMETER_PATTERN.test(thumbnailUrl)
  );
}

/**
 * Returns the platform's embedded player for a video, or null when it has none. `src` is built
 * from the validated id in `canonicalUrl` and the start time in `url`, never from their text.
 *
 * @returns {{ src: string, isVertical: boolean } | null}
 */
export function getEmbed({ url, canonicalUrl }, { parentHost }) {
  const link = identifyLink(canonicalUrl);
  if (!link?.id) return null;
  const sharedUrl = (identifyLink(url) ?? link).targetUrl;
  return link.platform.getEmbed(link, {
    sharedUrl,
    startSeconds: getStartSeconds(sharedUrl),
    parentHost,
  });
}
