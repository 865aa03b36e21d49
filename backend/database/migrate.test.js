import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { reserveTestDatabase, runAdminQuery } from '../../test/support/postgres.js';
import { runMigrations } from './migrate.js';

let database;
let directory;

beforeEach(async () => {
  database = reserveTestDatabase();
  await runAdminQuery(`CREATE DATABASE ${database.databaseName}`);
  directory = await mkdtemp(path.join(tmpdir(), 'tuckreel-migrations-'));
  await writeFile(path.join(directory, '1_first.sql'), 'CREATE TABLE first (id integer);');
});

afterEach(async () => {
  await database.drop();
  await rm(directory, { recursive: true });
});

test('applies a migration once when several processes start together', async () => {
  const results = await Promise.all(
    Array.from({ length: 4 }, () => runMigrations({ ...database, directory })),
  );

  expect(results.flat()).toEqual(['1_first']);
});

test('rolls back every pending migration when one fails', async () => {
  const secondPath = path.join(directory, '2_second.sql');
  await writeFile(secondPath, 'SELECT * FROM missing_table;');
  await expect(runMigrations({ ...database, directory })).rejects.toThrow('missing_table');

  await writeFile(secondPath, 'SELECT 1;');

  expect(await runMigrations({ ...database, directory })).toEqual(['1_first', '2_second']);
});
