import { buildBackupText, buildBackupVideo } from '../support/backupFiles.js';
import { sendControlRequest } from '../support/browser/devStack.js';
import { expect, test } from '../support/browser/fixtures.js';
import { publishVideo } from '../support/browser/links.js';

test.describe('with three videos', () => {
  test.beforeEach(async ({ app }) => {
    await app.saveVideo('Zucchini pasta', { tagNames: ['Cooking'] });
    await app.saveVideo('Anchovy pasta');
    await app.saveVideo('Étude', { tagNames: ['Guitar'] });
  });

  test('"Clear filters" undoes a search with no matches', async ({ app }) => {
    await app.getField(/^Search/).fill('nothing like it');
    await expect(app.getText('No matches')).toBeVisible();
    await app.pressButton('Clear filters');
    await expect(app.cards).toHaveCount(3);
  });

  test('a tag and "Untagged" combine as OR', async ({ app }) => {
    await app.pressButton('All tags');
    await app.dialog.getByRole('checkbox', { name: 'Guitar' }).click();
    await app.pressButton('Done');
    await app.getControl('checkbox', 'Untagged').click();
    await expect
      .poll(async () => String(await app.getCardTexts()))
      .toMatch(/^[^,]*Étude[^,]*,[^,]*Anchovy[^,]*$/);
  });

  test('fast typing ends on the results of the last keystroke', async ({ app }) => {
    await app.getField(/^Search/).pressSequentially('anchovy');
    await expect(app.cards).toHaveText([/Anchovy/]);
  });

  test('a video leaves a tag filter when it loses the tag', async ({ app }) => {
    await app.getControl('checkbox', 'Guitar').click();
    await expect(app.cards).toHaveCount(1);
    await app.cards.click();
    await app.pressButton('Remove Guitar');
    await app.pressButton('Back');
    await expect(app.getText('No matches')).toBeVisible();
  });

  test('a video joins a search when its title arrives', async ({ app }) => {
    await app.panel.getByLabel('Airplane mode').check();
    await app.shareText(await publishVideo({ title: 'Late pasta' }));
    await app.pressButton('Done');
    await app.getField(/^Search/).fill('late');
    await expect(app.getText('No matches')).toBeVisible();
    await app.panel.getByLabel('Airplane mode').uncheck();
    await expect(app.cards).toHaveText([/Late pasta/]);
  });

  test('sorts by title', async ({ app }) => {
    await app.pressButton('Sort');
    await app.getControl('radio', 'Title A–Z').click();
    await expect
      .poll(async () => String(await app.getCardTexts()))
      .toMatch(/Anchovy.*Étude.*Zucchini/);
  });

  test('multi-select turns a tag on some videos into a tag on all', async ({ app }) => {
    await app.longPressCard(app.getCard('Zucchini'));
    await app.getCard('Anchovy').click();
    await app.pressButton('Add tag');
    const checkbox = app.dialog.getByRole('checkbox', { name: 'Cooking' });
    await expect(checkbox).toHaveAttribute('aria-checked', 'mixed');
    await checkbox.click();
    await expect(app.getCard('Cooking')).toHaveCount(2);
  });

  test('"Select all" then Delete removes only the matching videos', async ({ app }) => {
    await app.getField(/^Search/).fill('pasta');
    await expect(app.cards).toHaveCount(2);
    await app.longPressCard(app.getCard('Zucchini'));
    await app.pressButton('Select all');
    await expect(app.getText('2 selected')).toBeVisible();
    await app.pressButton('Delete');
    await app.dialog.getByRole('button', { name: 'Delete' }).click();
    await app.pressButton('Clear filters');
    await expect(app.cards).toHaveText([/Étude/]);
  });
});

test.describe('scrolled down a long library', () => {
  const SCROLL_OFFSET = 9000;
  let pendingUrl;

  const getGrid = (app) => app.page.getByTestId('video-grid');
  const getScrollOffset = (app) => getGrid(app).evaluate((grid) => grid.scrollTop);

  test.beforeEach(async ({ app }) => {
    pendingUrl = await publishVideo({ title: 'Late title' });
    await sendControlRequest('links/hold', { url: pendingUrl });
    const videos = Array.from({ length: 500 }, (_value, index) =>
      buildBackupVideo(String(1499 - index)),
    );
    videos[90] = buildBackupVideo(videos[90].id, {
      url: pendingUrl,
      title: 'Waiting',
      metaStatus: 'pending',
    });

    await app.loadLibrary(buildBackupText({ videos }));
    await expect(async () => {
      await getGrid(app).evaluate((grid, offset) => (grid.scrollTop = offset), SCROLL_OFFSET);
      expect(await getScrollOffset(app)).toBe(SCROLL_OFFSET);
    }).toPass({ intervals: [100] });
  });

  test('mounts fewer than 60 cards', async ({ app }) => {
    await expect(app.getCard('Video 1408')).toBeInViewport();
    expect(await app.cards.count()).toBeLessThan(60);
  });

  test('keeps the position after a visit to a video', async ({ app }) => {
    await app.getCard('Video 1408').click();
    await app.pressButton('Back');
    await expect(app.getCard('Video 1408')).toBeInViewport();
    expect(await getScrollOffset(app)).toBe(SCROLL_OFFSET);
  });

  test('keeps the position when a title arrives', async ({ app }) => {
    await sendControlRequest('links/release', { url: pendingUrl });
    await app.panel.getByRole('button', { name: 'Leave and reopen' }).click();
    await expect(app.getCard('Late title')).toBeInViewport();
    expect(await getScrollOffset(app)).toBe(SCROLL_OFFSET);
  });

  test('scrolls to a newly saved video', async ({ app }) => {
    await app.saveVideo('Just saved');
    await expect(app.getCard('Just saved')).toBeInViewport();
  });
});
