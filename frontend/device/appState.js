import { AppState } from 'react-native';

export const appState = {
  // iOS reports 'inactive' under system sheets, while the app still runs.
  isForeground: () => AppState.currentState !== 'background',

  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
