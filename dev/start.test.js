import { rm } from 'node:fs/promises';

import { startProcess } from '../test/support/childProcess.js';
import { startHttpServer } from '../test/support/httpServer.js';
import { reserveTestDatabase } from '../test/support/postgres.js';
import { reservePorts } from '../test/support/reservedPorts.js';
import { assertPortsAreFree } from './launcher/network.js';

const EXPO_TEST_TIMEOUT_MS = 180_000;

let database;
let reservation;
let ports;
let launcher;

beforeEach(async () => {
  database = reserveTestDatabase();
  reservation = await reservePorts(['app', 'api', 'fakes', 'database']);
  ports = reservation.ports;
});

afterEach(async () => {
  launcher.signalGroup('SIGKILL');
  await launcher.result;
  await database.drop();
  await rm(new URL(`.cache/fakes-${ports.fakes}`, import.meta.url), {
    recursive: true,
    force: true,
  });
  await reservation.release();
});

function startLauncher({ args = [], databaseUrl = database.databaseUrl } = {}) {
  const portArgs = ['app', 'api', 'fakes'].map((name) => `--${name}-port=${ports[name]}`);
  launcher = startProcess('npm', ['run', 'dev', '--', '--offline', ...portArgs, ...args], {
    DATABASE_URL: databaseUrl,
  });
}

async function expectFailure(pattern) {
  expect(await launcher.result).toEqual({ exitCode: 1, output: expect.stringMatching(pattern) });
}

test.each([
  ['Ctrl-C', () => launcher.signalGroup('SIGINT')],
  ['SIGTERM to npm', () => launcher.signalProcess('SIGTERM')],
])(
  'starts on a new database and leaves nothing running after %s',
  async (description, sendSignal) => {
    startLauncher();
    await launcher.waitForOutput(/Waiting on/);
    expect((await fetch(`http://localhost:${ports.api}/health`)).status).toBe(200);

    sendSignal();

    expect((await launcher.result).output).not.toContain('Cause:');
    await expect(assertPortsAreFree(ports)).resolves.toBeUndefined();
  },
  EXPO_TEST_TIMEOUT_MS,
);

test('explains a busy port', async () => {
  const otherServer = await startHttpServer();
  ports.api = otherServer.port;

  startLauncher();

  await expectFailure(/Cause: Port \d+ is already in use.*Fix:.*--api-port/s).finally(
    otherServer.close,
  );
});

test('explains a stopped PostgreSQL', async () => {
  startLauncher({ databaseUrl: `postgres://developer@127.0.0.1:${ports.database}/tuckreel_dev` });

  await expectFailure(/Cause: PostgreSQL is not running at 127.0.0.1:\d+.*Fix: +Start it/s);
});

test.each([
  ['--ofline', /Cause: Unknown option '--ofline'.*Fix:.*--offline/s],
  ['--app-port=web', /Cause: --app-port must be an integer/],
])('explains the invalid option %s', async (argument, pattern) => {
  startLauncher({ args: [argument] });

  await expectFailure(pattern);
});
