import {
  buildUrl,
  filterQuery,
  findCapture,
  getHostname,
  getParameter,
  getPath,
} from './support/urls.js';

const ORIGIN = 'https://www.tiktok.com';
const CONTENT_PARAMETERS = ['q', 'id'];

// A page's description is either the caption or a generated summary that may quote the caption.
const SUMMARY_PATTERN =
  /^[\d.,]+[KMB]? likes\b|^TikTok video from |^Check out .+['’]s (?:video|post)\.$/i;

function findVideoId(url) {
  return (
    findCapture(
      getPath(url),
      /^(?:\/(?:@|%40)[^/]*|(?:\/i18n)?\/share)?\/(?:video|photo)\/(\d+)(?!\w)/,
      /^\/(?:v|embed|embed\/v\d|player\/v\d)\/(\d+)(?!\w)/,
    ) ?? findCapture(getParameter(url, 'item_id', 'shareId'), /^(\d{15,})$/)
  );
}

function findShortLink(url) {
  const subdomain = findCapture(getHostname(url), /^(v[mt])\./);
  const path = getPath(url);
  if (subdomain && /^\/[\w-]+$/.test(path)) return `https://${subdomain}.tiktok.com${path}/`;
  return /^\/t\/[\w-]+$/.test(path) ? `${ORIGIN}${path}/` : null;
}

/** @type {import('./registry.js').Platform} */
export const tiktok = {
  id: 'tiktok',
  name: 'TikTok',
  domains: ['tiktok.com', 'tiktokv.com'],
  mirrorDomains: ['vxtiktok.com', 'tnktok.com', 'tiktxk.com', 'tfxktok.com', 'kktiktok.com'],
  contentSubdomainPattern: /^(?:www|m|t|[a-z]{2})$/,
  interstitialTitlePattern: /^Visit TikTok to discover/,
  placeholderImagePattern: /tiktok[_-]web[\w-]*static|ttwstatic\.com/,
  hasExpiringThumbnails: true,

  getRedirectTarget(url) {
    const isWrapper = /^\/(?:link(?:\/v\d)?|login)$/.test(getPath(url));
    return isWrapper ? getParameter(url, 'target', 'redirect_url') : null;
  },

  identifyResource(url) {
    const id = findVideoId(url);
    // A handle can change and many links have none; TikTok opens a video under any handle.
    if (id) return { type: 'video', id, canonicalUrl: `${ORIGIN}/@_/video/${id}` };

    const shortLink = findShortLink(url);
    if (shortLink) return { type: 'short-link', canonicalUrl: shortLink };

    const path = getPath(url);
    if (/^\/@[\w.]+(?:\/live)?$/.test(path)) {
      return { type: 'channel', canonicalUrl: ORIGIN + path.toLowerCase() };
    }
    const query = filterQuery(url, (name) => CONTENT_PARAMETERS.includes(name));
    return { type: 'page', canonicalUrl: ORIGIN + (path || '/') + query };
  },

  getOembedUrl({ type, canonicalUrl }) {
    return type === 'video' ? buildUrl(`${ORIGIN}/oembed`, { url: canonicalUrl }) : null;
  },

  getEmbed({ id }) {
    return { src: `${ORIGIN}/player/v1/${id}`, isVertical: true };
  },

  parsePageTitle({ title, description }) {
    const authorName = findCapture(title, /^(.+) [^\s|]{1,4} TikTok$/, /^TikTok · (.+)$/);
    if (!authorName) return { title: title.replace(/ \| TikTok$/, '') };

    const caption = SUMMARY_PATTERN.test(description)
      ? findCapture(description, /[:.] [“"](.*)[”"]/)
      : description;
    return { title: caption, authorName };
  },
};
