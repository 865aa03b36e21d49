const DATABASE_LOCK_NAME = 'tuckreel-database';
const SHARE_CHANNEL_NAME = 'tuckreel-shares';
// After a reload, the previous page can hold the lock for a moment longer.
const LOCK_TIMEOUT_MS = 1500;

/** Resolves with true when this tab may open the database, which only one tab can do. */
export function claimPrimaryTab() {
  return new Promise((resolve) => {
    const holdUntilUnload = () => new Promise(() => resolve(true));
    navigator.locks
      .request(
        DATABASE_LOCK_NAME,
        { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) },
        holdUntilUnload,
      )
      .catch(() => resolve(false));
  });
}

export function forwardShare(text) {
  new BroadcastChannel(SHARE_CHANNEL_NAME).postMessage(text);
}

export function onForwardedShare(listener) {
  new BroadcastChannel(SHARE_CHANNEL_NAME).addEventListener('message', (event) =>
    listener(event.data),
  );
}
