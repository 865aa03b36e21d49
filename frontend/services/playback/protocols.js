/**
 * How each platform's embedded player is configured and how it reports its state.
 *
 * @typedef {'ready' | 'removed' | 'unembeddable' | 'load-error'} PlayerEvent
 *
 * @typedef {object} Protocol
 * @property {(pageOrigin: string) => object} [getParameters] Query parameters for the embed URL.
 * @property {object} [handshake] Posted to the player repeatedly until it sends a message.
 * @property {object} [subscription] Posted to the player once, after its first message.
 * @property {(message: object) => PlayerEvent | null} [parseMessage] Absent when the player reports
 *   nothing; it then counts as ready once its frame has loaded.
 * @property {number} [aspectRatio] Width over height, where the video's own ratio does not apply.
 * @property {number} [viewportWidth] The page's layout width in CSS pixels, scaled to fit the view.
 */

const YOUTUBE_EVENTS_BY_ERROR_CODE = new Map([
  [100, 'removed'],
  [101, 'unembeddable'],
  [150, 'unembeddable'],
]);
const VIMEO_EVENTS_BY_ERROR_NAME = new Map([
  ['NotFoundError', 'removed'],
  ['PrivacyError', 'unembeddable'],
]);
const TIKTOK_INVALID_VIDEO_CODE = 1001;
const TIKTOK_AUTOPLAY_BLOCKED_CODE = 3002;

const youtube = {
  getParameters: (pageOrigin) => ({
    autoplay: 1,
    playsinline: 1,
    enablejsapi: 1,
    origin: pageOrigin,
  }),
  handshake: { event: 'listening', id: 1, channel: 'widget' },
  subscription: {
    event: 'command',
    func: 'addEventListener',
    args: ['onError'],
    id: 1,
    channel: 'widget',
  },
  parseMessage({ event, info }) {
    if (event === 'onReady') return 'ready';
    if (event === 'onError') return YOUTUBE_EVENTS_BY_ERROR_CODE.get(info) ?? 'load-error';
    return null;
  },
};

const tiktok = {
  getParameters: () => ({ autoplay: 1 }),
  parseMessage({ 'x-tiktok-player': isPlayerMessage, type, value }) {
    if (!isPlayerMessage) return null;
    if (type === 'onPlayerReady') return 'ready';
    if (type !== 'onPlayerError' && type !== 'onError') return null;
    // After a blocked autoplay, the player's own play button still works.
    if (value?.errorCode === TIKTOK_AUTOPLAY_BLOCKED_CODE) return 'ready';
    return value?.errorCode === TIKTOK_INVALID_VIDEO_CODE ? 'removed' : 'load-error';
  },
};

const vimeo = {
  getParameters: () => ({ autoplay: 1, dnt: 1 }),
  handshake: { method: 'ping' },
  parseMessage({ event, method, data }) {
    if (event === 'ready' || method === 'ping') return 'ready';
    // An error in any other method, such as a blocked `play`, leaves the player usable.
    if (event === 'error' && data?.method === 'ready') {
      return VIMEO_EVENTS_BY_ERROR_NAME.get(data.name) ?? 'load-error';
    }
    return null;
  },
};

const x = {
  // The embed is the whole post, with its text above the video.
  aspectRatio: 4 / 5,
  parseMessage({ 'twttr.embed': call }) {
    if (call?.method === 'twttr.private.rendered') return 'ready';
    if (call?.method === 'twttr.private.no_results') return 'removed';
    return null;
  },
};

// Twitch requires a player of at least 400 x 300 CSS pixels.
const twitch = {
  getParameters: () => ({ autoplay: true }),
  aspectRatio: 4 / 3,
  viewportWidth: 400,
};

const facebook = { getParameters: () => ({ autoplay: true }) };

// Instagram's embed does not lay out below this width.
const instagram = { viewportWidth: 326 };

/** @type {Record<string, Protocol>} */
export const PROTOCOLS_BY_PLATFORM = { youtube, tiktok, vimeo, x, twitch, facebook, instagram };
