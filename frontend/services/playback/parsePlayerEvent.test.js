import fc from 'fast-check';

import { parsePlayerEvent } from './parsePlayerEvent.js';

const FRAME_LOAD_MESSAGE = JSON.stringify({ type: 'frame-load' });
const REPORTING_PLATFORMS = ['youtube', 'tiktok', 'vimeo', 'x'];

const wrapMessage = (data) => JSON.stringify({ type: 'player-message', data });
const createTikTokMessage = (type, value) => ({ 'x-tiktok-player': true, type, value });
const createVimeoError = (method, name) => ({ event: 'error', data: { method, name } });
const createXMessage = (name) => ({ 'twttr.embed': { method: `twttr.private.${name}` } });

describe.each([
  ['an object', (message) => message],
  ['a JSON string', JSON.stringify],
])('a message posted as %s', (_description, encodeMessage) => {
  test.each([
    ['youtube', { event: 'onReady' }, 'ready'],
    ['youtube', { event: 'onError', info: 100 }, 'removed'],
    ['youtube', { event: 'onError', info: 101 }, 'unembeddable'],
    ['youtube', { event: 'onError', info: 150 }, 'unembeddable'],
    ['youtube', { event: 'onError', info: 153 }, 'load-error'],
    ['youtube', { event: 'infoDelivery', info: { currentTime: 3 } }, null],
    ['tiktok', createTikTokMessage('onPlayerReady'), 'ready'],
    ['tiktok', createTikTokMessage('onPlayerError', { errorCode: 1001 }), 'removed'],
    ['tiktok', createTikTokMessage('onPlayerError', { errorCode: 2001 }), 'load-error'],
    ['tiktok', createTikTokMessage('onPlayerError', { errorCode: 3002 }), 'ready'],
    ['tiktok', createTikTokMessage('onError', 2), 'load-error'],
    ['tiktok', createTikTokMessage('onStateChange', 1), null],
    ['tiktok', { type: 'onError' }, null],
    ['vimeo', { event: 'ready' }, 'ready'],
    ['vimeo', { method: 'ping' }, 'ready'],
    ['vimeo', createVimeoError('ready', 'NotFoundError'), 'removed'],
    ['vimeo', createVimeoError('ready', 'PrivacyError'), 'unembeddable'],
    ['vimeo', createVimeoError('play', 'NotAllowedError'), null],
    ['x', createXMessage('rendered'), 'ready'],
    ['x', createXMessage('no_results'), 'removed'],
    ['x', createXMessage('initialized'), null],
  ])('from %s, %j is %p', (platform, message, expectedEvent) => {
    expect(parsePlayerEvent(wrapMessage(encodeMessage(message)), platform)).toBe(expectedEvent);
  });
});

test.each(['instagram', 'facebook', 'twitch'])('%s is ready once its frame loads', (platform) => {
  expect(parsePlayerEvent(FRAME_LOAD_MESSAGE, platform)).toBe('ready');
});

test.each(REPORTING_PLATFORMS)('%s is not ready until the player reports it', (platform) => {
  expect(parsePlayerEvent(FRAME_LOAD_MESSAGE, platform)).toBeNull();
});

test.each(REPORTING_PLATFORMS)('%s ignores malformed messages', (platform) => {
  const messageTexts = fc.oneof(fc.string(), fc.json(), fc.jsonValue().map(wrapMessage));
  fc.assert(
    fc.property(messageTexts, (messageText) => {
      expect(parsePlayerEvent(messageText, platform)).toBeNull();
    }),
  );
});
