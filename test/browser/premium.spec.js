import { expect, expectCanvasColor, test } from '../support/browser/fixtures.js';

const LIGHT_CANVAS = 'rgb(255, 255, 255)';
const DARK_CANVAS = 'rgb(15, 15, 35)';
const NEON_CANVAS = 'rgb(5, 1, 13)';

test('the System theme follows the device', async ({ app, page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectCanvasColor(app, DARK_CANVAS);
});

test.describe('with a premium theme', () => {
  test.beforeEach(async ({ app }) => {
    await app.upgradeToPremium();
    await app.getControl('radio', 'Neon Cyber').click();
    await expectCanvasColor(app, NEON_CANVAS);
  });

  test('a relaunch without the store draws no other theme first', async ({ app, page }) => {
    await app.setEntitlement('Store unreachable');
    await page.addInitScript(() => {
      window.canvasColors = new Set();
      new MutationObserver(() => {
        const root = document.querySelector('[data-testid="themed-root"]');
        if (root) window.canvasColors.add(getComputedStyle(root).backgroundColor);
      }).observe(document, { subtree: true, childList: true, attributes: true });
    });
    await app.launch();
    expect(await page.evaluate(() => [...window.canvasColors])).toEqual([NEON_CANVAS]);
  });

  test('a lapse reverts to System', async ({ app }) => {
    await app.setEntitlement('Lapsed');
    await expect(app.getControl('radio', 'System')).toBeChecked();
    await expectCanvasColor(app, LIGHT_CANVAS);
  });
});

test.describe('the Paywall', () => {
  test.beforeEach(async ({ app }) => {
    await app.openTab('Settings');
    await app.pressButton('Back up now');
  });

  test('closes after a purchase', async ({ app }) => {
    await app.pressButton('Subscribe');
    await expect(app.getText('Premium is active')).toBeVisible();
  });

  test('stays open without an error after a canceled purchase', async ({ app }) => {
    await app.panel.getByLabel('Next purchase').selectOption('cancel');
    await app.pressButton('Subscribe');
    await expect(app.getButton('Subscribe')).toBeEnabled();
    await expect(app.toast).toBeHidden();
  });

  test('reports a failed purchase', async ({ app }) => {
    await app.panel.getByLabel('Next purchase').selectOption('failure');
    await app.pressButton('Subscribe');
    await expect(app.toast).toContainText("The store couldn't complete that.");
  });

  test('reports that there is nothing to restore', async ({ app }) => {
    await app.pressButton('Restore purchases');
    await expect(app.toast).toHaveText('No purchases to restore.');
  });
});

test('suggestions are unavailable offline and arrive on reconnect', async ({ app }) => {
  await app.upgradeToPremium();
  await app.saveVideo('Weeknight pasta recipe');
  await app.panel.getByLabel('Airplane mode').check();
  await app.cards.click();
  await expect(app.getText('Suggestions unavailable')).toBeVisible();
  await app.panel.getByLabel('Airplane mode').uncheck();
  await expect(app.getButton('Reject Cooking')).toBeVisible();
});

test('"Erase all data" names the counts and empties the library', async ({ app }) => {
  await app.saveVideo('Pasta', { tagNames: ['Cooking', 'Quick'] });
  await app.openTab('Settings');
  await app.pressButton('Erase all data');
  await expect(app.dialog).toContainText('This deletes 1 video, 2 tags');
  await app.pressButton('Erase');
  await app.openTab('Library');
  await expect(app.getText(/^No videos yet/)).toBeVisible();
});
