import Sqlite from 'better-sqlite3';

import { createSqliteDriver } from '../../../test/support/app/sqliteDriver.js';
import { createDatabase } from './database.js';
import { MIGRATIONS } from './migrations/index.js';
import { getRevision } from './repositories/revision.js';
import { updateSettings } from './repositories/settings.js';
import { getAllTags, insertTags } from './repositories/tags.js';
import { insertVideoTags } from './repositories/videoTags.js';

let sqlite;
let database;

const openDatabase = (migrations) =>
  createDatabase(async () => createSqliteDriver(sqlite), migrations);

function insertTag(transaction, name) {
  return insertTags(transaction, [
    { id: name, name, color: '#EF4444', createdAt: 0, lastUsedAt: 0 },
  ]);
}

async function insertTagAndFail(transaction) {
  await insertTag(transaction, 'Rolled back');
  throw new Error('Task failed');
}

beforeEach(() => {
  sqlite = new Sqlite(':memory:');
  sqlite.pragma('foreign_keys = OFF');
  database = openDatabase();
});

test('keeps a write that was issued during a transaction that rolls back', async () => {
  await Promise.allSettled([
    database.write(insertTagAndFail),
    database.write((transaction) => insertTag(transaction, 'Kept')),
  ]);
  expect(await database.read(getAllTags)).toMatchObject([{ name: 'Kept' }]);
});

test('publishes no change from a transaction that rolls back', async () => {
  const commits = [];
  database.onCommit((changes) => commits.push(changes));
  await expect(database.write(insertTagAndFail)).rejects.toThrow('Task failed');
  expect(commits).toEqual([]);
});

test('enforces foreign keys', async () => {
  const row = { videoId: 'missing', tagId: 'missing', source: 'user' };
  await expect(
    database.write((transaction) => insertVideoTags(transaction, [row])),
  ).rejects.toThrow('FOREIGN KEY');
});

test('increments the revision for a library write', async () => {
  await database.write((transaction) => insertTag(transaction, 'Tag'));
  expect(await database.read(getRevision)).toBe(1);
});

test('leaves the revision unchanged for a settings write', async () => {
  await database.write((transaction) => updateSettings(transaction, { autoBackup: true }));
  expect(await database.read(getRevision)).toBe(0);
});

describe('with existing data', () => {
  beforeEach(() => database.write((transaction) => insertTag(transaction, 'Existing')));

  test('applies only the new migration', async () => {
    const upgraded = openDatabase([...MIGRATIONS, "UPDATE tags SET name = name || '!'"]);
    expect(await upgraded.read(getAllTags)).toMatchObject([{ name: 'Existing!' }]);
  });

  test('leaves the data whole when a migration fails', async () => {
    const upgraded = openDatabase([...MIGRATIONS, 'DELETE FROM tags', 'NOT SQL']);
    await expect(upgraded.read(getAllTags)).rejects.toMatchObject({ code: 'storage_failed' });
    expect(await openDatabase().read(getAllTags)).toMatchObject([{ name: 'Existing' }]);
  });

  test('refuses a database from a newer release', async () => {
    sqlite.pragma(`user_version = ${MIGRATIONS.length + 1}`);
    await expect(openDatabase().read(getAllTags)).rejects.toMatchObject({
      code: 'storage_too_new',
    });
  });

  test('leaves the data whole when the disk is full', async () => {
    sqlite.pragma('max_page_count = 1');
    const write = database.write((transaction) => insertTag(transaction, 'x'.repeat(100_000)));
    await expect(write).rejects.toMatchObject({ code: 'storage_full' });
    expect(await database.read(getAllTags)).toMatchObject([{ name: 'Existing' }]);
  });
});
