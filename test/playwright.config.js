import { defineConfig } from '@playwright/test';

import { WIDE_VIEWPORT } from './support/browser/AppPage.js';
import { getLaunchOptions } from './support/browser/chromium.js';

export default defineConfig({
  testDir: 'browser',
  outputDir: '../test-results',
  globalSetup: './support/browser/globalSetup.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: getLaunchOptions(),
    viewport: WIDE_VIEWPORT,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
