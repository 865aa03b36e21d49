import { buildBackupText, buildBackupVideo } from '../support/backupFiles.js';
import { API_URL, sendControlRequest } from '../support/browser/devStack.js';
import { expect, test } from '../support/browser/fixtures.js';

const TWO_VIDEO_BACKUP = buildBackupText({
  videos: [buildBackupVideo('a'), buildBackupVideo('b')],
});

test.beforeEach(async ({ app }) => {
  await app.saveVideo('Pasta');
  await app.upgradeToPremium();
});

test('a full drive shows a banner in the Library, also after a relaunch', async ({ app }) => {
  await app.signInToDrive();
  await sendControlRequest('drive', { email: app.driveEmail, action: 'fill' });
  await app.pressButton('Back up now');
  await expect(app.alert).toBeVisible();
  await app.launch();
  await expect(app.alert).toContainText('Your cloud drive is full');
});

test('an unticked permission gets a clear message', async ({ app }) => {
  const popup = await app.openConsentPage();
  await popup.getByRole('checkbox').uncheck();
  await popup.getByRole('button', { name: 'Allow' }).click({ noWaitAfter: true });
  await expect(app.toast).toContainText('needs permission to keep backups');
});

test('a canceled sign-in says so', async ({ app }) => {
  const popup = await app.openConsentPage();
  await popup.getByRole('button', { name: 'Cancel' }).click({ noWaitAfter: true });
  await expect(app.toast).toHaveText('Sign-in cancelled');
});

test('Disconnect brings back the sign-in row', async ({ app }) => {
  await app.signInToDrive();
  await app.pressButton(/^Disconnect/);
  await expect(app.getButton(/^Sign in to cloud drive/)).toBeVisible();
});

test.describe('with a backup in the drive', () => {
  test.beforeEach(async ({ app }) => {
    await app.signInToDrive();
    await app.backUpNow();
  });

  test('after a lapse, the backup can still be listed', async ({ app }) => {
    await app.setEntitlement('Lapsed');
    await app.getText('Upgrade to Premium').waitFor();
    await app.pressButton('Restore');
    await expect(app.getButton(/1 video$/)).toBeVisible();
  });

  test('"Back up now" on a new install offers the restore and uploads nothing', async ({ app }) => {
    await app.reinstall();
    await app.saveVideo('Risotto');
    await app.upgradeToPremium();
    await app.signInToDrive('Back up now');
    await app.pressButton('Not now');
    await expect(app.dialog).toBeHidden();
    await expect(app.getText('No backup yet')).toBeVisible();
  });

  test('a stalled download can be canceled', async ({ app, page }) => {
    await page.route(`${API_URL}/backups/*`, () => {});
    await app.pressButton('Restore');
    await app.pressButton(/1 video$/);
    await app.pressButton(/^Merge/);
    await app.pressButton('Cancel');
    await expect(app.getText('Your library is unchanged')).toBeVisible();
  });
});

test.describe('restoring from a file', () => {
  test.beforeEach(({ app }) => app.pressButton('Restore'));

  test('Merge ends on a summary', async ({ app }) => {
    await app.chooseBackupFile(TWO_VIDEO_BACKUP);
    await app.pressButton(/^Merge/);
    await expect(
      app.getText(/2 videos and 0 tags restored\.\sYour library now has 3 videos/),
    ).toBeVisible();
  });

  test('the Replace confirmation names both counts', async ({ app }) => {
    await app.chooseBackupFile(TWO_VIDEO_BACKUP);
    await app.pressButton(/^Replace library/);
    await expect(app.dialog).toContainText(
      'The 1 video on this device will be replaced by the 2 videos',
    );
  });

  for (const [text, message] of [
    [buildBackupText({ schemaVersion: 2 }), 'Backup from a newer version'],
    [TWO_VIDEO_BACKUP.slice(0, -30), 'This backup is damaged'],
  ]) {
    test(`shows "${message}"`, async ({ app }) => {
      await app.chooseBackupFile(text);
      await expect(app.alert).toHaveText(message);
    });
  }
});
