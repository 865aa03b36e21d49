import { TAG_PALETTE } from '@tuckreel/core/tags/palette.js';
import { createServices } from '@tuckreel/frontend/services/createServices.js';
import Sqlite from 'better-sqlite3';

import { flushPromises } from './fakeClock.js';
import { createFakeDevice } from './fakeDevice.js';
import { createSqliteDriver } from './sqliteDriver.js';

export const getVideoUrl = (number) => `https://videos.example/watch/${number}`;

/** The app's real services on a real SQLite database and a fake device. */
export class TestApp {
  #isOnline;
  #connectionType = 'wifi';
  #isForeground = true;
  #process = null;
  #savedVideoCount = 0;

  /** @param {{ isOnline?: boolean, isPremium?: boolean, sqlite?: object, api?: object, clock?: object }} [options] */
  static async start(options) {
    const app = new TestApp(options);
    await app.restart();
    return app;
  }

  constructor({ isOnline = true, sqlite = new Sqlite(':memory:'), ...deviceOptions } = {}) {
    this.#isOnline = isOnline;
    this.sqlite = sqlite;
    this.device = createFakeDevice(deviceOptions);
    this.api = this.device.api;
    this.clock = this.device.clock;
  }

  /** A killed process never completes another SQLite call. */
  #openKillableDriver(appProcess) {
    const methods = Object.entries(createSqliteDriver(this.sqlite)).map(([name, method]) => [
      name,
      (...args) => (appProcess.remainingCallCount-- > 0 ? method(...args) : new Promise(() => {})),
    ]);
    return Object.fromEntries(methods);
  }

  /** Kills the running process once it has made `callCount` more SQLite calls. */
  scheduleKill(callCount) {
    this.#process.remainingCallCount = callCount;
  }

  /** Kills the running process, if any, and starts another on the same database and device. */
  async restart() {
    if (this.#process) this.scheduleKill(0);
    if (this.sqlite.inTransaction) this.sqlite.exec('ROLLBACK');

    const appProcess = { remainingCallCount: Infinity, listeners: [] };
    const subscribe = (listener) => appProcess.listeners.push(listener);
    this.#process = appProcess;
    this.services = createServices({
      ...this.device,
      appState: { isForeground: () => this.#isForeground, subscribe },
      network: {
        isOnline: () => this.#isOnline,
        getConnectionType: () => this.#connectionType,
        subscribe,
      },
      shareSource: { subscribe() {} },
      openDatabase: async () => this.#openKillableDriver(appProcess),
      sendRequest: (...args) => this.device.sendRequest(...args),
    });
    this.services.start();
    await flushPromises();
  }

  #notifyListeners() {
    this.#process.listeners.forEach((listener) => listener());
    return flushPromises();
  }

  setOnline(isOnline) {
    this.#isOnline = isOnline;
    this.api.setOffline(!isOnline);
    return this.#notifyListeners();
  }

  setConnectionType(connectionType) {
    this.#connectionType = connectionType;
    return this.#notifyListeners();
  }

  setForeground(isForeground) {
    this.#isForeground = isForeground;
    return this.#notifyListeners();
  }

  /** Sends the app to the background and brings it back. */
  async reopen() {
    await this.setForeground(false);
    await this.setForeground(true);
  }

  /** Shares `text`, waits for the work that follows, and resolves with the `SaveResult`. */
  async shareText(text, options) {
    const result = await this.services.saving.saveSharedText(text, options);
    await flushPromises();
    return result;
  }

  /** Saves a video whose lookup returns `metadata`, and resolves with its id. */
  async addVideo({ url = getVideoUrl(`added-${++this.#savedVideoCount}`), ...metadata } = {}) {
    this.api.setMetadata(url, { title: 'Fetched title', ...metadata });
    return (await this.shareText(url)).videoId;
  }

  /** Creates a tag, adds it to `videoIds`, and resolves with its id. */
  async addTag(name, videoIds = []) {
    const { id } = await this.services.tags.createTag({ name, color: TAG_PALETTE[0].color });
    await this.services.tags.addTag(videoIds, id);
    return id;
  }

  async addNumberedTags(tagCount, videoIds) {
    for (let number = 1; number <= tagCount; number++) await this.addTag(`Tag ${number}`, videoIds);
  }

  getVideo(videoId) {
    return this.services.library.getVideo(videoId);
  }

  async findVideos(filter = {}) {
    const videoIds = await this.services.library.getMatchingVideoIds(filter);
    return Promise.all(videoIds.map((videoId) => this.getVideo(videoId)));
  }

  async findTitles(filter) {
    return (await this.findVideos(filter)).map((video) => video.title);
  }

  getSettings() {
    return this.services.settings.getSettings();
  }

  getRows(tableName) {
    return this.sqlite.prepare(`SELECT * FROM ${tableName}`).all();
  }

  /** Returns the first argument of each call of the API's `methodName`. */
  getApiCalls(methodName) {
    return this.api.calls.filter((call) => call.method === methodName).map((call) => call.args[0]);
  }
}
