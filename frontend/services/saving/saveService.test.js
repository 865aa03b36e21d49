import { holdCalls } from '../../../test/support/app/fakeDevice.js';
import { getVideoUrl, TestApp } from '../../../test/support/app/TestApp.js';

const YOUTUBE_URL = 'https://www.youtube.com/watch?v=abcdefghijk';

let app;
beforeEach(async () => {
  app = await TestApp.start();
  holdCalls(app.api, 'fetchMetadata');
});

test('saves a pending video while the server has not answered', async () => {
  const { videoId } = await app.shareText('Look! https://videos.example/watch/1');
  expect(await app.getVideo(videoId)).toMatchObject({
    metaStatus: 'pending',
    title: 'videos.example/watch/1',
    platform: 'other',
  });
});

test('keeps the link as written beside its canonical form', async () => {
  const url = 'https://youtu.be/abcdefghijk?t=90&si=tracker';
  const { videoId } = await app.shareText(url);
  expect(await app.getVideo(videoId)).toMatchObject({ url, canonicalUrl: YOUTUBE_URL });
});

test('gives a YouTube video its thumbnail before any lookup', async () => {
  const { videoId } = await app.shareText(YOUTUBE_URL);
  expect((await app.getVideo(videoId)).thumbnailUrl).toContain('i.ytimg.com/vi/abcdefghijk/');
});

test.each([`${YOUTUBE_URL}&utm_source=chat`, 'https://youtube.com/shorts/abcdefghijk'])(
  'reports %s as a duplicate',
  async (url) => {
    const { videoId } = await app.shareText(YOUTUBE_URL);
    expect(await app.shareText(url)).toEqual({ status: 'duplicate', videoId });
  },
);

test('keeps two videos that differ only in their id parameter', async () => {
  await app.shareText(YOUTUBE_URL);
  await app.shareText('https://www.youtube.com/watch?v=bbcdefghijk');
  await app.shareText(`${YOUTUBE_URL}&utm_source=chat`);
  expect(await app.findVideos()).toHaveLength(2);
});

test('saves a burst of 50 shares once each, in order', async () => {
  const urls = Array.from({ length: 50 }, (_value, index) => getVideoUrl(index));
  await Promise.all([...urls, ...urls].map((url) => app.shareText(url)));
  const videos = await app.findVideos({ sortOrder: 'oldest' });
  expect(videos.map((video) => video.url)).toEqual(urls);
});

test.each([
  ['no_link', 'Just some words'],
  ['unsupported_scheme', 'ftp://files.example/clip.mp4'],
  ['link_too_long', 'https://videos.example/'.padEnd(2049, 'x')],
])('rejects with %s', async (code, text) => {
  await expect(app.shareText(text)).rejects.toMatchObject({ code });
});

test('applies the length limit to the link and not to the shared text', async () => {
  const text = `${'caption '.repeat(500)}${'https://videos.example/'.padEnd(2048, 'x')}`;
  expect(await app.shareText(text)).toMatchObject({ status: 'saved' });
});

test('accepts a typed link without a scheme', async () => {
  const { videoId } = await app.services.saving.saveTypedText(' example.com/clip ');
  expect((await app.getVideo(videoId)).url).toBe('https://example.com/clip');
});

describe('after deleting the video of an Android launch intent', () => {
  beforeEach(async () => {
    const { videoId } = await app.shareText(YOUTUBE_URL, { mayBeReplay: true });
    await app.services.library.deleteVideos([videoId]);
    await app.restart();
  });

  test('does not save the same launch intent again', async () => {
    expect(await app.shareText(YOUTUBE_URL, { mayBeReplay: true })).toEqual({ status: 'replayed' });
  });

  test('saves the same link from a warm share', async () => {
    expect(await app.shareText(YOUTUBE_URL)).toMatchObject({ status: 'saved' });
  });
});
