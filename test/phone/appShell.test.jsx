import { Platform } from 'react-native';

import { createFakeApi } from '../../dev/fakeApi/index.js';
import { buildPage, streamBytes } from '../support/htmlPages.js';
import { launchApp } from '../support/phone/launchApp.js';

const VIDEO_URL = 'https://videos.example/watch/1';

beforeEach(() => jest.useFakeTimers());

/** Closes the share receiver and gives the grid the width that native layout would. */
async function showGrid(app) {
  await app.pressButton('Dismiss');
  await app.fireEvent(app.screen.getByTestId('video-grid-frame'), 'layout', {
    nativeEvent: { layout: { width: 390 } },
  });
}

async function launchWithOneCard() {
  const app = await launchApp({ coldShare: [VIDEO_URL] });
  await showGrid(app);
  return app;
}

test('reads the page without cookies when the server is down', async () => {
  const app = await launchApp({ api: createFakeApi({ isOffline: true }) });
  const { fetch } = require('expo/fetch');
  fetch.mockResolvedValue({
    status: 200,
    headers: new Headers({ 'content-type': 'text/html' }),
    body: streamBytes(buildPage({ meta: { 'og:title': 'Crème brûlée' } })),
  });
  await app.shareTexts([VIDEO_URL]);

  expect(app.screen.getByText('Crème brûlée')).toBeTruthy();
  expect(fetch).toHaveBeenCalledWith(VIDEO_URL, expect.objectContaining({ credentials: 'omit' }));
});

test('explains a database that cannot be opened, and recovers on a retry', async () => {
  const waitForDatabase = jest.fn().mockRejectedValue(new Error('database or disk is full'));
  const app = await launchApp({ waitForDatabase });
  expect(app.screen.getByText(/out of storage/)).toBeTruthy();

  waitForDatabase.mockResolvedValue();
  await app.pressButton('Try again');
  expect(app.screen.getByText(/^No videos yet/)).toBeTruthy();
});

test('the Paywall says that purchases are not available', async () => {
  const app = await launchWithOneCard();
  await app.fireEvent(app.screen.getByTestId('video-card'), 'press');
  await app.pressButton('AI suggestions, locked');

  expect(app.screen.getByText('Purchases are not available in this build.')).toBeTruthy();
});

test('offers a way back after a render error', async () => {
  const app = await launchWithOneCard();
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const formatDay = jest
    .spyOn(require('../../frontend/messages/format.js'), 'formatDay')
    .mockImplementation(() => {
      throw new Error('Render failed');
    });
  await app.fireEvent(app.screen.getByTestId('video-card'), 'press');
  formatDay.mockRestore();
  consoleError.mockRestore();
  await app.pressButton('Back to library');

  expect(app.screen.getByLabelText('Search 1 video')).toBeTruthy();
});

test('a title that arrives renders only its own card', async () => {
  const api = createFakeApi({ delayMs: 3000 });
  const urls = [1, 2, 3].map((number) => `https://videos.example/watch/${number}`);
  for (const url of urls) api.setMetadata(url, { title: `Title of ${url}` });
  const app = await launchApp({ api });
  await app.shareTexts(urls.slice(0, 2));
  await app.runAndSettle(() => jest.advanceTimersByTimeAsync(3000));
  await app.shareTexts(urls.slice(2));
  await showGrid(app);

  const useThumbnail = jest.spyOn(require('../../frontend/hooks/useThumbnail.js'), 'useThumbnail');
  await app.runAndSettle(() => jest.advanceTimersByTimeAsync(3000));

  expect(app.screen.getAllByTestId('video-card')).toHaveLength(3);
  expect(useThumbnail.mock.calls.map(([video]) => video.title)).toEqual([`Title of ${urls[2]}`]);
});

if (Platform.OS === 'android') {
  test('Back closes a sheet first and then leaves multi-select', async () => {
    const app = await launchWithOneCard();
    await app.fireEvent(app.screen.getByTestId('video-card'), 'accessibilityAction');
    await app.pressButton('Add tag');
    await app.pressBack();
    expect(app.screen.getByText('1 selected')).toBeTruthy();

    await app.pressBack();
    expect(app.screen.queryByText('1 selected')).toBeNull();
  });
}
