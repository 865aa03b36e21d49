import { once } from 'node:events';
import { Agent, request as createRequest } from 'node:http';

import { startProcess } from '../test/support/childProcess.js';
import { startDatabaseProxy } from '../test/support/databaseProxy.js';
import { startHttpServer } from '../test/support/httpServer.js';
import { createTestDatabase } from '../test/support/postgres.js';

const JSON_HEADERS = { 'content-type': 'application/json' };

let database;
let proxy;
let server;

beforeAll(async () => {
  database = await createTestDatabase();
});
afterAll(() => database.drop());

beforeEach(async () => {
  proxy = await startDatabaseProxy(database.databaseUrl);
});

afterEach(async () => {
  server.signalProcess('SIGKILL');
  await Promise.all([server.result, proxy.close()]);
});

function spawnServer(environment) {
  server = startProcess(process.execPath, ['backend/main.js'], {
    DATABASE_URL: proxy.databaseUrl,
    HOST: '127.0.0.1',
    PORT: '0',
    ...environment,
  });
  return server;
}

async function startServer() {
  const [, url] = await spawnServer().waitForOutput(/listening at (http:[^"]+)"/);
  return url;
}

test('exits with the cause when DATABASE_URL is unset', async () => {
  expect(await spawnServer({ DATABASE_URL: '' }).result).toEqual({
    exitCode: 1,
    output: expect.stringContaining('DATABASE_URL: is required'),
  });
});

test('exits with the cause when the database is unreachable', async () => {
  proxy.setMode('disconnect');

  expect(await spawnServer().result).toEqual({
    exitCode: 1,
    output: expect.stringContaining('Cannot migrate the database at DATABASE_URL'),
  });
});

test('refuses to look up a loopback address', async () => {
  const url = await startServer();
  const upstream = await startHttpServer((request, response) => response.end());

  const body = JSON.stringify({ url: upstream.url });
  const response = await fetch(`${url}/metadata`, { method: 'POST', headers: JSON_HEADERS, body });

  await upstream.close();
  expect(response.status).toBe(422);
  expect(upstream.getConnectionCount()).toBe(0);
});

test.each(['SIGTERM', 'SIGINT'])(
  'finishes a request before it exits on a repeated %s',
  async (signal) => {
    const request = createRequest(`${await startServer()}/metadata`, {
      method: 'POST',
      agent: new Agent({ keepAlive: true }),
      headers: { ...JSON_HEADERS, expect: '100-continue' },
    });
    await once(request, 'continue');

    server.signalProcess(signal);
    await server.waitForOutput(/shutting down/);
    server.signalProcess(signal);
    const [response] = await once(request.end('{}'), 'response');

    expect(response.resume().statusCode).toBe(400);
    expect((await server.result).exitCode).toBe(0);
  },
);

test('reports and recovers from database outages under load', async () => {
  const url = await startServer();
  const getHealth = async () => {
    const { status, code } = await (await fetch(`${url}/health`)).json();
    return status ?? code;
  };
  const sendBurst = () => Array.from({ length: 100 }, getHealth);
  const collectOutcomes = async (requests) => [...new Set(await Promise.all(requests))];

  for (let outageCount = 0; outageCount < 3; outageCount += 1) {
    const interruptedRequests = sendBurst();
    await Promise.race(interruptedRequests);
    proxy.setMode('disconnect');
    expect(['ok', 'database_unavailable']).toEqual(
      expect.arrayContaining(await collectOutcomes(interruptedRequests)),
    );
    expect(await collectOutcomes(sendBurst())).toEqual(['database_unavailable']);

    proxy.setMode('forward');
    expect(await collectOutcomes(sendBurst())).toEqual(['ok']);
  }
});
