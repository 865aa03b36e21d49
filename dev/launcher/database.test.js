import { once } from 'node:events';
import { createServer } from 'node:net';

import { runMigrations } from '@tuckreel/backend/database/migrate.js';
import pg from 'pg';

import { reserveTestDatabase } from '../../test/support/postgres.js';
import { prepareDatabase } from './database.js';
import { getDatabaseUrl } from './databaseUrl.js';

let mockServer;
afterEach(() => void mockServer?.close());

function encodeMessage(type, body) {
  const header = Buffer.from(`${type}\0\0\0\0`);
  header.writeInt32BE(Buffer.byteLength(body) + 4, 1);
  return Buffer.concat([header, Buffer.from(body)]);
}

const encodeError = (code, message, routine = '') =>
  encodeMessage('E', `SFATAL\0C${code}\0M${message}\0R${routine}\0\0`);

/**
 * Returns the URL of a server that answers each client message with the next of `responses`.
 * Whether a real server refuses a login depends on its pg_hba.conf, which a test cannot set.
 */
async function startMockPostgres(responses) {
  mockServer = createServer((socket) => {
    const remainingResponses = [...responses];
    socket.on('error', () => socket.destroy());
    socket.on('data', () => {
      if (remainingResponses.length > 0) socket.write(remainingResponses.shift());
      else socket.end();
    });
  });
  await once(mockServer.listen(0, '127.0.0.1'), 'listening');
  return `postgres://developer@127.0.0.1:${mockServer.address().port}/tuckreel_dev`;
}

test('creates and migrates a missing database when several launchers start together', async () => {
  const { databaseUrl, drop } = reserveTestDatabase();
  try {
    await Promise.all(Array.from({ length: 3 }, () => prepareDatabase(databaseUrl)));

    expect(await runMigrations({ databaseUrl })).toEqual([]);
  } finally {
    await drop();
  }
});

test.each([
  [
    'a missing role',
    [encodeError('28000', 'role "developer" does not exist', 'InitializeSessionUserId')],
    /refused the login.*CREATE ROLE "developer" LOGIN CREATEDB/s,
  ],
  [
    'a login that pg_hba.conf rejects',
    [encodeError('28000', 'Peer authentication failed for user "developer"', 'auth_failed')],
    /refused the login.*pg_hba\.conf/s,
  ],
  [
    'a wrong password',
    [encodeError('28P01', 'password authentication failed for user "developer"')],
    /password is wrong or missing.*DATABASE_URL=/s,
  ],
  [
    'a missing password',
    [encodeMessage('R', '\0\0\0\x0aSCRAM-SHA-256\0\0'), encodeMessage('R', '\0\0\0\x0br=nonce')],
    /password is wrong or missing.*DATABASE_URL=/s,
  ],
  [
    'a role that may not create databases',
    [encodeError('42501', 'permission denied to create database', 'createdb')],
    /lacks a privilege.*ALTER ROLE "developer" CREATEDB/s,
  ],
  [
    'a role that may not create tables',
    [encodeError('42501', 'permission denied for schema public', 'aclcheck_error')],
    /lacks a privilege.*ALTER DATABASE "tuckreel_dev" OWNER TO "developer"/s,
  ],
])('explains %s', async (description, responses, expectedMessage) => {
  await expect(prepareDatabase(await startMockPostgres(responses))).rejects.toThrow(
    expectedMessage,
  );
});

test('explains a malformed DATABASE_URL', async () => {
  await expect(prepareDatabase('localhost/tuckreel')).rejects.toThrow('not a PostgreSQL URL');
});

test('builds the default URL from the variables that psql reads', () => {
  const databaseUrl = getDatabaseUrl({ PGHOST: '/run/db', PGPORT: '5433', PGUSER: 'dev@corp' });

  expect(new pg.Client(databaseUrl)).toMatchObject({
    host: '/run/db',
    port: 5433,
    user: 'dev@corp',
    database: 'tuckreel_dev',
  });
});
