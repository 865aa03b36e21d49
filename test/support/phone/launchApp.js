import Sqlite from 'better-sqlite3';

import { createFakeApi } from '../../../dev/fakeApi/index.js';
import { createSqliteDriver } from '../app/sqliteDriver.js';

function mockNativeModules({ sqlite, api, waitForDatabase }) {
  const getShareIntentFake = () => require('./fakeShareIntentModule.js');
  async function openDatabaseAsync() {
    await waitForDatabase?.();
    return createSqliteDriver(sqlite);
  }

  jest.doMock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
  jest.doMock('expo/fetch', () => ({ fetch: jest.fn().mockRejectedValue(new Error('No host')) }));
  jest.doMock('expo-constants', () => ({
    expoConfig: require('../../../frontend/app.config.cjs'),
  }));
  jest.doMock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
  jest.doMock('expo-linking', () => getShareIntentFake().linking);
  jest.doMock('expo-share-intent', () => ({
    ...jest.requireActual('expo-share-intent'),
    ShareIntentModule: getShareIntentFake().nativeModule,
  }));
  jest.doMock('expo-sqlite', () => ({ openDatabaseAsync }));
  jest.doMock('react-native-webview', () => ({ WebView: 'WebView' }));
  jest.doMock('../../../frontend/services/api/apiClient.js', () => ({
    createApiClient: () => api,
  }));
}

/**
 * Runs the production entry in a fresh module registry, like a new process. Only native modules
 * and the server are replaced. Requires fake timers.
 *
 * @param {object} [options]
 * @param {[text: string, iosType?: string]} [options.coldShare] The share that launches the app.
 * @param {() => Promise<void>} [options.waitForDatabase] Delays or fails opening the database.
 */
export async function launchApp({
  sqlite = new Sqlite(':memory:'),
  api = createFakeApi(),
  coldShare,
  waitForDatabase,
} = {}) {
  jest.clearAllTimers();
  jest.resetModules();
  mockNativeModules({ sqlite, api, waitForDatabase });

  const { createElement } = require('react');
  const { DeviceEventEmitter, View } = require('react-native');
  const { act, fireEvent, render } = require('@testing-library/react-native/pure');
  const shareIntent = require('./fakeShareIntentModule.js');
  if (coldShare) shareIntent.storeColdShare(...coldShare);
  require('../../../frontend/index.js');

  const [App] = require('expo').registerRootComponent.mock.lastCall;
  const screen = render(createElement(App), { wrapper: View });

  /** Runs `action`, then lets promises, queries, effects and animations finish. */
  async function runAndSettle(action) {
    await act(async () => action?.());
    for (let round = 0; round < 6; round++) await act(() => jest.advanceTimersByTimeAsync(60));
  }
  await runAndSettle();

  return {
    screen,
    sqlite,
    runAndSettle,
    getStoredShare: shareIntent.getStoredShare,
    getSavedUrls: () => sqlite.prepare('SELECT url FROM videos ORDER BY createdAt').pluck().all(),
    shareTexts: (texts, iosType) =>
      runAndSettle(async () => {
        for (const text of texts) await shareIntent.sendWarmShare(text, iosType);
      }),
    remountRoot: () =>
      runAndSettle(() => screen.rerender(createElement(App, { key: 'remounted' }))),
    fireEvent: (...args) => runAndSettle(() => fireEvent(...args)),
    pressButton: (name) =>
      runAndSettle(() => fireEvent.press(screen.getByRole('button', { name }))),
    pressBack: () => runAndSettle(() => DeviceEventEmitter.emit('hardwareBackPress')),
  };
}
