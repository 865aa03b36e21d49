import { flushPromises } from '../../../test/support/app/fakeClock.js';
import { holdCalls } from '../../../test/support/app/fakeDevice.js';
import { getVideoUrl, TestApp } from '../../../test/support/app/TestApp.js';
import {
  createFakeSendRequest,
  createPageResponse,
} from '../../../test/support/fakeSendRequest.js';

const VIDEO_URL = getVideoUrl(1);
const METADATA = {
  title: 'Pasta',
  thumbnailUrl: 'https://videos.example/1.jpg',
  authorName: 'Small Kitchen',
};
const HOUR_MS = 3_600_000;

let app;
beforeEach(async () => {
  app = await TestApp.start();
  app.api.setMetadata(VIDEO_URL, METADATA);
});

const getOnlyVideo = async () => (await app.findVideos())[0];
const getMetaStatus = async () => (await getOnlyVideo()).metaStatus;

function servePage(response) {
  const { sendRequest, requests } = createFakeSendRequest({ [VIDEO_URL]: response });
  app.device.sendRequest = sendRequest;
  return requests;
}

async function refreshVideo(videoId) {
  await app.services.metadata.refreshMetadata(videoId);
  await flushPromises();
}

describe('lookup', () => {
  test("stores the server's metadata", async () => {
    await app.shareText(VIDEO_URL);
    expect(await getOnlyVideo()).toMatchObject({ ...METADATA, metaStatus: 'ok' });
  });

  test('sends the server the link without its trackers', async () => {
    await app.shareText(`${VIDEO_URL}?utm_source=chat`);
    expect(app.getApiCalls('fetchMetadata')).toEqual([VIDEO_URL]);
  });

  test('reads the page on the device when the server is down', async () => {
    app.api.setOffline(true);
    servePage(createPageResponse({ meta: { 'og:title': 'From the page' } }));
    await app.shareText(VIDEO_URL);
    expect(await getOnlyVideo()).toMatchObject({ title: 'From the page', metaStatus: 'ok' });
  });

  test('reads the page on the device after the server is silent for 6 seconds', async () => {
    holdCalls(app.api, 'fetchMetadata');
    servePage(createPageResponse({ meta: { 'og:title': 'From the page' } }));
    await app.shareText(VIDEO_URL);
    await app.clock.advanceTime(6000);
    expect((await getOnlyVideo()).title).toBe('From the page');
  });

  test.each([
    [9999, 'pending'],
    [10_000, 'failed'],
  ])('with both sources silent for %d ms the status is %s', async (elapsedMs, expectedStatus) => {
    holdCalls(app.api, 'fetchMetadata');
    holdCalls(app.device, 'sendRequest');
    await app.shareText(VIDEO_URL);
    await app.clock.advanceTime(elapsedMs);
    expect(await getMetaStatus()).toBe(expectedStatus);
  });

  test('does not read a page that the server refused as private', async () => {
    app.api.setMetadataError(VIDEO_URL, 'private_address');
    const requests = servePage(createPageResponse({ title: 'Router' }));
    await app.shareText(VIDEO_URL);
    expect(requests).toEqual([]);
    expect(await getMetaStatus()).toBe('failed');
  });

  test('keeps host and path as the title after an interstitial', async () => {
    app.api.setMetadata(VIDEO_URL, {});
    servePage(createPageResponse({ title: 'Just a moment...' }));
    await app.shareText(VIDEO_URL);
    expect(await getOnlyVideo()).toMatchObject({
      title: 'videos.example/watch/1',
      metaStatus: 'failed',
    });
  });
});

describe('attempts', () => {
  test('uses none while offline, and fills in on reconnect', async () => {
    await app.setOnline(false);
    await app.shareText(VIDEO_URL);
    for (let count = 0; count < 5; count++) await app.reopen();
    expect(await getMetaStatus()).toBe('pending');
    await app.setOnline(true);
    expect(await getMetaStatus()).toBe('ok');
  });

  test('fails on the third attempt that reaches no host', async () => {
    app.api.setOffline(true);
    await app.shareText(VIDEO_URL);
    await app.reopen();
    expect(await getMetaStatus()).toBe('pending');
    await app.restart();
    expect(await getMetaStatus()).toBe('failed');
  });

  test('does not retry by timer while no host is reachable', async () => {
    app.api.setOffline(true);
    await app.shareText(VIDEO_URL);
    await app.clock.advanceTime(HOUR_MS);
    expect(app.getApiCalls('fetchMetadata')).toHaveLength(1);
  });

  test('retries after a switch from captive Wi-Fi to mobile data', async () => {
    app.api.setOffline(true);
    await app.shareText(VIDEO_URL);
    app.api.setOffline(false);
    await app.setConnectionType('cellular');
    expect(await getMetaStatus()).toBe('ok');
  });

  test('uses none when leaving the app cuts a lookup short', async () => {
    holdCalls(app.api, 'fetchMetadata');
    await app.shareText(VIDEO_URL);
    await app.setForeground(false);
    await app.clock.advanceTime(HOUR_MS);
    expect(await getMetaStatus()).toBe('pending');
    expect(app.getRows('metadataJobs')).toMatchObject([{ attemptCount: 0 }]);
  });

  test.each(['rate_limited', 'upstream_timeout'])(
    'fails at once on %s and recovers later',
    async (code) => {
      app.api.setRefusal(code);
      await app.shareText(VIDEO_URL);
      expect(await getMetaStatus()).toBe('failed');
      app.api.setRefusal(null);
      await app.clock.advanceTime(HOUR_MS);
      expect(await getMetaStatus()).toBe('ok');
    },
  );

  test('stops after three', async () => {
    app.api.setRefusal('upstream_timeout');
    await app.shareText(VIDEO_URL);
    await app.clock.advanceTime(HOUR_MS);
    await app.restart();
    expect(app.getApiCalls('fetchMetadata')).toHaveLength(3);
  });
});

describe('queue', () => {
  test('starts the four newest lookups of a backlog and no more', async () => {
    await app.setOnline(false);
    for (let number = 1; number <= 10; number++) await app.shareText(getVideoUrl(number));
    const requestedUrls = [];
    app.api.fetchMetadata = (url) => new Promise(() => requestedUrls.push(url));
    await app.setOnline(true);
    expect(requestedUrls).toEqual([10, 9, 8, 7].map(getVideoUrl));
  });

  test.each([...Array(10).keys()])(
    'recovers from a kill after %d SQLite calls of a lookup',
    async (callCount) => {
      await app.setOnline(false);
      await app.shareText(VIDEO_URL);
      const releaseLookups = holdCalls(app.api, 'fetchMetadata');
      await app.setOnline(true);
      app.scheduleKill(callCount);
      await releaseLookups();
      await app.restart();
      expect(await getOnlyVideo()).toMatchObject({ title: 'Pasta', metaStatus: 'ok' });
    },
  );
});

describe('a result that arrives late', () => {
  let videoId;
  let releaseLookups;
  beforeEach(async () => {
    releaseLookups = holdCalls(app.api, 'fetchMetadata');
    ({ videoId } = await app.shareText(VIDEO_URL));
  });

  test('does not bring back a deleted video', async () => {
    await app.services.library.deleteVideos([videoId]);
    await releaseLookups();
    expect(await app.findVideos()).toEqual([]);
  });

  test("does not overwrite the user's title or note", async () => {
    await app.services.library.setTitle(videoId, 'My title');
    await app.services.library.setNote(videoId, 'My note');
    await releaseLookups();
    expect(await getOnlyVideo()).toMatchObject({
      title: 'My title',
      note: 'My note',
      metaStatus: 'ok',
    });
  });

  test('does not change updatedAt', async () => {
    const { updatedAt } = await getOnlyVideo();
    await app.clock.advanceTime(1000);
    await releaseLookups();
    expect(await getOnlyVideo()).toMatchObject({ updatedAt, metaStatus: 'ok' });
  });
});

describe('refresh', () => {
  test('resets the status to pending', async () => {
    const { videoId } = await app.shareText(VIDEO_URL);
    holdCalls(app.api, 'fetchMetadata');
    await refreshVideo(videoId);
    expect(await getMetaStatus()).toBe('pending');
  });

  test('stores the new title', async () => {
    const { videoId } = await app.shareText(VIDEO_URL);
    app.api.setMetadata(VIDEO_URL, { title: 'Renamed' });
    await refreshVideo(videoId);
    expect((await getOnlyVideo()).title).toBe('Renamed');
  });

  test('keeps the title and thumbnail when it fails', async () => {
    const { videoId } = await app.shareText(VIDEO_URL);
    app.api.setRefusal('upstream_timeout');
    await refreshVideo(videoId);
    expect(await getOnlyVideo()).toMatchObject({ ...METADATA, metaStatus: 'failed' });
  });
});
