import * as Linking from 'expo-linking';
import {
  getScheme,
  getShareExtensionKey,
  parseShareIntent,
  ShareIntentModule,
} from 'expo-share-intent';
import { AppState, BackHandler, Platform } from 'react-native';

const IOS_SHARE_TYPES = ['weburl', 'text'];

/** On iOS the share extension stores the share and then opens the app with a URL. */
function requestIosShares() {
  const urlPrefix = `${getScheme()}://dataUrl=${getShareExtensionKey()}`;
  Linking.addEventListener('url', ({ url }) => {
    if (url.startsWith(urlPrefix)) ShareIntentModule.getShareIntent(url);
  });
  // Asking by type instead of by launch URL also finds a share that a killed app never committed.
  for (const type of IOS_SHARE_TYPES) ShareIntentModule.getShareIntent(`${urlPrefix}#${type}`);
}

/** Android emits a warm share by itself, but holds an activity's launch intent until asked. */
function requestAndroidShares(onLaunchIntent) {
  function requestLaunchIntent() {
    if (!ShareIntentModule.hasShareIntent('')) return;
    onLaunchIntent();
    ShareIntentModule.getShareIntent('');
  }
  // The JavaScript runtime can outlive its activity, so a new launch intent can come at any resume.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') requestLaunchIntent();
  });
  requestLaunchIntent();
}

/**
 * Uses the native module directly, because `useShareIntent` holds only the latest share.
 *
 * @param {(share: import('../services/saving/shareInbox.js').Share) => Promise<void>} receiveShare
 */
function subscribe(receiveShare) {
  const inFlightTexts = new Set();
  let latestShare = null;
  let isLaunchIntentNext = false;

  ShareIntentModule.addListener('onChange', async ({ value }) => {
    const share = {
      // Not `webUrl`, whose pattern cuts a link at "," or "(".
      text: parseShareIntent(value, {}).text ?? '',
      mayBeReplay: isLaunchIntentNext,
      acknowledge() {
        // The module stores one share, so clearing for an earlier one would drop the latest.
        if (share === latestShare) ShareIntentModule.clearShareIntent(getShareExtensionKey());
      },
    };
    isLaunchIntentNext = false;
    // A cold start can ask for the same stored share twice.
    if (inFlightTexts.has(share.text)) return;

    latestShare = share;
    inFlightTexts.add(share.text);
    await receiveShare(share);
    inFlightTexts.delete(share.text);
  });

  if (Platform.OS === 'ios') {
    requestIosShares();
  } else {
    requestAndroidShares(() => {
      isLaunchIntentNext = true;
    });
  }
}

export const shareSource = {
  subscribe,

  /** iOS has no call for this; its status bar shows a link back to the source app. */
  returnToSourceApp() {
    if (Platform.OS === 'android') BackHandler.exitApp();
  },
};
