// Runs the player page's script against the loopback player, without the app around it.
import { expect, test } from '@playwright/test';
import { readSharedLink } from '@tuckreel/core/links/index.js';
import { createCatalog } from '@tuckreel/dev/server/platforms/catalog.js';
import { playerRoutes } from '@tuckreel/dev/server/player/routes.js';
import { buildPlayerPage } from '@tuckreel/frontend/services/playback/buildPlayerPage.js';
import { parsePlayerEvent } from '@tuckreel/frontend/services/playback/parsePlayerEvent.js';
import Fastify from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';

const URLS_BY_PLATFORM = {
  youtube: 'https://youtu.be/kY0t0_3dAys?t=250',
  tiktok: 'https://www.tiktok.com/@cook/video/7301000000000000012',
  vimeo: 'https://vimeo.com/900100200',
  x: 'https://x.com/sky/status/1790000000000000345',
  instagram: 'https://www.instagram.com/reel/C4fPick1ngA/',
  facebook: 'https://www.facebook.com/watch/?v=1020300400500678',
  twitch: 'https://www.twitch.tv/videos/2100300400',
};

const catalog = createCatalog({ isOffline: true });
let server;

test.beforeAll(async () => {
  server = Fastify({ forceCloseConnections: true });
  server.setValidatorCompiler(validatorCompiler);
  server.register(playerRoutes, { catalog });
  await server.listen({ host: '127.0.0.1', port: 0 });
});

test.afterAll(() => server.close());

/** Loads the player page, and returns an array that collects the events that the app receives. */
async function loadPlayerPage(page, platform, videoFields = {}) {
  const url = URLS_BY_PLATFORM[platform];
  Object.assign(catalog.registerVideo(url), { restriction: null, ...videoFields });
  const { html, videoUrl, embedUrl } = buildPlayerPage(readSharedLink(url));
  const playerUrl = `${server.listeningOrigin}/player?${new URLSearchParams({ videoUrl, embedUrl })}`;

  const events = [];
  await page.exposeFunction('receiveMessage', (messageText) => {
    const event = parsePlayerEvent(messageText, platform);
    if (event) events.push(event);
  });
  await page.evaluate(() => {
    window.ReactNativeWebView = { postMessage: window.receiveMessage };
  });
  await page.setContent(html.replace(/data-src="[^"]+"/, `data-src="${playerUrl}"`));
  return events;
}

for (const platform of Object.keys(URLS_BY_PLATFORM)) {
  test(`the ${platform} player becomes ready`, async ({ page }) => {
    const events = await loadPlayerPage(page, platform);

    await expect.poll(() => events.at(-1)).toBe('ready');
  });
}

for (const [platform, restriction] of [
  ['youtube', 'removed'],
  ['youtube', 'unembeddable'],
  ['vimeo', 'removed'],
  ['vimeo', 'unembeddable'],
  ['tiktok', 'removed'],
  ['x', 'removed'],
]) {
  test(`the ${platform} player reports a video as ${restriction}`, async ({ page }) => {
    const events = await loadPlayerPage(page, platform, { restriction });

    await expect.poll(() => events.at(-1)).toBe(restriction);
  });
}

test('a message from another origin is not forwarded', async ({ page }) => {
  const events = await loadPlayerPage(page, 'tiktok');
  await expect.poll(() => events).toEqual(['ready']);
  const postToTop = (type) => window.top.postMessage({ 'x-tiktok-player': true, type }, '*');
  const [playerFrame] = page.mainFrame().childFrames();

  await page.evaluate(postToTop, 'onError');
  await playerFrame.evaluate(postToTop, 'onPlayerReady');

  await expect.poll(() => events).toEqual(['ready', 'ready']);
});
