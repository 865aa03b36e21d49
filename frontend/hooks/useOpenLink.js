import { useCallback } from 'react';

import { showToast } from '../store/toastStore.js';
import { useDevice } from './useServices.js';

/** Returns a function that opens a URL in its own app or in the browser. */
export function useOpenLink() {
  const { openUrl } = useDevice();
  return useCallback(
    (url) =>
      openUrl(url).catch(() => showToast('No app on this device can open this link.', 'error')),
    [openUrl],
  );
}
