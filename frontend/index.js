import { registerRootComponent } from 'expo';

import { createApp } from './app/createApp.jsx';
import { createCrashReporter } from './device/crashReporter.js';
import { APP_VERSION, createDevice } from './device/createDevice.js';

const crashReporter = createCrashReporter({
  dsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
  appVersion: APP_VERSION,
});
const device = createDevice({ apiUrl: process.env.EXPO_PUBLIC_API_URL, crashReporter });

registerRootComponent(createApp(device));
