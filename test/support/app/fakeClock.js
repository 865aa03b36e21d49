import { setImmediate } from 'node:timers/promises';

const START_TIME = Date.UTC(2027, 0, 1);

/** Resolves once the app is idle. Its fakes do no I/O, so one event loop turn drains every promise. */
export function flushPromises() {
  return setImmediate();
}

export function createFakeClock() {
  let time = START_TIME;
  const timers = new Set();
  const getNextTimer = () => [...timers].sort((left, right) => left.dueAt - right.dueAt)[0];

  return {
    getTime: () => time,

    setTimer(callback, delayMs) {
      const timer = { callback, dueAt: time + delayMs };
      timers.add(timer);
      return () => timers.delete(timer);
    },

    /** Moves the time by `durationMs`, running each timer that falls due on the way. */
    async advanceTime(durationMs) {
      const endTime = time + durationMs;
      await flushPromises();
      for (let timer = getNextTimer(); timer?.dueAt <= endTime; timer = getNextTimer()) {
        timers.delete(timer);
        time = timer.dueAt;
        timer.callback();
        await flushPromises();
      }
      time = endTime;
    },
  };
}
