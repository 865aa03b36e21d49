import { getUntrackedQuery } from './support/trackingParameters.js';
import { buildUrl, findCapture, getParameter, getPath } from './support/urls.js';

const ORIGIN = 'https://vimeo.com';
const TRACKING_PARAMETERS = ['share', 'fl', 'fe', 'ref', 'embedded', 'source', 'owner'];

// A review link is not listed: it opens only with its own token, so it is kept whole.
const VIDEO_PATH_PATTERNS = [
  /^(?:\/m|\/video|\/manage\/videos)?\/(\d+)(?![\w-])/,
  /^\/(?:channels|ondemand)\/[^/]+\/(\d+)(?![\w-])/,
  /^\/(?!reviews\/)[^/]+\/[^/]+\/videos?\/(\d+)(?![\w-])/,
];

function findVideoId(url) {
  return (
    findCapture(getPath(url), ...VIDEO_PATH_PATTERNS) ??
    findCapture(getParameter(url, 'clip_id', 'video'), /^(\d+)$/)
  );
}

function findUnlistedHash(url, id) {
  const pathAfterId = getPath(url).split(`/${id}/`)[1] ?? '';
  return findCapture(getParameter(url, 'h') || pathAfterId, /^([\da-f]{8,})(?!\w)/);
}

/** @type {import('./registry.js').Platform} */
export const vimeo = {
  id: 'vimeo',
  name: 'Vimeo',
  domains: ['vimeo.com'],
  mirrorDomains: ['vimeopro.com'],
  contentSubdomainPattern: /^(?:www|m|player)$/,
  placeholderImagePattern: /\/\/f\.vimeocdn\.com\/|vimeocdn\.com\/video\/default/,

  identifyResource(url) {
    const id = findVideoId(url);
    if (!id) {
      const query = getUntrackedQuery(url, TRACKING_PARAMETERS);
      return { type: 'page', canonicalUrl: ORIGIN + (getPath(url) || '/') + query };
    }
    const unlistedHash = findUnlistedHash(url, id);
    const canonicalUrl = unlistedHash ? `${ORIGIN}/${id}/${unlistedHash}` : `${ORIGIN}/${id}`;
    return { type: 'video', id, unlistedHash, canonicalUrl };
  },

  getOembedUrl({ type, canonicalUrl }) {
    // Without `width`, the thumbnail can be as small as 295 pixels.
    return type === 'video'
      ? buildUrl(`${ORIGIN}/api/oembed.json`, { url: canonicalUrl, width: 640 })
      : null;
  },

  getEmbed({ id, unlistedHash }, { startSeconds }) {
    const playerUrl = buildUrl(`https://player.vimeo.com/video/${id}`, { h: unlistedHash });
    return { src: startSeconds ? `${playerUrl}#t=${startSeconds}s` : playerUrl, isVertical: false };
  },
};
