import { millisecondsInDay } from 'date-fns/constants';

import { flushPromises } from '../../../test/support/app/fakeClock.js';
import { holdCalls } from '../../../test/support/app/fakeDevice.js';
import { TestApp } from '../../../test/support/app/TestApp.js';

async function startSignedInApp(options) {
  const signedInApp = await TestApp.start({ isPremium: true, ...options });
  await signedInApp.addVideo();
  await signedInApp.services.drive.signIn();
  await signedInApp.services.backup.setAutoBackup(true);
  return signedInApp;
}

let app;
beforeEach(async () => {
  app = await startSignedInApp();
});

const backUpNow = () => app.services.backup.backUpNow();
const getUploads = () => app.getApiCalls('uploadBackup');

async function reopenAfter(durationMs) {
  await app.clock.advanceTime(durationMs);
  await app.reopen();
}

describe('Back up now', () => {
  test('records the backup time', async () => {
    await backUpNow();
    expect((await app.getSettings()).lastBackupAt).toBe(app.clock.getTime());
  });

  test('refuses an empty library', async () => {
    await app.services.library.deleteVideos(await app.services.library.getMatchingVideoIds({}));
    await expect(backUpNow()).rejects.toMatchObject({ code: 'library_empty' });
  });

  test.each(['drive_full', 'drive_access_revoked'])('turns auto-backup off on %s', async (code) => {
    app.api.setRefusal(code);
    await expect(backUpNow()).rejects.toMatchObject({ code });
    expect(await app.getSettings()).toMatchObject({ autoBackup: false, backupErrorCode: code });
  });

  test('retries an unavailable drive with the same file and leaves auto-backup on', async () => {
    app.api.setRefusal('drive_unavailable');
    await expect(backUpNow()).rejects.toMatchObject({ code: 'drive_unavailable' });
    expect(getUploads()).toEqual(Array(3).fill(getUploads()[0]));
    expect(await app.getSettings()).toMatchObject({ autoBackup: true, backupErrorCode: null });
  });

  test("renews the session's expired receipt", async () => {
    app.api.expireReceipt(app.device.billing.receipt);
    app.device.billing.receipt = { store: 'app_store', token: 'renewed' };
    await backUpNow();
    expect(await app.services.drive.listBackups()).toHaveLength(1);
  });
});

describe('auto-backup', () => {
  test('runs when the app opens', async () => {
    await app.restart();
    expect(getUploads()).toHaveLength(1);
  });

  test('does not run while switched off', async () => {
    await app.services.backup.setAutoBackup(false);
    await app.restart();
    expect(getUploads()).toEqual([]);
  });

  test('does not run offline', async () => {
    await app.setOnline(false);
    await app.restart();
    expect(getUploads()).toEqual([]);
  });

  test.each([
    [millisecondsInDay - 1, 1],
    [millisecondsInDay, 2],
  ])('%d ms after a backup and a change, has made %d uploads', async (elapsedMs, expectedCount) => {
    await backUpNow();
    await app.addVideo();
    await reopenAfter(elapsedMs);
    expect(getUploads()).toHaveLength(expectedCount);
  });

  test('does not run when nothing has changed', async () => {
    await backUpNow();
    await reopenAfter(2 * millisecondsInDay);
    expect(getUploads()).toHaveLength(1);
  });

  test('counts an edit made during the previous upload as a change', async () => {
    const releaseUploads = holdCalls(app.api, 'uploadBackup');
    backUpNow();
    await flushPromises();
    await app.addVideo();
    await releaseUploads();
    await reopenAfter(millisecondsInDay);
    expect(getUploads()).toHaveLength(2);
  });

  test('is aborted by an erase', async () => {
    app.api.setDelay(millisecondsInDay);
    await app.services.drive.dismissRestoreOffer();
    await app.restart();
    app.api.setDelay(0);
    await app.services.erase.eraseAllData();
    expect(getUploads()).toHaveLength(1);
    expect(await app.findVideos()).toEqual([]);
  });

  test.each(['backup_too_large', 'sign_in_required'])('reports %s and stays on', async (code) => {
    await app.services.drive.dismissRestoreOffer();
    app.api.setRefusal(code);
    await app.restart();
    expect(await app.getSettings()).toMatchObject({ autoBackup: true, backupErrorCode: code });
  });

  test('pauses with its toggle kept after a lapse', async () => {
    app.device.billing.isPremium = false;
    await app.restart();
    expect(getUploads()).toEqual([]);
    expect((await app.getSettings()).autoBackup).toBe(true);
  });

  test('waits on a new install until the restore offer is answered', async () => {
    await backUpNow();
    const newInstall = await startSignedInApp({ api: app.api });
    await newInstall.restart();
    expect(getUploads()).toHaveLength(1);
    await newInstall.services.drive.dismissRestoreOffer();
    await newInstall.restart();
    expect(getUploads()).toHaveLength(2);
  });
});
