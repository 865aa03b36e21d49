import { createApiError } from './errors.js';
import { createFakeRoutes } from './routes.js';

const BACKUP_METHODS = ['listBackups', 'uploadBackup', 'downloadBackup'];

/** The methods on which the server returns each code. Any other code refuses every method. */
const METHODS_BY_REFUSAL_CODE = {
  drive_full: ['uploadBackup'],
  drive_access_revoked: BACKUP_METHODS,
  drive_unavailable: BACKUP_METHODS,
  suggestions_unavailable: ['suggestTags'],
  suggestions_not_configured: ['suggestTags'],
  premium_required: ['suggestTags', 'startDriveSignIn', 'renewSessionReceipt', 'uploadBackup'],
  sign_in_required: ['completeDriveSignIn', 'renewSessionReceipt', ...BACKUP_METHODS],
};

/**
 * An in-memory fake with the methods of `createApiClient`, for unit tests. It adds the modes
 * below, the seeding controls of routes.js, and `calls`, a log of `{ method, args }`.
 */
export function createFakeApi({ delayMs = 0, isOffline = false, refusalCode = null } = {}) {
  const modes = { delayMs, isOffline, refusalCode };
  const { handlers, controls } = createFakeRoutes();
  const calls = [];

  function isRefused(method) {
    if (!modes.refusalCode) return false;
    return METHODS_BY_REFUSAL_CODE[modes.refusalCode]?.includes(method) ?? true;
  }

  async function callHandler(method, args) {
    calls.push({ method, args });
    const signal = args.at(-1)?.signal;
    if (signal?.aborted) throw createApiError('canceled');
    if (modes.isOffline) throw createApiError('network_error');
    if (modes.delayMs > 0) await waitForDelay(modes.delayMs, signal);
    if (isRefused(method)) throw createApiError(modes.refusalCode);
    return handlers[method](...args);
  }

  const methods = Object.keys(handlers).map((name) => [name, (...args) => callHandler(name, args)]);

  return {
    ...Object.fromEntries(methods),
    ...controls,
    calls,
    setDelay(value) {
      modes.delayMs = value;
    },
    setOffline(value) {
      modes.isOffline = value;
    },
    setRefusal(code) {
      modes.refusalCode = code;
    },
  };
}

// Uses the global setTimeout, because Jest's fake timers do not control node:timers/promises.
function waitForDelay(delayMs, signal) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, delayMs);
    signal?.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(createApiError('canceled'));
    });
  });
}
