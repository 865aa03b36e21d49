import { readSharedLink } from '@tuckreel/core/links/index.js';
import { PLATFORM_IDS } from '@tuckreel/core/platforms/index.js';

import { buildPlayerPage } from './buildPlayerPage.js';
import { PROTOCOLS_BY_PLATFORM } from './protocols.js';

const buildPage = (url) => buildPlayerPage(readSharedLink(url));
const getEmbedParameters = (page) => Object.fromEntries(new URL(page.embedUrl).searchParams);

const VIDEO_CASES = [
  ['https://youtu.be/kY0t0_3dAys', 'https://www.youtube.com/embed/kY0t0_3dAys?', 16 / 9],
  ['https://youtube.com/shorts/kY0t0_3dAys', 'https://www.youtube.com/embed/kY0t0_3dAys?', 9 / 16],
  [
    'https://www.tiktok.com/@cook/video/7301000000000000012',
    'https://www.tiktok.com/player/v1/7301000000000000012?',
    9 / 16,
  ],
  [
    'https://www.instagram.com/reel/C4fPick1ngA/',
    'https://www.instagram.com/p/C4fPick1ngA/embed',
    9 / 16,
  ],
  ['https://vimeo.com/900100200', 'https://player.vimeo.com/video/900100200?', 16 / 9],
  [
    'https://x.com/sky/status/1790000000000000345',
    'https://platform.twitter.com/embed/Tweet.html?id=1790000000000000345',
    4 / 5,
  ],
  [
    'https://www.facebook.com/reel/1020300400500678',
    'https://www.facebook.com/plugins/video.php?',
    9 / 16,
  ],
  ['https://www.twitch.tv/videos/2100300400', 'https://player.twitch.tv/?video=', 4 / 3],
];

describe.each(VIDEO_CASES)('%s', (url, expectedEmbedPrefix, expectedAspectRatio) => {
  test("frames the platform's player", () => {
    expect(buildPage(url).html).toContain(`src="${expectedEmbedPrefix}`);
  });

  test('has the aspect ratio of its format', () => {
    expect(buildPage(url).aspectRatio).toBe(expectedAspectRatio);
  });

  test('is unchanged by markup in the stored URLs', () => {
    const markup = `"'></iframe></script><script>alert(1)</script>`;
    const link = readSharedLink(url);

    const page = buildPlayerPage({
      url: `${link.url}?t=${markup}#${markup}`,
      canonicalUrl: `${link.canonicalUrl}#${markup}`,
      platform: link.platform,
    });

    expect(page.html).toBe(buildPage(url).html);
  });
});

test.each([
  ['https://youtu.be/kY0t0_3dAys?t=4m10s', 'start=250'],
  ['https://vimeo.com/900100200#t=90s', '#t=90s'],
])('starts %s at its start time', (url, expectedText) => {
  expect(buildPage(url).embedUrl).toContain(expectedText);
});

test("enables YouTube's messages for the page's origin", () => {
  const page = buildPage('https://youtu.be/kY0t0_3dAys');

  expect(getEmbedParameters(page)).toMatchObject({
    enablejsapi: '1',
    origin: new URL(page.baseUrl).origin,
  });
});

test("names the page's host as Twitch's parent", () => {
  const page = buildPage('https://www.twitch.tv/videos/2100300400');

  expect(getEmbedParameters(page).parent).toBe(new URL(page.baseUrl).host);
});

test('has a protocol for every named platform', () => {
  expect([...Object.keys(PROTOCOLS_BY_PLATFORM), 'other'].sort()).toEqual([...PLATFORM_IDS].sort());
});

test.each([
  'https://fieldnotes.example/videos/1',
  'https://www.youtube.com/@slowtrains',
  'https://vm.tiktok.com/ZMpasta12/',
])('returns null for %s, which has no player', (url) => {
  expect(buildPage(url)).toBeNull();
});
