import { readSharedLink } from '@tuckreel/core/links/index.js';
import { millisecondsInDay } from 'date-fns/constants';

import { flushPromises } from '../../../test/support/app/fakeClock.js';
import { holdCalls } from '../../../test/support/app/fakeDevice.js';
import { TestApp } from '../../../test/support/app/TestApp.js';

const TIKTOK_URL = readSharedLink(
  'https://www.tiktok.com/@a/video/7301000000000000012',
).canonicalUrl;
const EXPIRING_URL = 'https://cdn.example/first.jpg?x-expires=1';
const RENEWED_URL = 'https://cdn.example/second.jpg?x-expires=2';

let app;
beforeEach(async () => {
  app = await TestApp.start();
});

const addTiktokVideo = () => app.addVideo({ url: TIKTOK_URL, thumbnailUrl: EXPIRING_URL });
const getStoredUrls = () => [...app.device.thumbnailStore.urlsByPath.values()];

async function repairThumbnail(videoId) {
  app.services.metadata.repairThumbnail(videoId);
  await flushPromises();
}

test('stores a file for a thumbnail whose URL expires', async () => {
  const { thumbnailPath } = await app.getVideo(await addTiktokVideo());
  expect(app.device.thumbnailStore.urlsByPath.get(thumbnailPath)).toBe(EXPIRING_URL);
});

test('stores no file for a permanent thumbnail', async () => {
  await app.addVideo({ thumbnailUrl: 'https://videos.example/1.jpg' });
  expect(getStoredUrls()).toEqual([]);
});

test('replaces the file on refresh', async () => {
  const videoId = await addTiktokVideo();
  app.api.setMetadata(TIKTOK_URL, { title: 'Title', thumbnailUrl: RENEWED_URL });
  await app.services.metadata.refreshMetadata(videoId);
  await flushPromises();
  expect(getStoredUrls()).toEqual([RENEWED_URL]);
});

test('deletes the file with its video', async () => {
  await app.services.library.deleteVideos([await addTiktokVideo()]);
  expect(getStoredUrls()).toEqual([]);
});

test('deletes a file that finishes downloading after its video was deleted', async () => {
  const releaseDownloads = holdCalls(app.device.thumbnailStore, 'saveFile');
  await app.services.library.deleteVideos([await addTiktokVideo()]);
  await releaseDownloads();
  expect(getStoredUrls()).toEqual([]);
});

test('keeps the video ok when the download times out, and retries it', async () => {
  const releaseDownloads = holdCalls(app.device.thumbnailStore, 'saveFile');
  const videoId = await addTiktokVideo();
  await app.clock.advanceTime(20_000);
  expect(await app.getVideo(videoId)).toMatchObject({ metaStatus: 'ok', thumbnailPath: null });
  await releaseDownloads();
  await app.restart();
  expect(getStoredUrls()).toEqual([EXPIRING_URL]);
});

test('looks up a dead thumbnail again', async () => {
  const videoId = await addTiktokVideo();
  app.api.setMetadata(TIKTOK_URL, { title: 'Title', thumbnailUrl: RENEWED_URL });
  await repairThumbnail(videoId);
  expect(getStoredUrls()).toEqual([RENEWED_URL]);
});

test.each([
  [millisecondsInDay - 1, 2],
  [millisecondsInDay, 3],
])('two repairs %d ms apart make %d lookups in all', async (intervalMs, expectedCount) => {
  const videoId = await addTiktokVideo();
  await repairThumbnail(videoId);
  await app.clock.advanceTime(intervalMs);
  await repairThumbnail(videoId);
  expect(app.getApiCalls('fetchMetadata')).toHaveLength(expectedCount);
});

test('leaves the status unchanged when a repair fails', async () => {
  const videoId = await addTiktokVideo();
  app.api.setRefusal('upstream_timeout');
  await repairThumbnail(videoId);
  expect((await app.getVideo(videoId)).metaStatus).toBe('ok');
});
