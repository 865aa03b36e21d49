/** Runs `task(signal)` and aborts the signal after `timeoutMs` on `clock`. */
export async function runWithTimeout(clock, timeoutMs, task) {
  const controller = new AbortController();
  const cancelTimer = clock.setTimer(() => controller.abort(), timeoutMs);
  try {
    return await task(controller.signal);
  } finally {
    cancelTimer();
  }
}
