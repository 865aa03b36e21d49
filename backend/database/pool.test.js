import { jest } from '@jest/globals';

import { startDatabaseProxy } from '../../test/support/databaseProxy.js';
import { createTestDatabase, reserveTestDatabase } from '../../test/support/postgres.js';
import { createPool } from './pool.js';

const OUTAGE_ERROR = { statusCode: 503, code: 'database_unavailable' };

let database;
let proxy;
let pool;

beforeAll(async () => {
  database = await createTestDatabase();
});
afterAll(() => database.drop());

beforeEach(async () => {
  proxy = await startDatabaseProxy(database.databaseUrl);
  pool = createPool({ databaseUrl: proxy.databaseUrl });
});

afterEach(async () => {
  jest.useRealTimers();
  await proxy.close();
  await pool.end();
});

test('passes the error of a failed statement through', async () => {
  await expect(pool.query('SELECT 1 / 0')).rejects.toMatchObject({ code: '22012' });
});

test('reports an outage when the connection drops', async () => {
  await pool.query('SELECT 1');

  proxy.setMode('disconnect');

  await expect(pool.query('SELECT 1')).rejects.toMatchObject(OUTAGE_ERROR);
});

test('reports an outage when the database does not exist', async () => {
  const missingPool = createPool(reserveTestDatabase());

  await expect(missingPool.query('SELECT 1')).rejects.toMatchObject(OUTAGE_ERROR);
  await missingPool.end();
});

test('reports an outage when PostgreSQL terminates the session', async () => {
  await expect(pool.query('SELECT pg_terminate_backend(pg_backend_pid())')).rejects.toMatchObject(
    OUTAGE_ERROR,
  );
});

test('replaces a connection that stopped responding', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick'] });
  await pool.query('SELECT 1');
  proxy.setMode('discard');
  const queryError = pool.query('SELECT 1').catch((error) => error);
  await jest.runAllTimersAsync();
  expect(await queryError).toMatchObject(OUTAGE_ERROR);

  proxy.setMode('forward');

  expect((await pool.query('SELECT 1 AS value')).rows).toEqual([{ value: 1 }]);
});
