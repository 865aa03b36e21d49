import { getUntrackedQuery } from './support/trackingParameters.js';
import { buildUrl, findCapture, findDomain, getParameter, getPath } from './support/urls.js';

const ORIGIN = 'https://www.facebook.com';
const SHORT_LINK_DOMAINS = ['fb.watch', 'fb.me', 'fb.gg'];
const TRACKING_PARAMETERS = `ref refsrc refid fref hc_ref sfnsn extid rdid share_url _rdr _rdc wtsid
  paipv eav locale fs s d vh notif_id notif_t`.split(/\s+/);

const WRAPPER_PATH_PATTERN =
  /^(?:\/v[\d.]+)?\/(?:l\.php|(?:sharer\/)?sharer\.php|flx\/warn|plugins\/(?:video|post)\.php|login(?:\.php)?|checkpoint|cookie\/consent_prompt|privacy\/consent)(?:\/|$)/;
const VIDEO_PATH_PATTERNS = [
  // The optional segment is a title slug or an album such as `vb.123`; the id is always last.
  /\/videos\/(?:[^/]+\/)?(\d+)$/,
  /^(?:\/[^/]+)?\/reels?\/(\d+)(?!\w)/,
];

// A count such as `1.2M views` or `3,4 Mio. Aufrufe`. One count alone could be a real title
// ("10 tips"), so it must use a known noun; two joined by a middle dot match in any language.
const COUNTS_PATTERN =
  /^(?:\d[^|·]{1,30}(?: · \d[^|·]{1,30})+|[\d.,]+[KMB]? (?:views?|reactions?|shares?|comments?))(?: \| |$)/;
// Each captures the caption, if there is one, and then the author.
const BYLINE_PATTERNS = [
  /^(.*) \| By ([^|]+)/,
  /^(?:(.*) \| )?(?:Reel|Video) by ([^|]+)$/,
  /^(?:(.*) \| )?([^|]+) on Reels$/,
];
const UNMARKED_BYLINE_PATTERN = /^(.*) \| ([^|]+)$/;

function findVideoId(url) {
  const path = getPath(url);
  const isPlayerPath = /^\/(?:watch|video|video\.php|photo\.php)(?:\/|$)/.test(path);
  const queryId = isPlayerPath && findCapture(getParameter(url, 'v', 'video_id'), /^(\d+)(?!\w)/);
  return queryId || findCapture(path, ...VIDEO_PATH_PATTERNS);
}

function buildStoryUrl(postId, ownerId) {
  return buildUrl(`${ORIGIN}/story.php`, { story_fbid: postId, id: ownerId });
}

function findPostUrl(url) {
  const path = getPath(url);
  const storyId = getParameter(url, 'story_fbid');
  if (storyId && /^\/(?:story|permalink)\.php$/.test(path)) {
    return buildStoryUrl(storyId, getParameter(url, 'id'));
  }

  const photoId = /^\/photo(?:\.php)?$/.test(path) && getParameter(url, 'fbid');
  if (photoId) return buildUrl(`${ORIGIN}/photo/`, { fbid: photoId });

  const group = findCapture(path, /^\/groups\/([^/]+)/);
  if (group) {
    const postId =
      findCapture(path, /\/(?:posts|permalink)\/(?:\w+\/)?(\d+|pfbid\w+)$/) ??
      findCapture(getParameter(url, 'multi_permalinks', 'id'), /^(\d+)$/);
    return postId && `${ORIGIN}/groups/${group}/posts/${postId}/`;
  }

  const [, owner, postId] = /^\/([\w.-]+)\/posts\/(?:[^/]+\/)?(\d+|pfbid\w+)$/.exec(path) ?? [];
  if (!postId) return null;
  return /^\d+$/.test(owner)
    ? buildStoryUrl(postId, owner)
    : `${ORIGIN}/${owner.toLowerCase()}/posts/${postId}`;
}

function findShortLink(url) {
  const path = getPath(url);
  const domain = findDomain(url, SHORT_LINK_DOMAINS);
  if (domain && /^(?:\/\w)?\/[\w-]+$/.test(path)) return `https://${domain}${path}/`;
  return /^\/share(?:\/\w)?\/[\w-]+$/.test(path) ? `${ORIGIN}${path}/` : null;
}

/** @type {import('./registry.js').Platform} */
export const facebook = {
  id: 'facebook',
  name: 'Facebook',
  domains: ['facebook.com', 'fb.com', ...SHORT_LINK_DOMAINS],
  contentSubdomainPattern: /^(?:www|web|m|mobile|mbasic|touch|free|business|d|[a-z]{2}-[a-z]{2})$/,
  interstitialPathPattern: /^\/(?:checkpoint|cookie|privacy\/consent|unsupportedbrowser)(?:\/|$)/,
  interstitialTitlePattern: /^(?:Log in(?: ?to Facebook| or sign up)|Discover popular videos)/i,
  placeholderImagePattern: /\/rsrc\.php\/|facebook\.com\/images\//,
  hasExpiringThumbnails: true,

  getRedirectTarget(url) {
    if (url.hash.startsWith('#!/')) return url.hash.slice(2);
    return WRAPPER_PATH_PATTERN.test(getPath(url)) ? getParameter(url, 'u', 'href', 'next') : null;
  },

  identifyResource(url) {
    const shortLink = findShortLink(url);
    if (shortLink) return { type: 'short-link', canonicalUrl: shortLink };

    const id = findVideoId(url);
    if (id) return { type: 'video', id, canonicalUrl: `${ORIGIN}/watch/?v=${id}` };

    const postUrl = findPostUrl(url);
    if (postUrl) return { type: 'post', canonicalUrl: postUrl };

    const query = getUntrackedQuery(url, TRACKING_PARAMETERS);
    return { type: 'page', canonicalUrl: ORIGIN + (getPath(url) || '/') + query };
  },

  getEmbed({ canonicalUrl }, { sharedUrl, startSeconds }) {
    return {
      src: buildUrl(`${ORIGIN}/plugins/video.php`, { href: canonicalUrl, t: startSeconds }),
      isVertical: /\/(?:reels?|share\/r)\//.test(sharedUrl.pathname),
    };
  },

  // `COUNTS | CAPTION | By NAME | Facebook`, where each part is optional.
  parsePageTitle({ title, description, url }) {
    const text = title.replace(COUNTS_PATTERN, '').replace(/(?:^| [|-] )Facebook$/, '');
    // Only a title with counts always ends in the name; elsewhere `|` may be the author's own.
    const patterns = COUNTS_PATTERN.test(title)
      ? [...BYLINE_PATTERNS, UNMARKED_BYLINE_PATTERN]
      : BYLINE_PATTERNS;
    const byline = patterns.map((pattern) => pattern.exec(text)).find(Boolean);
    if (byline) return { title: byline[1], authorName: byline[2] };

    const isTitledByAuthor = description !== '' && !title.includes('|') && findPostUrl(url);
    return isTitledByAuthor
      ? { title: description, authorName: text }
      : { title: text || description };
  },
};
