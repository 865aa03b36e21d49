const PARENT_POLL_INTERVAL_MS = 250;

/** Calls `listener`, possibly more than once, when the launcher is asked to stop. */
export function addStopListener(listener) {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, listener);

  // npm forwards a signal to the script's shell, and Debian's shell exits without passing it on.
  if (process.env.npm_lifecycle_event) {
    const parentPid = process.ppid;
    setInterval(() => process.ppid !== parentPid && listener(), PARENT_POLL_INTERVAL_MS).unref();
  }
}
