import { SAMPLES } from '../../dev/samples/index.js';
import { API_URL, APP_URL, sendControlRequest } from '../support/browser/devStack.js';
import { expect, expectLoadedPicture, test } from '../support/browser/fixtures.js';
import { generateUrl, getSample, publishVideo } from '../support/browser/links.js';

test('fills in the title, author and picture of every sample', async ({ app }) => {
  for (const sample of SAMPLES.filter(({ title, redirectUrl }) => title && !redirectUrl)) {
    await app.shareText(sample.shareText);
    await expect(app.dialog.getByText(sample.title, { exact: true })).toBeVisible();
    await expect(app.dialog.getByText(sample.authorName, { exact: true })).toBeVisible();
    await expectLoadedPicture(app.dialog);
  }
});

test('shows host and path on a placeholder for a sign-in page', async ({ app }) => {
  await app.shareText(getSample('sign-in').shareText);
  await expect(app.dialog).toContainText("Couldn't get the details");
  await expect(
    app.getCard('instagram.com/reel/').getByTestId('thumbnail-placeholder'),
  ).toBeVisible();
});

test('keeps the library and does not repeat a cold-start share after a reload', async ({
  app,
  page,
}) => {
  await app.launch(generateUrl());
  await expect(app.toast).toHaveText('Saved');
  await page.reload();
  await expect(app.cards).toHaveCount(1);
  await expect(app.toast).toBeHidden();
});

test('reads the page on the device when the server never answers', async ({ app, page }) => {
  await page.route(`${API_URL}/metadata`, () => {});
  await app.shareText(getSample('instagram').shareText);
  await expect(app.toast).toHaveText('Saved');
  await expect(app.cards).toContainText(getSample('instagram').title);
});

test('keeps a picture after its link expires', async ({ app, page }) => {
  const url = await app.saveVideo('Pasta', { kind: 'tiktok' });
  await expect(app.cards.locator('img').last()).toHaveAttribute('src', /^data:/);
  await sendControlRequest('links/expire-thumbnail', { url });
  await page.reload();
  await expectLoadedPicture(app.cards);
});

test('follows a short link that turns out to be a saved video', async ({ app }) => {
  const redirectUrl = await app.saveVideo('Pasta', { kind: 'tiktok', tagNames: ['Cooking'] });
  await app.shareText(await publishVideo({ kind: 'short', redirectUrl }));
  await expect(app.toast).toHaveText('Already in library');
  await expect(app.dialog.getByRole('checkbox', { name: 'Cooking' })).toBeChecked();
  await expect(app.cards).toHaveCount(1);
});

test('clears a search that would hide the new video', async ({ app }) => {
  await app.saveVideo('Pasta');
  await app.getField(/^Search/).fill('pasta');
  await app.saveVideo('Guitar');
  await expect(app.getCard('Guitar')).toBeVisible();
});

test('saves a burst of 50 shares', async ({ app, page }) => {
  const urls = Array.from({ length: 50 }, () => generateUrl());
  await page.evaluate((texts) => {
    const channel = new BroadcastChannel('tuckreel-shares');
    for (const text of texts) channel.postMessage(text);
  }, urls);
  await expect(app.dialog).toContainText('and 49 more videos');
  await app.pressButton('Done');
  await expect(app.getField('Search 50 videos')).toBeVisible();
});

test("passes a second tab's share to the first", async ({ app, context }) => {
  const secondTab = await context.newPage();
  await secondTab.goto(`${APP_URL}/?share=${encodeURIComponent(generateUrl())}`);
  await expect(secondTab.getByText('Your share was passed to that tab.')).toBeVisible();
  await expect(app.cards).toHaveCount(1);
});

test('pastes a link into Add Link', async ({ app, page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate((text) => navigator.clipboard.writeText(text), getSample('twitch').shareText);
  await app.pressButton('Add');
  await app.pressButton('Paste');
  await expect(app.getField('Video URL')).toHaveValue(getSample('twitch').shareText);
});

const INVALID_TEXTS = [
  ['Just some words', 'No link found'],
  ['ftp://files.example/clip.mp4', 'Only http and https links can be saved, not ftp links.'],
  [
    `https://videos.example/${'x'.repeat(2048)}`,
    'This link is too long. The limit is 2,048 characters.',
  ],
];
for (const [text, message] of INVALID_TEXTS) {
  test(`a share shows "${message}"`, async ({ app }) => {
    await app.shareText(text);
    await expect(app.getText(message)).toBeVisible();
  });

  test(`Add Link shows "${message}"`, async ({ app }) => {
    await app.addLink(text);
    await expect(app.alert).toHaveText(message);
  });
}

test.describe('on a full disk', () => {
  test.beforeEach(({ app }) => app.panel.getByLabel('Disk full').check());

  test('the receiver keeps the link and saves it on a retry', async ({ app }) => {
    const url = generateUrl();
    await app.shareText(url);
    await expect(app.dialog).toContainText(`out of storage. Free some space and try again.${url}`);
    await expect(app.toast).toBeHidden();
    await app.panel.getByLabel('Disk full').uncheck();
    await app.pressButton('Try again');
    await expect(app.toast).toHaveText('Saved');
  });

  test('Add Link keeps the link in its field', async ({ app }) => {
    const url = generateUrl();
    await app.addLink(url);
    await expect(app.alert).toContainText('out of storage');
    await expect(app.getField('Video URL')).toHaveValue(url);
  });
});
