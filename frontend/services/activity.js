import { createNanoEvents } from 'nanoevents';

/**
 * Tracks whether the app is active: in the foreground and online. Background work starts only
 * while it is active, and a failure that spans an inactive period does not count as an attempt.
 */
export function createActivityMonitor({ network, appState }) {
  const events = createNanoEvents();
  const isActive = () => network.isOnline() && appState.isForeground();
  const getActiveConnection = () => (isActive() ? network.getConnectionType() : null);
  let activeConnection = getActiveConnection();
  let interruptionCount = 0;

  function handleStateChange() {
    if (getActiveConnection() === activeConnection) return;
    activeConnection = getActiveConnection();
    // A switch from captive Wi-Fi to mobile data is a resume, with no offline period before it.
    if (activeConnection) events.emit('resume');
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
