import { fileURLToPath } from 'node:url';

import { runner } from 'node-pg-migrate';
import pg from 'pg';

import { CONNECTION_TIMEOUT_MS } from './pool.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('migrations', import.meta.url));

/**
 * Applies the pending migrations in one transaction. An advisory lock serializes server processes
 * that start concurrently.
 *
 * @returns {Promise<string[]>} The names of the migrations that this call applied.
 */
export async function runMigrations({ databaseUrl, directory = MIGRATIONS_DIRECTORY }) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    const migrations = await runner({
      dbClient: client,
      dir: directory,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => {},
    });
    return migrations.map((migration) => migration.name);
  } finally {
    await client.end();
  }
}
