import { createDevDevice } from '../createDevDevice.js';
import { useDevControls } from '../devControls.js';
import { browserAppState } from './browserAppState.js';
import { browserFilePicker } from './browserFilePicker.js';
import { browserSecureStore } from './browserSecureStore.js';
import { browserShareSource } from './browserShareSource.js';
import { browserThumbnailStore } from './browserThumbnailStore.js';
import { blockInAirplaneMode, blockWritesOnFullDisk } from './faultInjection.js';
import { PlayerFrame } from './PlayerFrame.jsx';
import { createPopupAuthBrowser } from './popupAuthBrowser.js';
import { sendRelayedRequest } from './sendRelayedRequest.js';

/** The dev device, with a browser substitute for each service that needs a phone. */
export function createBrowserDevice() {
  const device = createDevDevice();
  const apiMethods = Object.entries(device.api).map(([name, method]) => [
    name,
    blockInAirplaneMode(method),
  ]);
  return {
    ...device,
    api: Object.fromEntries(apiMethods),
    appState: browserAppState,
    authBrowser: createPopupAuthBrowser(),
    filePicker: browserFilePicker,
    network: {
      isOnline: () => !useDevControls.getState().isAirplaneMode,
      getConnectionType: () => 'wifi',
      subscribe: useDevControls.subscribe,
    },
    PlayerView: PlayerFrame,
    secureStore: browserSecureStore,
    sendRequest: blockInAirplaneMode(sendRelayedRequest),
    shareSource: browserShareSource,
    thumbnailStore: browserThumbnailStore,
    openDatabase: async () => blockWritesOnFullDisk(await device.openDatabase()),
    applyNativeTheme() {},
    triggerHaptic() {},
  };
}
