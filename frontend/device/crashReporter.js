import * as Sentry from '@sentry/react-native';
import { Platform } from 'react-native';

import { buildCrashEvent } from '../services/crash-reports/buildCrashEvent.js';

/**
 * Reports uncaught JavaScript errors, and those passed to `reportError`, to the Sentry project at
 * `dsn`. Without a `dsn` the SDK is not started.
 *
 * @returns {{ reportError: (error: unknown) => void }}
 */
export function createCrashReporter({ dsn, appVersion }) {
  if (!dsn) return { reportError() {} };

  Sentry.init({
    dsn,
    release: `tuckreel@${appVersion}`,
    // Native events bypass beforeSend, so they cannot be filtered.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    // The default integrations record request URLs and console output.
    defaultIntegrations: false,
    integrations: [Sentry.reactNativeErrorHandlersIntegration({ onunhandledrejection: false })],
    beforeSend: (event) =>
      buildCrashEvent(event, { osName: Platform.OS, osVersion: String(Platform.Version) }),
  });

  return {
    reportError(error) {
      Sentry.captureException(error);
    },
  };
}
