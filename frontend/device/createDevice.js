import * as Clipboard from 'expo-clipboard';
import Constants from 'expo-constants';
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import { openDatabaseAsync } from 'expo-sqlite';

import { createApiClient } from '../services/api/apiClient.js';
import { applyNativeTheme } from './applyNativeTheme.js';
import { appState } from './appState.js';
import { authBrowser } from './authBrowser.js';
import { billing } from './billing.js';
import { clock } from './clock.js';
import { crypto } from './crypto.js';
import { filePicker } from './filePicker.js';
import { createNetwork } from './network.js';
import { PlayerView } from './PlayerView.jsx';
import { secureStore } from './secureStore.js';
import { sendRequest } from './sendRequest.js';
import { shareSource } from './shareSource.js';
import { thumbnailStore } from './thumbnailStore.js';

/** @typedef {ReturnType<typeof createDevice>} Device Everything outside the app's own code. */

export const APP_VERSION = Constants.expoConfig.version;
const DATABASE_NAME = 'tuckreel.db';

/** Returns the phone's real services. None of them starts before it is first used. */
export function createDevice({ apiUrl, crashReporter }) {
  return {
    api: createApiClient({ baseUrl: apiUrl }),
    appVersion: APP_VERSION,
    applyNativeTheme,
    appState,
    authBrowser,
    billing,
    clock,
    crashReporter,
    crypto,
    filePicker,
    network: createNetwork(),
    PlayerView,
    secureStore,
    sendRequest,
    shareSource,
    thumbnailStore,
    openDatabase: () => openDatabaseAsync(DATABASE_NAME),
    openUrl: (url) => Linking.openURL(url),
    // A denied paste permission reads as an empty clipboard.
    readClipboard: () => Clipboard.getStringAsync().catch(() => ''),
    triggerHaptic() {
      // Some devices have no vibrator.
      Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(() => {});
    },
  };
}
