import { getUntrackedQuery } from './support/trackingParameters.js';
import {
  buildUrl,
  findCapture,
  findDomain,
  getHostname,
  getParameter,
  getPath,
} from './support/urls.js';

const ORIGIN = 'https://www.youtube.com';
// Apart from videos and playlists, a path on these hosts is not the same page as on ORIGIN.
const SEPARATE_HOSTNAMES = ['music.youtube.com', 'youtu.be'];
const TRACKING_PARAMETERS = `feature app pp ab_channel sub_confirmation cbrd ucbcb hl gl
  themeRefresh`.split(/\s+/);

// `videoseries` and `live_stream` are player routes that happen to be 11 characters long.
const VIDEO_ID_PATTERN = /^(?!videoseries|live_stream)([\w-]{11})(?![\w-])/;

function findVideoId(url) {
  const path = getPath(url);
  const isWatchPath = /^(?:\/(?:watch|watch_popup|watch\.php|movie|embed))?$/i.test(path);
  const candidates = [
    isWatchPath && getParameter(url, 'v', 'vi'),
    isWatchPath && findCapture(url.hash, /[!?&]v=(.+)/),
    findCapture(
      path,
      /^\/(?:shorts|live|embed|watch|vi?|e|w)\/(.+)/i,
      /^\/watch%3Fv(?:%3D|=)(.+)/,
      /^\/(?:source\/|@)[^/]+\/shorts\/(.+)/,
    ),
    findDomain(url, ['youtu.be']) && path.slice(1),
  ];
  return candidates.map((text) => text && findCapture(text, VIDEO_ID_PATTERN)).find(Boolean);
}

function findPlaylistId(url) {
  if (!/^(?:\/(?:playlist|watch|embed|embed\/videoseries))?$/.test(getPath(url))) return null;
  return findCapture(getParameter(url, 'list'), /^([\w-]+)$/);
}

/** @type {import('./registry.js').Platform} */
export const youtube = {
  id: 'youtube',
  name: 'YouTube',
  domains: [
    'youtube.com',
    'youtu.be',
    'youtube-nocookie.com',
    'youtubekids.com',
    'youtube.googleapis.com',
  ],
  mirrorDomains: [
    'yewtu.be',
    'piped.video',
    'inv.nadeko.net',
    'redirect.invidious.io',
    'invidio.us',
    'hooktube.com',
    'koutube.com',
  ],
  contentSubdomainPattern: /^(?:www|m|music|gaming|[a-z]{2})$/,
  placeholderImagePattern: /youtube\.com\/img\//,

  getRedirectTarget(url) {
    if (getHostname(url) === 'consent.youtube.com') return getParameter(url, 'continue');
    const isWrapper =
      /^\/(?:redirect|attribution_link|signin|supported_browsers|verify_age|oembed)$/.test(
        getPath(url),
      );
    return isWrapper ? getParameter(url, 'q', 'u', 'next', 'next_url', 'url') : null;
  },

  identifyResource(url) {
    const id = findVideoId(url);
    if (id) return { type: 'video', id, canonicalUrl: `${ORIGIN}/watch?v=${id}` };

    const playlistId = findPlaylistId(url);
    if (playlistId) {
      return {
        type: 'playlist',
        id: playlistId,
        canonicalUrl: `${ORIGIN}/playlist?list=${playlistId}`,
      };
    }

    const clipId = findCapture(getPath(url), /^\/clip\/([\w-]+)$/);
    if (clipId) return { type: 'post', canonicalUrl: `${ORIGIN}/clip/${clipId}` };

    const hostname = getHostname(url);
    const origin = SEPARATE_HOSTNAMES.includes(hostname) ? `https://${hostname}` : ORIGIN;
    // Handles are case-insensitive, unlike channel and clip ids.
    const path = getPath(url).replace(/^\/@[\w.-]+/, (handle) => handle.toLowerCase()) || '/';
    return {
      type: 'page',
      canonicalUrl: origin + path + getUntrackedQuery(url, TRACKING_PARAMETERS),
    };
  },

  getOembedUrl({ id, canonicalUrl }) {
    return id ? buildUrl(`${ORIGIN}/oembed`, { url: canonicalUrl, format: 'json' }) : null;
  },

  getInstantThumbnailUrl({ type, id }) {
    return type === 'video' ? `https://i.ytimg.com/vi/${id}/hqdefault.jpg` : null;
  },

  getEmbed({ type, id }, { sharedUrl, startSeconds }) {
    if (type === 'playlist') {
      return { src: buildUrl(`${ORIGIN}/embed/videoseries`, { list: id }), isVertical: false };
    }
    return {
      src: buildUrl(`${ORIGIN}/embed/${id}`, { start: startSeconds }),
      isVertical: sharedUrl.pathname.includes('/shorts/'),
    };
  },
};
