import {
  createFakeSendRequest,
  createJsonResponse,
  createPageResponse,
} from '../../test/support/fakeSendRequest.js';
import { fetchMetadata } from './index.js';
import { MAX_TITLE_LENGTH } from './mergeMetadata.js';

const AUTHOR_NAME = 'Small Kitchen';
const IMAGE_URL = 'https://cdn.example/noodles.jpg';
const URLS = {
  tiktok: 'https://www.tiktok.com/@_/video/123',
  instagram: 'https://www.instagram.com/p/Cnoodle/',
  x: 'https://x.com/i/status/123',
  facebook: 'https://www.facebook.com/watch/?v=123',
  facebookPost: 'https://www.facebook.com/smallkitchen/posts/123',
  twitch: 'https://www.twitch.tv/videos/123',
  other: 'https://example.org/clips/42',
};

function lookUpPage(url, { title, description = '', image = IMAGE_URL }) {
  const meta = { 'og:title': title, 'og:description': description, 'og:image': image };
  return fetchMetadata(url, createFakeSendRequest({ [url]: createPageResponse({ meta }) }));
}

test.each([
  ['instagram', 'Small Kitchen on Instagram: "Quick\n\nnoodles"', ''],
  ['instagram', 'Small Kitchen (@smallkitchen) on Instagram: “Quick noodles”', ''],
  ['instagram', 'Small Kitchen sur Instagram\u00a0: «\u00a0Quick noodles\u00a0»', ''],
  ['instagram', '\u200eSmall Kitchen\u200e on Instagram\u200e: "Quick noodles"\u200e', ''],
  [
    'instagram',
    'Small Kitchen (@smallkitchen) • Instagram reel',
    '1K likes, 5 comments - smallkitchen on May 1, 2026: "Quick noodles". ',
  ],
  ['tiktok', 'Small Kitchen on TikTok', 'Quick noodles'],
  [
    'tiktok',
    'TikTok · Small Kitchen',
    '2.5K Likes, 14 Comments. TikTok video from Small Kitchen (@smallkitchen): “Quick noodles”.',
  ],
  ['tiktok', 'TikTok · Small Kitchen', '2.5K likes, 14 comments. “Quick noodles”'],
  ['x', 'Small Kitchen on X: "Quick noodles https://t.co/Abc123" / X', ''],
  ['x', 'Small Kitchen (@smallkitchen) on X', 'Quick noodles - https://t.co/Abc123'],
  ['facebook', '1.2M views · 34K reactions | Quick noodles | Small Kitchen', ''],
  ['facebook', '3,4 Mio. Aufrufe · 512 Reaktionen | Quick noodles | Small Kitchen', ''],
  ['facebook', 'Quick noodles | By Small Kitchen | Facebook', ''],
  ['facebookPost', 'Small Kitchen', 'Quick noodles'],
])(
  'separates the caption and the author in the %s title %j',
  async (source, title, description) => {
    expect(await lookUpPage(URLS[source], { title, description })).toMatchObject({
      title: 'Quick noodles',
      authorName: AUTHOR_NAME,
    });
  },
);

test.each([
  ['instagram', 'Small Kitchen on Instagram', '1K likes, 5 comments - smallkitchen on May 1, 2026'],
  ['tiktok', 'Small Kitchen on TikTok', 'Check out Small Kitchen’s video.'],
  ['x', 'Small Kitchen on X: "https://t.co/Abc123" / X', ''],
  ['facebook', '119 reactions · 14 shares | Small Kitchen on Reels', ''],
])('names the author when the %s title %j has no caption', async (source, title, description) => {
  expect((await lookUpPage(URLS[source], { title, description })).title).toBe(
    'Video by Small Kitchen',
  );
});

test.each([
  ['facebook', '10 tips | Part 2'],
  ['other', 'Small Kitchen on Instagram: "a review"'],
])('leaves the %s title %j unchanged', async (source, title) => {
  expect((await lookUpPage(URLS[source], { title })).title).toBe(title);
});

test('separates the channel from a Twitch title', async () => {
  const metadata = await lookUpPage(URLS.twitch, {
    title: 'Noodles - day 2 - smallkitchen on Twitch',
  });
  expect(metadata).toMatchObject({ title: 'Noodles - day 2', authorName: 'smallkitchen' });
});

test("titles a profile with its owner's name", async () => {
  const title = 'Small Kitchen (@smallkitchen) • Instagram photos and videos';
  expect((await lookUpPage('https://www.instagram.com/smallkitchen/', { title })).title).toBe(
    AUTHOR_NAME,
  );
});

test("does not use a platform's logo as the thumbnail", async () => {
  const metadata = await lookUpPage(URLS.x, {
    title: 'Small Kitchen on X: "Noodles"',
    image: 'https://abs.twimg.com/og/image.png',
  });
  expect(metadata).toMatchObject({ title: 'Noodles', thumbnailUrl: null });
});

test('truncates a long caption between code points', async () => {
  const metadata = await lookUpPage(URLS.other, { title: '🍜'.repeat(MAX_TITLE_LENGTH + 1) });
  expect(metadata.title).toBe(`${'🍜'.repeat(MAX_TITLE_LENGTH - 1)}…`);
});

test("combines the text in X's oEmbed HTML with the page's image", async () => {
  const html =
    '<blockquote><p>Salt &amp;<br>pepper <a href="https://t.co/A">pic.twitter.com/A</a></p>&mdash; Small Kitchen</blockquote>';
  const network = createFakeSendRequest({
    'https://publish.x.com/oembed': createJsonResponse({ author_name: AUTHOR_NAME, html }),
    [URLS.x]: createPageResponse({
      meta: { 'og:title': 'Small Kitchen on X', 'og:image': IMAGE_URL },
    }),
  });
  expect(await fetchMetadata(URLS.x, network)).toMatchObject({
    title: 'Salt & pepper',
    thumbnailUrl: IMAGE_URL,
  });
});

test('names the author when oEmbed has no caption and the page fails', async () => {
  const network = createFakeSendRequest({
    'https://www.tiktok.com/oembed': createJsonResponse({
      title: '',
      author_name: AUTHOR_NAME,
      thumbnail_url: IMAGE_URL,
    }),
  });
  expect((await fetchMetadata(URLS.tiktok, network)).title).toBe('Video by Small Kitchen');
});
