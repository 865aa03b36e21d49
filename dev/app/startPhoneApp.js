import { createApp } from '@tuckreel/frontend/app/createApp.jsx';
import { registerRootComponent } from 'expo';

import { createDevDevice } from './createDevDevice.js';

export function startPhoneApp() {
  registerRootComponent(createApp(createDevDevice()));
}
