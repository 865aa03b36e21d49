import { API_URL, sendControlRequest } from '../support/browser/devStack.js';
import {
  expect,
  expectCanvasColor,
  expectLoadedPicture,
  test,
} from '../support/browser/fixtures.js';
import { getSample } from '../support/browser/links.js';

test('1. Share a link', async ({ app }) => {
  const sample = getSample('tiktok');
  await app.launch(sample.shareText);
  await expect(app.toast).toHaveText('Saved');
  await expect(app.cards).toHaveText([new RegExp(sample.title)]);
  await expectLoadedPicture(app.cards);
});

test('2. Duplicate link', async ({ app }) => {
  const url = await app.saveVideo('Pasta');
  await app.shareText(`${url}&utm_source=chat`);
  await expect(app.toast).toHaveText('Already in library');
  await expect(app.getControl('heading', 'Pasta')).toBeVisible();
  await app.pressButton('Done');
  await expect(app.cards).toHaveCount(1);
});

test('3. Save offline', async ({ app }) => {
  const sample = getSample('youtube');
  await app.panel.getByLabel('Airplane mode').check();
  await app.addLink(sample.url);
  await expect(app.cards.getByTestId('thumbnail-placeholder')).toBeVisible();
  await expect(app.cards).toContainText('youtu.be/');

  await app.panel.getByLabel('Airplane mode').uncheck();
  await app.launch();
  await expect(app.cards).toContainText(sample.title);
});

test('4. Create a tag', async ({ app }) => {
  await app.openTab('Tags');
  await app.createTag('Cooking', 'Red');
  await app.saveVideo('Pasta', { tagNames: ['Cooking'] });
  await app.saveVideo('Risotto', { tagNames: ['Cooking'] });
  await app.openTab('Tags');
  const colorDot = app.getButton('Cooking 2 videos').locator('div').first();
  await expect(colorDot).toHaveCSS('background-color', 'rgb(239, 68, 68)');
});

test('5. Duplicate tag name', async ({ app }) => {
  await app.openTab('Tags');
  await app.createTag('Cooking');
  await app.createTag('cooking');
  await expect(app.alert).toHaveText('A tag named “Cooking” already exists');
});

test('6. Search and filter', async ({ app }) => {
  await app.saveVideo('Quick pasta', { kind: 'tiktok' });
  await app.saveVideo('Quick salad', { kind: 'tiktok' });
  await app.saveVideo('Slow bread');
  await app.getField('Search 3 videos').fill('PASTA');
  await app.getControl('radio', 'TikTok').click();
  await expect(app.cards).toHaveText([/Quick pasta/]);
});

test('7. AI suggestions locked', async ({ app }) => {
  await app.saveVideo('Pasta');
  await app.cards.click();
  await app.pressButton('AI suggestions, locked');
  await expect(app.getButton('Subscribe')).toBeVisible();
});

test('8. Accept an AI suggestion', async ({ app, page }) => {
  await app.setEntitlement('Premium');
  await app.saveVideo('Weeknight pasta recipe');
  await app.cards.click();
  await app.pressButton('Accept Cooking');
  await expect(app.getButton('Remove Cooking')).toBeVisible();

  // The source and the habit are on no screen, so they are read from a backup.
  await app.pressButton('Back');
  await app.openTab('Settings');
  await app.signInToDrive();
  const uploadPromise = page.waitForRequest(
    (request) => request.method() === 'POST' && request.url() === `${API_URL}/backups`,
  );
  await app.backUpNow();
  expect((await uploadPromise).postDataJSON()).toMatchObject({
    videoTags: [{ source: 'ai_accepted' }],
    habits: [{ acceptCount: 1 }],
  });
});

test('9. Premium theme locked', async ({ app }) => {
  await app.openTab('Settings');
  await app.getControl('radio', 'Neon Cyber, locked').click();
  await expect(app.getButton('Subscribe')).toBeVisible();
  await expectCanvasColor(app, 'rgb(255, 255, 255)');
});

test('10. Back up and restore', async ({ app }) => {
  for (const number of [1, 2, 3, 4, 5])
    await app.saveVideo(`Video ${number}`, { tagNames: [`Tag ${number}`] });
  await app.upgradeToPremium();
  await app.signInToDrive();
  await app.backUpNow();

  await app.reinstall();
  await app.upgradeToPremium();
  await app.signInToDrive();
  await app.dialog.getByRole('button', { name: 'Restore' }).click();
  await app.pressButton(/^Today.* 5 videos$/);
  await app.confirmReplace();
  await app.pressButton('Done');
  await expect
    .poll(() => app.getCardTexts())
    .toEqual([5, 4, 3, 2, 1].map((number) => `YouTubeVideo ${number}Tag ${number}Today`));
});

test('11. Backup refused', async ({ app }) => {
  await app.saveVideo('Pasta');
  await app.upgradeToPremium();
  await app.signInToDrive();
  const autoBackupSwitch = app.getControl('switch', 'Auto-backup');
  await autoBackupSwitch.click();
  await expect(autoBackupSwitch).toBeChecked();

  await sendControlRequest('drive', { email: app.driveEmail, action: 'revoke' });
  await app.pressButton('Back up now');
  await expect(app.alert).toContainText('no longer has access to your cloud drive');
  await expect(autoBackupSwitch).not.toBeChecked();
});

test('12. Delete a video', async ({ app }) => {
  await app.saveVideo('Pasta');
  await app.cards.click();
  await app.pressButton('Delete');
  await app.dialog.getByRole('button', { name: 'Delete' }).click();
  await expect(app.getText('No videos yet — share a link from any app or tap Add.')).toBeVisible();
});
