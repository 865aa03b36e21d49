import { flushPromises } from '../../../test/support/app/fakeClock.js';
import { holdCalls } from '../../../test/support/app/fakeDevice.js';
import { TestApp } from '../../../test/support/app/TestApp.js';

let app;
let videoId;
beforeEach(async () => {
  app = await TestApp.start({ isPremium: true });
  videoId = await app.addVideo({ title: 'Private title' });
  await app.addTag('Cooking', [videoId]);
  await app.services.drive.signIn();
  await app.services.backup.backUpNow();
});

async function eraseAllData() {
  await app.services.erase.eraseAllData();
  await flushPromises();
}

function getNonEmptyTables() {
  const tables = app.sqlite.prepare(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
  );
  return tables
    .pluck()
    .all()
    .filter((name) => app.getRows(name).length > 0);
}

test('empties every library and queue table, despite work in flight', async () => {
  const releaseLookups = holdCalls(app.api, 'fetchMetadata');
  const releaseSuggestions = holdCalls(app.api, 'suggestTags');
  app.services.suggestions.requestSuggestions(videoId);
  await app.addVideo();
  await eraseAllData();
  await releaseLookups();
  await releaseSuggestions();
  expect(getNonEmptyTables()).toEqual(['settings', 'libraryRevision']);
});

test('leaves no title in the bytes of the database', async () => {
  await eraseAllData();
  expect(app.sqlite.serialize().includes('Private title')).toBe(false);
});

test('resets the settings and keeps the subscription', async () => {
  app.device.billing.isReachable = false;
  await eraseAllData();
  expect(await app.getSettings()).toMatchObject({
    installId: null,
    lastBackupAt: null,
    isDriveConnected: false,
    isPremium: true,
  });
});

test('deletes the session token', async () => {
  await eraseAllData();
  expect(app.device.secureStore.items.size).toBe(0);
});

test('deletes every stored thumbnail', async () => {
  await app.device.thumbnailStore.saveFile('https://cdn.example/1.jpg');
  await eraseAllData();
  expect(app.device.thumbnailStore.urlsByPath.size).toBe(0);
});

test('leaves the backups in the drive', async () => {
  await eraseAllData();
  await app.services.drive.signIn();
  expect(await app.services.drive.listBackups()).toHaveLength(1);
});

test('refuses to start during a backup', async () => {
  holdCalls(app.api, 'uploadBackup');
  app.services.backup.backUpNow();
  await expect(eraseAllData()).rejects.toMatchObject({ code: 'backup_in_progress' });
});
