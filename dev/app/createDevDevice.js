import { createDevice } from '@tuckreel/frontend/device/createDevice.js';

import { devSettings } from './devSettings.js';
import { fakeBilling } from './fakeBilling.js';

/** The phone's real services, with the local server, a fake store and console crash reports. */
export function createDevDevice() {
  const crashReporter = { reportError: (error) => console.error(error) };
  return { ...createDevice({ apiUrl: devSettings.apiUrl, crashReporter }), billing: fakeBilling };
}
