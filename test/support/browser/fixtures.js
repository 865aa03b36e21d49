import { test as baseTest, expect } from '@playwright/test';

import { AppPage } from './AppPage.js';

export { expect };

/** Provides a freshly installed `app`, and fails the test on any console warning or error. */
export const test = baseTest.extend({
  async app({ page }, provideFixture) {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.stack));
    page.on('console', (message) => {
      // Chromium itself logs every HTTP error status.
      const isHttpStatus = message
        .text()
        .startsWith('Failed to load resource: the server responded');
      if (['warning', 'error'].includes(message.type()) && !isHttpStatus)
        problems.push(message.text());
    });

    const app = new AppPage(page);
    await app.launch();
    await provideFixture(app);
    expect(problems).toEqual([]);
  },
});

export async function expectLoadedPicture(container) {
  const getWidth = () =>
    container
      .locator('img')
      .last()
      .evaluate((image) => image.naturalWidth);
  await expect.poll(getWidth).toBeGreaterThan(0);
}

export function expectCanvasColor(app, color) {
  return expect(app.page.getByTestId('themed-root')).toHaveCSS('background-color', color);
}
