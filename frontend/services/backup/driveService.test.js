import Sqlite from 'better-sqlite3';

import { holdCalls } from '../../../test/support/app/fakeDevice.js';
import { TestApp } from '../../../test/support/app/TestApp.js';

let app;
let drive;
beforeEach(async () => {
  app = await TestApp.start({ isPremium: true });
  drive = app.services.drive;
});

function signInWithConsent(consent) {
  app.device.authBrowser.openSession = async (url) => app.api.submitConsent(url, consent);
  return drive.signIn();
}

test('keeps the session token out of the database', async () => {
  await drive.signIn();
  const [sessionToken] = app.device.secureStore.items.values();
  expect(app.sqlite.serialize().includes(sessionToken)).toBe(false);
});

test('resolves with false when the user cancels', async () => {
  expect(await signInWithConsent({ error: 'canceled' })).toBe(false);
});

test('reports an unticked permission', async () => {
  await expect(signInWithConsent({ error: 'permission_missing' })).rejects.toMatchObject({
    code: 'drive_permission_missing',
  });
});

test('turns auto-backup off for another account', async () => {
  await drive.signIn();
  await app.services.backup.setAutoBackup(true);
  await signInWithConsent({ email: 'other@example.test' });
  expect((await app.getSettings()).autoBackup).toBe(false);
});

test('offers no restore for an empty drive', async () => {
  await drive.signIn();
  expect(await drive.checkRestoreOffer()).toBe(false);
});

test('ends the server session on disconnect', async () => {
  await drive.signIn();
  const [sessionToken] = app.device.secureStore.items.values();
  await drive.disconnect();
  await expect(app.api.listBackups({ sessionToken })).rejects.toMatchObject({ status: 401 });
});

test('signs out when the server rejects the session', async () => {
  await drive.signIn();
  app.api.setRefusal('sign_in_required');
  await expect(drive.listBackups()).rejects.toMatchObject({ status: 401 });
  expect((await app.getSettings()).isDriveConnected).toBe(false);
});

test('discards a token that a new database finds in the keychain', async () => {
  await drive.signIn();
  app.sqlite = new Sqlite(':memory:');
  await app.restart();
  expect(app.device.secureStore.items.size).toBe(0);
});

test('keeps a new session when a request of the previous one is rejected late', async () => {
  await drive.signIn();
  const releaseRequests = holdCalls(app.api, 'listBackups');
  const lateResult = Promise.allSettled([drive.listBackups()]);
  await drive.disconnect();
  await drive.signIn();
  await releaseRequests();
  expect(await lateResult).toMatchObject([{ reason: { status: 401 } }]);
  expect((await app.getSettings()).isDriveConnected).toBe(true);
});
