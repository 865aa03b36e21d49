import { Platform } from 'react-native';

import { createFakeApi } from '../../dev/fakeApi/index.js';
import { launchApp } from '../support/phone/launchApp.js';

const VIDEO_URL = 'https://videos.example/watch/a,b(1)';
const IS_ANDROID = Platform.OS === 'android';

beforeEach(() => {
  jest.useFakeTimers();
  // expo-share-intent logs the empty `meta` string that its own extension sends.
  jest.spyOn(console, 'debug').mockImplementation();
});

test.each([
  ['text', `Look at this! ${VIDEO_URL}`],
  ['weburl', VIDEO_URL],
])('saves and fills in a cold-start %s share', async (iosType, text) => {
  const api = createFakeApi();
  api.setMetadata(VIDEO_URL, { title: 'Weeknight pasta' });
  const app = await launchApp({ api, coldShare: [text, iosType] });

  expect(app.getSavedUrls()).toEqual([VIDEO_URL]);
  expect(app.screen.getByText('Saved', { includeHiddenElements: true })).toBeTruthy();
  expect(app.screen.getByText('Weeknight pasta')).toBeTruthy();
});

test('saves a share that arrives before the database is open', async () => {
  let openDatabase;
  const waitForDatabase = () => new Promise((resolve) => (openDatabase = resolve));
  const app = await launchApp({ coldShare: [VIDEO_URL], waitForDatabase });
  await app.runAndSettle(openDatabase);

  expect(app.getSavedUrls()).toEqual([VIDEO_URL]);
  expect(app.screen.getByRole('button', { name: 'Add tags' })).toBeTruthy();
});

test('saves once when the root mounts twice', async () => {
  const app = await launchApp({ coldShare: [VIDEO_URL] });
  await app.remountRoot();

  expect(app.getSavedUrls()).toEqual([VIDEO_URL]);
  expect(app.screen.getAllByText('Saved', { includeHiddenElements: true })).toHaveLength(1);
});

test('saves a burst of 50 warm shares in order', async () => {
  const urls = Array.from({ length: 50 }, (_value, index) => `https://videos.example/${index}`);
  const app = await launchApp();
  await app.shareTexts(urls);

  expect(app.getSavedUrls()).toEqual(urls);
});

test("clears the native module's share after the commit", async () => {
  const app = await launchApp({ coldShare: [VIDEO_URL] });

  expect(app.getStoredShare()).toBeNull();
});

test.each([
  ['a new link', []],
  ['a duplicate', [VIDEO_URL]],
])('"Done" after %s leaves the app only on Android', async (_description, warmTexts) => {
  const app = await launchApp({ coldShare: [VIDEO_URL] });
  const exitApp = jest.spyOn(require('react-native').BackHandler, 'exitApp').mockImplementation();
  await app.shareTexts(warmTexts);
  await app.pressButton('Done');

  expect(exitApp).toHaveBeenCalledTimes(IS_ANDROID ? 1 : 0);
  expect(app.screen.queryByRole('button', { name: 'Done' })).toBeNull();
});

describe('when the write fails', () => {
  let app;
  beforeEach(async () => {
    app = await launchApp();
    app.sqlite.pragma('query_only = ON');
    await app.shareTexts([VIDEO_URL]);
    app.sqlite.pragma('query_only = OFF');
  });

  test('a later share does not hide the unsaved link', async () => {
    await app.shareTexts(['https://videos.example/later']);
    await app.pressButton('Try again');

    expect(app.getSavedUrls()).toEqual(['https://videos.example/later', VIDEO_URL]);
  });

  if (!IS_ANDROID) {
    test('the native module keeps the share for the next launch', () => {
      expect(app.getStoredShare()).toMatchObject({ text: VIDEO_URL });
    });
  }
});

if (IS_ANDROID) {
  test('asks "Save again?" when Recents replays the share of a deleted video', async () => {
    const { sqlite } = await launchApp({ coldShare: [VIDEO_URL] });
    sqlite.exec('DELETE FROM videos');
    const app = await launchApp({ sqlite, coldShare: [VIDEO_URL] });
    expect(app.screen.getByText('Save again?')).toBeTruthy();
    expect(app.getSavedUrls()).toEqual([]);

    await app.pressButton('Save');
    expect(app.getSavedUrls()).toEqual([VIDEO_URL]);
  });
}
