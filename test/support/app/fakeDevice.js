import { createHash, randomBytes, randomUUID } from 'node:crypto';

import { createFakeApi } from '../../../dev/fakeApi/index.js';
import { createFakeClock, flushPromises } from './fakeClock.js';

function createFakeThumbnailStore() {
  const urlsByPath = new Map();
  return {
    urlsByPath,
    async saveFile(url) {
      const path = `thumbnails/${randomUUID()}.jpg`;
      urlsByPath.set(path, url);
      return path;
    },
    deleteFiles: async (paths) => paths.forEach((path) => urlsByPath.delete(path)),
    deleteAllFiles: async () => urlsByPath.clear(),
  };
}

function createFakeSecureStore() {
  const items = new Map();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    deleteItem: async (key) => void items.delete(key),
  };
}

function createFakeBilling(isPremium) {
  const billing = {
    isPremium,
    isReachable: true,
    receipt: { store: 'app_store', token: randomUUID() },
    async getEntitlement() {
      if (!billing.isReachable) throw new Error('The store is unreachable');
      return { isPremium: billing.isPremium, receipt: billing.receipt, canPurchase: true };
    },
    restore: () => billing.getEntitlement(),
    purchase() {
      billing.isPremium = billing.isReachable;
      return billing.getEntitlement();
    },
  };
  return billing;
}

async function generatePkcePair() {
  const codeVerifier = randomBytes(32).toString('base64url');
  return {
    codeVerifier,
    codeChallenge: createHash('sha256').update(codeVerifier).digest('base64url'),
  };
}

/** Returns in-memory fakes of the device services whose state outlives the app's process. */
export function createFakeDevice({
  isPremium = false,
  api = createFakeApi(),
  clock = createFakeClock(),
} = {}) {
  return {
    api,
    clock,
    appVersion: '1.0.0',
    authBrowser: {
      returnUrl: 'tuckreel://drive-sign-in',
      openSession: async (authorizationUrl) => api.submitConsent(authorizationUrl),
    },
    billing: createFakeBilling(isPremium),
    crashReporter: {
      // Becomes an unhandled rejection, which fails the test run.
      reportError(error) {
        throw error;
      },
    },
    crypto: { generateId: randomUUID, generatePkcePair },
    filePicker: { pickTextFile: async () => null },
    secureStore: createFakeSecureStore(),
    sendRequest: () => Promise.reject(new Error('No host answered')),
    thumbnailStore: createFakeThumbnailStore(),
  };
}

/**
 * Makes each call of `object[methodName]` wait until the returned function is called. A waiting
 * call rejects when the `signal` in its last argument aborts.
 */
export function holdCalls(object, methodName) {
  const method = object[methodName];
  const resolvers = [];
  object[methodName] = async (...args) => {
    await new Promise((resolve, reject) => {
      resolvers.push(resolve);
      args.at(-1)?.signal?.addEventListener('abort', () => reject(new Error('Aborted')));
    });
    return method(...args);
  };
  return function releaseCalls() {
    object[methodName] = method;
    resolvers.forEach((resolve) => resolve());
    return flushPromises();
  };
}
