import { getUntrackedQuery } from './support/trackingParameters.js';
import { buildUrl, findCapture, getParameter, getPath } from './support/urls.js';

const ORIGIN = 'https://vimeo.com';
const TRACKING_PARAMETERS = ['share', 'fl', 'fe', 'ref', 'embedded', 'source', 'owner'];

const VIDEO_PATH_PATTERNS = [
  /^(?:\/m|\/video|\/manage\/videos)?\/(\d+)(?:[/&]|$)/,
  /^\/(?:channels|ondemand)\/[^/]+\/(\d+)(?:\/|$)/,
  /^\/[^/]+\/[^/]+\/videos?\/(\d+)(?:\/|$)/,
];

function findVideoId(url) {
  const path = getPath(url);
  if (path === '/moogaloop.swf') return findCapture(getParameter(url, 'clip_id'), /^(\d+)$/);
  // A review link opens only with its own token, so it is kept whole.
  return path.startsWith('/reviews/') ? null : findCapture(path, ...VIDEO_PATH_PATTERNS);
}

function findUnlistedHash(url) {
  return (
    findCapture(getPath(url), /(?<!^\/channels)\/\d+\/([\da-f]{8,})$/) ??
    findCapture(getParameter(url, 'h'), /^([\da-f]{8,})(?!\w)/)
  );
}

/** @type {import('./registry.js').Platform} */
export const vimeo = {
  id: 'vimeo',
  name: 'Vimeo',
  domains: ['vimeo.com'],
  contentSubdomainPattern: /^(?:www|m|player)$/,
  placeholderImagePattern: /\/\/f\.vimeocdn\.com\/|vimeocdn\.com\/video\/default/,

  identifyResource(url) {
    const id = findVideoId(url);
    if (!id) {
      const query = getUntrackedQuery(url, TRACKING_PARAMETERS);
      return { type: 'page', canonicalUrl: ORIGIN + (getPath(url) || '/') + query };
    }
    const unlistedHash = findUnlistedHash(url);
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
