import { StorageError, throwStorageError } from './StorageError.js';

/**
 * @typedef {object} Connection
 * @property {(sql: string) => Promise<void>} execute Runs one or more statements.
 * @property {(sql: string, parameters?: unknown[]) => Promise<{ changes: number }>} run
 * @property {(sql: string, parameters?: unknown[]) => Promise<object[]>} getRows
 * @property {(sql: string, parameters?: unknown[]) => Promise<object | null>} getRow
 */

const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -65536;
`;

/** @returns {Connection} */
function wrapDriver(driver) {
  const getRows = (sql, parameters = []) =>
    driver.getAllAsync(sql, parameters).catch(throwStorageError);
  return {
    execute: (sql) => driver.execAsync(sql).catch(throwStorageError),
    run: (sql, parameters = []) => driver.runAsync(sql, parameters).catch(throwStorageError),
    getRows,
    getRow: async (sql, parameters) => (await getRows(sql, parameters))[0] ?? null,
  };
}

export async function runTransaction(connection, task) {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await task();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL the transaction is already rolled back, and this error would hide that one.
    await connection.execute('ROLLBACK').catch(() => {});
    throw error;
  }
}

async function applyMigrations(connection, migrations) {
  const { user_version: version } = await connection.getRow('PRAGMA user_version');
  if (version === migrations.length) return;
  if (version > migrations.length) {
    const message = `Database schema version ${version} exceeds supported version ${migrations.length}`;
    throw new StorageError('storage_too_new', message);
  }
  await runTransaction(connection, async () => {
    for (const sql of migrations.slice(version)) await connection.execute(sql);
    await connection.execute(`PRAGMA user_version = ${migrations.length}`);
  });
}

/**
 * Opens and migrates the database.
 *
 * @param {() => Promise<import('expo-sqlite').SQLiteDatabase>} openDriver
 * @param {string[]} migrations
 * @returns {Promise<Connection>}
 */
export async function openConnection(openDriver, migrations) {
  const driver = await openDriver().catch(throwStorageError);
  const connection = wrapDriver(driver);
  try {
    await connection.execute(CONNECTION_PRAGMAS);
    await applyMigrations(connection, migrations);
  } catch (error) {
    await driver.closeAsync();
    throw error;
  }
  return connection;
}
