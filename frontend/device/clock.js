export const clock = {
  getTime: () => Date.now(),

  /** Calls `callback` after `delayMs`. Returns the function that cancels the timer. */
  setTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
