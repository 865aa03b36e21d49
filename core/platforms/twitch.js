import { getUntrackedQuery } from './support/trackingParameters.js';
import { buildUrl, findCapture, getHostname, getParameter, getPath } from './support/urls.js';

const ORIGIN = 'https://www.twitch.tv';
const CLIPS_ORIGIN = 'https://clips.twitch.tv';
const TRACKING_PARAMETERS = [
  'tt_content',
  'tt_medium',
  'sr',
  'referrer',
  'lang',
  'desktop-redirect',
];

// Top-level paths that are not channel names.
const RESERVED_NAMES = `directory videos search settings subscriptions inventory drops wallet
  downloads jobs turbo login signup embed`.split(/\s+/);

function findVideoId(url) {
  return (
    findCapture(getPath(url), /^\/(?:videos|\w+\/(?:v|videos?))\/(\d+)$/) ??
    findCapture(getParameter(url, 'video', 'vodID'), /^v?(\d+)$/)
  );
}

function findClipSlug(url) {
  const path = getPath(url);
  if (getHostname(url) !== 'clips.twitch.tv')
    return findCapture(path, /^(?:\/\w+)?\/clip\/([\w-]+)$/);
  if (path === '/embed') return findCapture(getParameter(url, 'clip'), /^([\w-]+)$/);
  return findCapture(path.replace(/\/edit$/, ''), /^(?:\/\w+)?\/(?!(?:embed|edit)$)([\w-]+)$/);
}

function findChannelName(url) {
  const path = getPath(url) || `/${getParameter(url, 'channel')}`;
  const name = findCapture(path, /^\/(\w+)(?:\/home)?$/)?.toLowerCase();
  return RESERVED_NAMES.includes(name) ? null : name;
}

function formatStartTime(seconds) {
  return `${Math.floor(seconds / 3600)}h${Math.floor(seconds / 60) % 60}m${seconds % 60}s`;
}

/** @type {import('./registry.js').Platform} */
export const twitch = {
  id: 'twitch',
  name: 'Twitch',
  domains: ['twitch.tv'],
  contentSubdomainPattern: /^(?:www|m|go|clips|player)$/,
  placeholderImagePattern: /\/ttv-static(?:-metadata)?\/|\/_404\//,

  identifyResource(url) {
    const slug = findClipSlug(url);
    if (slug)
      return { type: 'video', id: slug, isClip: true, canonicalUrl: `${CLIPS_ORIGIN}/${slug}` };

    const id = findVideoId(url);
    if (id) return { type: 'video', id, canonicalUrl: `${ORIGIN}/videos/${id}` };

    const channelName = findChannelName(url);
    if (channelName)
      return { type: 'channel', id: channelName, canonicalUrl: `${ORIGIN}/${channelName}` };

    const query = getUntrackedQuery(url, TRACKING_PARAMETERS);
    return { type: 'page', canonicalUrl: ORIGIN + (getPath(url) || '/') + query };
  },

  getEmbed({ type, id, isClip }, { startSeconds, parentHost }) {
    if (isClip) {
      return {
        src: buildUrl(`${CLIPS_ORIGIN}/embed`, { clip: id, parent: parentHost }),
        isVertical: false,
      };
    }
    const parameters =
      type === 'channel'
        ? { channel: id, parent: parentHost }
        : { video: id, parent: parentHost, time: startSeconds && formatStartTime(startSeconds) };
    return { src: buildUrl('https://player.twitch.tv/', parameters), isVertical: false };
  },

  parsePageTitle({ title }) {
    const match = /^(.+) - (\S+) \S{1,4} Twitch$/.exec(title);
    return match
      ? { title: match[1], authorName: match[2] }
      : { title: title.replace(/ - Twitch$/, '') };
  },
};
