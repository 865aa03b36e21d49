import { createStore } from 'zustand';

const appStateStore = createStore(() => ({ isForeground: true }));

/** Stays in the foreground in a hidden tab, so that a share forwarded to it still fills in. */
export const browserAppState = {
  isForeground: () => appStateStore.getState().isForeground,
  subscribe: appStateStore.subscribe,
};

/** Simulates leaving the app and coming back to it. */
export function reopenApp() {
  appStateStore.setState({ isForeground: false });
  appStateStore.setState({ isForeground: true });
}
