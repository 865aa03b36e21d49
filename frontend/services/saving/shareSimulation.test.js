import fc from 'fast-check';

import { flushPromises } from '../../../test/support/app/fakeClock.js';
import { TestApp } from '../../../test/support/app/TestApp.js';

const SHARE_COUNT = 1000;
const DISTINCT_VIDEO_COUNT = 400;

const getYoutubeId = (number) => `v${String(number).padStart(10, '0')}`;
const getCanonicalUrl = (number) => `https://www.youtube.com/watch?v=${getYoutubeId(number)}`;
const getShortUrl = (number) => `https://t.co/short${number}`;

const URL_FORMS = [
  getCanonicalUrl,
  getShortUrl,
  (number) => `Watch https://youtu.be/${getYoutubeId(number)}?si=abc`,
  (number) => `https://youtube.com/shorts/${getYoutubeId(number)}`,
];

const FAULTS = [
  () => {},
  (app) => app.restart(),
  (app) => app.reopen(),
  (app) => app.setOnline(false),
  (app) => app.setOnline(true),
  (app) => app.api.setRefusal('upstream_timeout'),
  (app) => app.api.setRefusal(null),
  (app) => app.clock.advanceTime(90_000),
];

const stepArbitrary = fc.record({
  videoNumber: fc.noBias(fc.nat(DISTINCT_VIDEO_COUNT - 1)),
  buildText: fc.constantFrom(...URL_FORMS),
  injectFault: fc.constantFrom(...FAULTS),
  callCountBeforeKill: fc.option(fc.nat(40), { freq: 2 }),
});

/** Resolves with the canonical URL of each share that the app confirmed. */
async function runSteps(app, steps) {
  const confirmedUrls = new Set();
  for (const { videoNumber, buildText, injectFault, callCountBeforeKill } of steps) {
    const canonicalUrl = getCanonicalUrl(videoNumber);
    app.api.setMetadata(canonicalUrl, { title: 'Title' });
    app.api.setMetadata(getShortUrl(videoNumber), { title: 'Title', resolvedUrl: canonicalUrl });

    if (callCountBeforeKill !== null) app.scheduleKill(callCountBeforeKill);
    app.services.saving
      .saveSharedText(buildText(videoNumber))
      .then(() => confirmedUrls.add(canonicalUrl));
    await injectFault(app);
    await flushPromises();
    if (callCountBeforeKill !== null) await app.restart();
  }
  return confirmedUrls;
}

async function recoverFromFaults(app) {
  app.api.setRefusal(null);
  await app.setOnline(true);
  await app.restart();
  // A short link that used up its attempts resolves only on "Refresh metadata".
  for (const video of await app.findVideos()) {
    if (video.metaStatus === 'failed') await app.services.metadata.refreshMetadata(video.id);
  }
  await flushPromises();
}

test.each([1, 2, 3])(
  'keeps each confirmed share exactly once through faults (seed %d)',
  async (seed) => {
    const app = await TestApp.start();
    const confirmedUrls = await runSteps(
      app,
      fc.sample(stepArbitrary, { seed, numRuns: SHARE_COUNT }),
    );
    await recoverFromFaults(app);

    const storedUrls = (await app.findVideos()).map((video) => video.canonicalUrl);
    expect(confirmedUrls.size).toBeGreaterThan(DISTINCT_VIDEO_COUNT / 2);
    expect(storedUrls.sort()).toEqual([...confirmedUrls].sort());
  },
);
