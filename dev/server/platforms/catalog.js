import { createHash } from 'node:crypto';

import { isShortLink, readSharedLink } from '@tuckreel/core/links/index.js';
import { getEmbed } from '@tuckreel/core/platforms/index.js';

import { generateVideo } from '../../samples/generatedVideo.js';
import { SAMPLES } from '../../samples/index.js';

/** Every path under this URL is a video on a site that is none of the known platforms. */
const OTHER_SITE_URL = 'https://fieldnotes.example/videos/';

/**
 * @typedef {object} FakeVideo A `Sample`'s details, with these additions.
 * @property {string} canonicalUrl
 * @property {string} platform
 * @property {number} thumbnailVersion Thumbnail URLs issued for an earlier version have expired.
 * @property {number} requestCount Page and oEmbed requests received.
 * @property {number | null} status Replaces every page and oEmbed response.
 * @property {Function[] | null} heldResponses While an array, responses wait in it.
 */

function generateRedirectUrl(platform, digest) {
  const numericId = `7${BigInt(`0x${digest}`)}`.slice(0, 19);
  const shortId = digest.slice(0, 11);
  const urlsByPlatform = {
    tiktok: `https://www.tiktok.com/@openroad/video/${numericId}`,
    facebook: `https://www.facebook.com/watch/?v=${numericId}`,
    instagram: `https://www.instagram.com/reel/${shortId}/`,
  };
  return urlsByPlatform[platform] ?? `https://www.youtube.com/watch?v=${shortId}`;
}

function createVideo({ canonicalUrl, platform }, sample) {
  const digest = createHash('sha256').update(canonicalUrl).digest('hex');
  return {
    ...generateVideo(digest, platform),
    redirectUrl: isShortLink(canonicalUrl) ? generateRedirectUrl(platform, digest) : null,
    restriction: null,
    ...sample,
    canonicalUrl,
    platform,
    thumbnailVersion: 1,
    requestCount: 0,
    status: null,
    heldResponses: null,
  };
}

function isVideoLink(link) {
  return (
    link.canonicalUrl.startsWith(OTHER_SITE_URL) ||
    isShortLink(link.canonicalUrl) ||
    getEmbed(link, { parentHost: 'localhost' }) !== null
  );
}

/** The videos of the fake platforms. With `isOffline`, every well-formed video link is one. */
export function createCatalog({ isOffline }) {
  const videosByCanonicalUrl = new Map(
    SAMPLES.map((sample) => {
      const link = readSharedLink(sample.url);
      return [link.canonicalUrl, createVideo(link, sample)];
    }),
  );

  return {
    /** @returns {FakeVideo | null} The video with the same canonical URL as `url`. */
    findVideo(url) {
      const link = readSharedLink(url);
      if (link.error) return null;
      const storedVideo = videosByCanonicalUrl.get(link.canonicalUrl);
      return storedVideo ?? (isOffline && isVideoLink(link) ? createVideo(link) : null);
    },

    /** @returns {FakeVideo} The video at `url`, stored so that changes to it persist. */
    registerVideo(url) {
      const link = readSharedLink(url);
      if (!videosByCanonicalUrl.has(link.canonicalUrl)) {
        videosByCanonicalUrl.set(link.canonicalUrl, createVideo(link));
      }
      return videosByCanonicalUrl.get(link.canonicalUrl);
    },
  };
}
