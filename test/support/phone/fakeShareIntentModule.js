import { createNanoEvents } from 'nanoevents';
import { Platform } from 'react-native';

const events = createNanoEvents();
const addListener = (eventName, listener) => ({ remove: events.on(eventName, listener) });

/** The share that the native side holds: in the app group on iOS, the launch intent on Android. */
let storedShare = null;

function emitAndroidShare({ text }) {
  events.emit('onChange', { value: { text, type: 'text', meta: { title: null } } });
}

function emitIosShare({ text, type }) {
  const payload = type === 'weburl' ? { weburls: [{ url: text, meta: '' }], type } : { text, type };
  events.emit('onChange', { value: JSON.stringify(payload) });
}

/** Mirrors ExpoShareIntentModule.swift and ExpoShareIntentModule.kt of expo-share-intent 8. */
export const nativeModule = {
  addListener,
  hasShareIntent: () => Platform.OS === 'android' && storedShare !== null,

  async getShareIntent(url) {
    await Promise.resolve();
    if (!storedShare) return;
    if (Platform.OS === 'android') {
      emitAndroidShare(storedShare);
      storedShare = null;
    } else if (
      url.startsWith('tuckreel://dataUrl=tuckreelShareKey') &&
      url.endsWith(`#${storedShare.type}`)
    ) {
      emitIosShare(storedShare);
    }
  },

  clearShareIntent(key) {
    if (Platform.OS === 'android' || key === 'tuckreelShareKey') storedShare = null;
  },
};

export const linking = { addEventListener: addListener };

export const getStoredShare = () => storedShare;

/** Shares `text` while the app is not running. On iOS, `type` is 'text' or 'weburl'. */
export function storeColdShare(text, type = 'text') {
  storedShare = { text, type };
}

/** Shares `text` to the running app. */
export function sendWarmShare(text, type = 'text') {
  if (Platform.OS === 'android') {
    emitAndroidShare({ text });
  } else {
    storedShare = { text, type };
    events.emit('url', { url: `tuckreel://dataUrl=tuckreelShareKey?nonce=1#${type}` });
  }
}
