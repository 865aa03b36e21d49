import { runMigrations } from '@tuckreel/backend/database/migrate.js';
import { CONNECTION_TIMEOUT_MS } from '@tuckreel/backend/database/pool.js';
import pg from 'pg';

import { replaceDatabaseName } from './databaseUrl.js';
import { LaunchError } from './LaunchError.js';

const SQLSTATE = {
  invalidAuthorization: '28000',
  invalidPassword: '28P01',
  unknownDatabase: '3D000',
  insufficientPrivilege: '42501',
  duplicateDatabase: '42P04',
  uniqueViolation: '23505',
};

const URL_EXAMPLE = 'DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/tuckreel_dev';

const describeAdminFix = (statement) =>
  `Run this in psql as a PostgreSQL superuser (on Debian: sudo -u postgres psql):\n` +
  `         ${statement}\n       Or use another login: ${URL_EXAMPLE}`;

/** Converts a driver error into its cause and fix. Unlike the message, `routine` is not localized. */
function explainDatabaseError(error, databaseUrl) {
  const { host, port, user, database } = new pg.Client(databaseUrl);
  const role = pg.escapeIdentifier(user);
  const detail = error.message || error.code;

  // The driver raises the SASL error itself when the server asks for a password and none is set.
  if (error.code === SQLSTATE.invalidPassword || detail.startsWith('SASL')) {
    return new LaunchError({
      cause: `PostgreSQL refused the login of ${role}: the password is wrong or missing.`,
      fix: `Put the password in the address: ${URL_EXAMPLE}`,
    });
  }
  if (error.code === SQLSTATE.invalidAuthorization) {
    return new LaunchError({
      cause: `PostgreSQL refused the login of ${role}: ${detail}.`,
      fix:
        error.routine === 'InitializeSessionUserId'
          ? describeAdminFix(`CREATE ROLE ${role} LOGIN CREATEDB;`)
          : `Allow this login in PostgreSQL's pg_hba.conf, or use another: ${URL_EXAMPLE}`,
    });
  }
  if (error.code === SQLSTATE.insufficientPrivilege) {
    return new LaunchError({
      cause: `The PostgreSQL role ${role} lacks a privilege: ${detail}.`,
      fix: describeAdminFix(
        error.routine === 'createdb'
          ? `ALTER ROLE ${role} CREATEDB;`
          : `ALTER DATABASE ${pg.escapeIdentifier(database)} OWNER TO ${role};`,
      ),
    });
  }
  if (error instanceof pg.DatabaseError) {
    return new LaunchError({
      cause: `PostgreSQL reported an error: ${detail}.`,
      fix: `Check PostgreSQL's log, or use another database: ${URL_EXAMPLE}`,
    });
  }
  return new LaunchError({
    cause: `PostgreSQL is not running at ${host}:${port} (${detail}).`,
    fix:
      'Start it (Debian: sudo service postgresql start; Homebrew: brew services start postgresql;\n' +
      `       Postgres.app: open it), or use another server: ${URL_EXAMPLE}`,
  });
}

async function runQuery(connectionString, statement) {
  const client = new pg.Client({
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

async function createDatabase(databaseUrl) {
  const statement = `CREATE DATABASE ${pg.escapeIdentifier(new pg.Client(databaseUrl).database)}`;
  await runQuery(replaceDatabaseName(databaseUrl, 'postgres'), statement).catch((error) => {
    // Another launcher may have created it in the meantime.
    if (![SQLSTATE.duplicateDatabase, SQLSTATE.uniqueViolation].includes(error.code)) throw error;
  });
}

async function ensureWritableDatabase(databaseUrl) {
  try {
    // The migration runner drops the SQLSTATE of this failure, so the privilege is checked first.
    await runQuery(databaseUrl, 'BEGIN; CREATE TABLE privilege_check (); ROLLBACK');
  } catch (error) {
    if (error.code !== SQLSTATE.unknownDatabase) throw error;
    await createDatabase(databaseUrl);
  }
}

/** Creates the database if it does not exist, and migrates it. */
export async function prepareDatabase(databaseUrl) {
  if (!/^postgres(ql)?:\/\//.test(databaseUrl) || !URL.canParse(databaseUrl)) {
    throw new LaunchError({
      cause: 'DATABASE_URL is not a PostgreSQL URL.',
      fix: `Unset it, or use this form, with the password percent-encoded: ${URL_EXAMPLE}`,
    });
  }
  await ensureWritableDatabase(databaseUrl).catch((error) => {
    throw explainDatabaseError(error, databaseUrl);
  });
  await runMigrations({ databaseUrl }).catch((error) => {
    throw new LaunchError({
      cause: `A migration failed: ${error.message}.`,
      fix: `Correct the migration, or name a new database: ${URL_EXAMPLE}`,
    });
  });
}
