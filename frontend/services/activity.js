import { createNanoEvents } from 'nanoevents';

/**
 * Tracks whether the app is active: in the foreground and online. Background work starts only
 * while it is active, and a failure that spans an inactive period does not count as an attempt.
 */
export function createActivityMonitor({ network, appState }) {
  const events = createNanoEvents();
  const isActive = () => network.isOnline() && appState.isForeground();
  let wasActive = isActive();
  let interruptionCount = 0;

  function handleStateChange() {
    if (isActive() === wasActive) return;
    wasActive = isActive();
    if (wasActive) events.emit('resume');
    else interruptionCount += 1;
  }
  network.subscribe(handleStateChange);
  appState.subscribe(handleStateChange);

  return {
    isActive,
    onResume: (listener) => events.on('resume', listener),

    /** Returns a function that tells whether the app has been inactive since this call. */
    watchInterruptions() {
      const initialCount = interruptionCount;
      const wasInitiallyActive = isActive();
      return () => !wasInitiallyActive || interruptionCount > initialCount;
    },
  };
}
