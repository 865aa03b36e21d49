import { getUntrackedQuery } from './support/trackingParameters.js';
import { buildUrl, findCapture, getHostname, getParameter, getPath } from './support/urls.js';

const ORIGIN = 'https://x.com';
const TRACKING_PARAMETERS = ['s', 't', 'lang', 'src', 'mx', 'cxt'];

const POST_PATTERNS = [
  /^(?:\/i\/web|\/@?\w+)?\/status(?:es)?\/(\d+)(?!\w)/i,
  /^\/i\/videos(?:\/tweet)?\/(\d+)$/,
];
const WRAPPER_PATH_PATTERN = /^\/(?:login|i\/flow\/login|safety\/unsafe_link_warning)$/;

// `NAME on X: "TEXT" / X` or `NAME (@handle) on X`, with the preposition in any language.
const TITLE_PATTERN =
  /^(.+?)(?: \(@\w+\))? \S{1,4} (?:X|Twitter)(?: ?: ["“„«](.*)["”“»])?(?: \/ (?:X|Twitter))?$/;
const SHORTENED_LINK_PATTERN = /(?:https?:\/\/t\.co|(?:https?:\/\/)?pic\.(?:twitter|x)\.com)\/\w+/g;

/** Removes a post's shortened links, and the separator that introduced a final one. */
function removeLinks(text) {
  return text
    .replace(SHORTENED_LINK_PATTERN, '')
    .trim()
    .replace(/(?: [-–—|]|:)$/, '');
}

function findPostId(url) {
  const path = getPath(url) || url.hash.replace(/^#!/, '');
  const hasQueryId = /^\/(?:embed\/(?:Tweet|index)\.html|i\/bookmarks)$/.test(path);
  return hasQueryId
    ? findCapture(getParameter(url, 'id', 'post_id'), /^(\d+)$/)
    : findCapture(path, ...POST_PATTERNS);
}

/** @type {import('./registry.js').Platform} */
export const x = {
  id: 'x',
  name: 'X',
  domains: ['x.com', 'twitter.com'],
  mirrorDomains: [
    'fxtwitter.com',
    'vxtwitter.com',
    'fixupx.com',
    'fixvx.com',
    'twittpr.com',
    'xcancel.com',
    'nitter.net',
  ],
  contentSubdomainPattern: /^(?:www|m|mobile|pic|platform)$/,
  interstitialPathPattern: /^\/(?:i\/flow|account|x\/migrate)(?:\/|$)/,
  interstitialTitlePattern:
    /^(?:X|Twitter)(?:$|\. )|^(?:Post|Profile|Log in to \w+) \/ (?:X|Twitter)$/,
  placeholderImagePattern: /\/\/abs\.twimg\.com\//,

  getRedirectTarget(url) {
    return WRAPPER_PATH_PATTERN.test(getPath(url))
      ? getParameter(url, 'redirect_after_login', 'unsafe_link')
      : null;
  },

  identifyResource(url) {
    const id = findPostId(url);
    if (id) return { type: 'video', id, canonicalUrl: `${ORIGIN}/i/status/${id}` };

    const path = getPath(url);
    const isSingleSegment = /^\/\w+$/.test(path);
    if (isSingleSegment && getHostname(url).startsWith('pic.')) {
      return { type: 'short-link', canonicalUrl: `https://pic.x.com${path}` };
    }
    if (/^\/i\/(?:broadcasts|spaces)\/\w+$/.test(path)) {
      return { type: 'post', canonicalUrl: ORIGIN + path };
    }
    const pagePath = isSingleSegment ? path.toLowerCase() : path || '/';
    return {
      type: 'page',
      canonicalUrl: ORIGIN + pagePath + getUntrackedQuery(url, TRACKING_PARAMETERS),
    };
  },

  getOembedUrl({ type, canonicalUrl }) {
    return type === 'video'
      ? buildUrl('https://publish.x.com/oembed', { url: canonicalUrl })
      : null;
  },

  getOembedTitle({ quotedText }) {
    return removeLinks(quotedText);
  },

  getEmbed({ id }) {
    const src = buildUrl('https://platform.twitter.com/embed/Tweet.html', { id, dnt: 'true' });
    return { src, isVertical: false };
  },

  parsePageTitle({ title, description }) {
    const match = TITLE_PATTERN.exec(title);
    const text = match ? (match[2] ?? description) : title;
    return { title: removeLinks(text), authorName: match?.[1] };
  },
};
