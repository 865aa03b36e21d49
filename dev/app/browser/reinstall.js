import pRetry from 'p-retry';

import { DEV_CONTROLS_STORAGE_KEY } from '../devControls.js';
import { KEYCHAIN_KEY_PREFIX } from './browserSecureStore.js';

const REINSTALL_FLAG_KEY = 'isReinstallPending';

/** The database file is locked while the app runs, so it is deleted after a reload. */
export function startReinstall() {
  sessionStorage.setItem(REINSTALL_FLAG_KEY, 'true');
  window.location.reload();
}

/** Deletes what an uninstall would. As on iOS, the keychain survives. */
export async function finishReinstall() {
  if (!sessionStorage.getItem(REINSTALL_FLAG_KEY)) return;
  for (const key of Object.keys(localStorage)) {
    const survivesUninstall =
      key === DEV_CONTROLS_STORAGE_KEY || key.startsWith(KEYCHAIN_KEY_PREFIX);
    if (!survivesUninstall) localStorage.removeItem(key);
  }
  const rootDirectory = await navigator.storage.getDirectory();
  // The previous page's worker releases its file handles shortly after the reload.
  await pRetry(() => rootDirectory.remove({ recursive: true }), { minTimeout: 50 });
  sessionStorage.removeItem(REINSTALL_FLAG_KEY);
}
