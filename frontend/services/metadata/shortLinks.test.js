import { flushPromises } from '../../../test/support/app/fakeClock.js';
import { TestApp } from '../../../test/support/app/TestApp.js';

const SHORT_URL = 'https://t.co/abc123';
const TARGET_URL = 'https://www.youtube.com/watch?v=abcdefghijk';

let app;
beforeEach(async () => {
  app = await TestApp.start();
  app.api.setMetadata(SHORT_URL, { title: 'Pasta', resolvedUrl: `${TARGET_URL}&si=tracker` });
  app.api.setMetadata(TARGET_URL, { title: 'Pasta' });
});

test('re-keys a short link to its target', async () => {
  const { videoId } = await app.shareText(SHORT_URL);
  expect(await app.getVideo(videoId)).toMatchObject({
    url: SHORT_URL,
    canonicalUrl: TARGET_URL,
    platform: 'youtube',
  });
});

test('re-keys a short link whose target has no title', async () => {
  app.api.setMetadata(SHORT_URL, { resolvedUrl: TARGET_URL });
  const { videoId } = await app.shareText(SHORT_URL);
  expect(await app.getVideo(videoId)).toMatchObject({
    canonicalUrl: TARGET_URL,
    metaStatus: 'failed',
  });
});

test.each([SHORT_URL, TARGET_URL])(
  'recognizes %s once the short link has resolved',
  async (url) => {
    const { videoId } = await app.shareText(SHORT_URL);
    expect(await app.shareText(url)).toEqual({ status: 'duplicate', videoId });
  },
);

test('ignores a resolved URL for a link that is not short', async () => {
  const videoId = await app.addVideo({ url: TARGET_URL, resolvedUrl: 'https://www.youtube.com/' });
  expect((await app.getVideo(videoId)).canonicalUrl).toBe(TARGET_URL);
});

describe.each([
  ['target', TARGET_URL, SHORT_URL],
  ['short link', SHORT_URL, TARGET_URL],
])('when both are saved offline, the %s first', (_description, olderUrl, newerUrl) => {
  let olderId;
  let newerId;
  beforeEach(async () => {
    await app.setOnline(false);
    olderId = (await app.shareText(olderUrl)).videoId;
    newerId = (await app.shareText(newerUrl)).videoId;
  });

  test('keeps only the older video', async () => {
    await app.setOnline(true);
    expect(await app.findVideos()).toMatchObject([
      { id: olderId, canonicalUrl: TARGET_URL, title: 'Pasta', metaStatus: 'ok' },
    ]);
  });

  test("takes the target's title when the short link's lookup finds none", async () => {
    app.api.setMetadata(SHORT_URL, { resolvedUrl: TARGET_URL });
    const { fetchMetadata } = app.api;
    app.api.fetchMetadata = async (url) => {
      if (url === TARGET_URL) await flushPromises();
      return fetchMetadata(url);
    };
    await app.setOnline(true);
    await flushPromises();
    expect(await app.findVideos()).toMatchObject([{ title: 'Pasta', metaStatus: 'ok' }]);
  });

  test('keeps both notes, even past the limit', async () => {
    await app.services.library.setNote(olderId, 'a'.repeat(500));
    await app.services.library.setNote(newerId, 'Second note');
    await app.setOnline(true);
    expect((await app.getVideo(olderId)).note).toBe(`${'a'.repeat(500)}\n\nSecond note`);
  });

  test("keeps the newer video's edited title", async () => {
    await app.services.library.setTitle(newerId, 'My title');
    await app.setOnline(true);
    expect(await app.getVideo(olderId)).toMatchObject({ title: 'My title', titleEdited: true });
  });

  test('keeps the tags of both, even past the limit', async () => {
    await app.addNumberedTags(20, [olderId]);
    await app.addTag('One more', [newerId]);
    await app.setOnline(true);
    expect((await app.getVideo(olderId)).tagIds).toHaveLength(21);
  });
});
