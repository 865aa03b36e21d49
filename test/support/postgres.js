import { randomBytes } from 'node:crypto';

import { runMigrations } from '@tuckreel/backend/database/migrate.js';
import { createPool } from '@tuckreel/backend/database/pool.js';
import { getDatabaseUrl, replaceDatabaseName } from '@tuckreel/dev/launcher/databaseUrl.js';
import pg from 'pg';

/** Runs one statement in the `postgres` maintenance database. */
export async function runAdminQuery(statement) {
  const client = new pg.Client(replaceDatabaseName(getDatabaseUrl(), 'postgres'));
  await client.connect();
  try {
    return await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Returns the URL of a uniquely named database that does not exist yet. */
export function reserveTestDatabase() {
  const databaseName = `tuckreel_test_${randomBytes(8).toString('hex')}`;
  return {
    databaseName,
    databaseUrl: replaceDatabaseName(getDatabaseUrl(), databaseName),
    drop: () => runAdminQuery(`DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`),
  };
}

/**
 * Creates a migrated database on the server that `npm run dev` uses.
 *
 * @returns {Promise<{ databaseUrl: string, pool: object, drop: () => Promise<void> }>}
 */
export async function createTestDatabase() {
  const { databaseName, databaseUrl, drop } = reserveTestDatabase();
  await runAdminQuery(`CREATE DATABASE ${databaseName}`);
  await runMigrations({ databaseUrl });
  const pool = createPool({ databaseUrl });
  return {
    databaseUrl,
    pool,
    async drop() {
      await pool.end();
      await drop();
    },
  };
}
