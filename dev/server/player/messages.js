// What each platform's player posts to its parent window. YouTube and Vimeo post JSON strings.

const createYouTubeMessage = (event, info = null) =>
  JSON.stringify({ event, info, channel: 'widget', id: 1 });
const createVimeoError = (name) =>
  JSON.stringify({ event: 'error', data: { method: 'ready', name } });
const createTikTokMessage = (type, value) => ({ 'x-tiktok-player': true, type, value });
const createXMessage = (name) => ({
  'twttr.embed': { jsonrpc: '2.0', method: `twttr.private.${name}`, params: [] },
});

const TIKTOK_ERROR = createTikTokMessage('onPlayerError', {
  errorCode: 1001,
  errorType: 'INVALID_VIDEO',
});

const MESSAGES_BY_PLATFORM = {
  youtube: {
    playable: [createYouTubeMessage('onReady')],
    removed: [createYouTubeMessage('onReady'), createYouTubeMessage('onError', 100)],
    unembeddable: [createYouTubeMessage('onReady'), createYouTubeMessage('onError', 150)],
  },
  vimeo: {
    playable: [JSON.stringify({ event: 'ready' })],
    removed: [createVimeoError('NotFoundError')],
    unembeddable: [createVimeoError('PrivacyError')],
  },
  tiktok: {
    playable: [createTikTokMessage('onPlayerReady')],
    removed: [TIKTOK_ERROR],
    unembeddable: [TIKTOK_ERROR],
  },
  x: {
    playable: [createXMessage('initialized'), createXMessage('rendered')],
    removed: [createXMessage('initialized'), createXMessage('no_results')],
    unembeddable: [createXMessage('initialized'), createXMessage('no_results')],
  },
};

/** @param {'playable' | 'removed' | 'unembeddable'} availability */
export function getPlayerMessages(platform, availability) {
  return MESSAGES_BY_PLATFORM[platform]?.[availability] ?? [];
}
