import { Readable, pipeline } from 'node:stream';
import { createGzip } from 'node:zlib';

import { startHttpServer } from '../../test/support/httpServer.js';
import {
  RETURN_URL,
  SUGGESTION_REQUEST,
  buildBackupText,
  createDriveSession,
  startSignIn,
} from '../../test/support/premiumRequests.js';
import { startPremiumServers } from '../../test/support/premiumServers.js';

let server;
beforeAll(async () => {
  server = await startPremiumServers();
});
afterAll(() => server.stop());

const SHORT_TIMEOUT_MS = 2000;
// Longer than a test may run, so that only a size limit or validation can end the request.
const LONG_TIMEOUT_MS = 600_000;
const JSON_HEADERS = { 'content-type': 'application/json' };

function* generateSpaces() {
  for (;;) yield Buffer.alloc(65_536, ' ');
}

const FAULTS = [
  { fault: 'no response', timeoutMs: SHORT_TIMEOUT_MS, respond() {} },
  {
    fault: 'an endless response',
    timeoutMs: SHORT_TIMEOUT_MS,
    respond(response) {
      response.writeHead(200, JSON_HEADERS);
      const timer = setInterval(() => response.write(' '), 100);
      response.on('close', () => clearInterval(timer));
    },
  },
  {
    fault: 'a huge compressed response',
    respond(response) {
      response.writeHead(200, { ...JSON_HEADERS, 'content-encoding': 'gzip' });
      pipeline(Readable.from(generateSpaces()), createGzip(), response, () => {});
    },
  },
  {
    fault: 'truncated JSON',
    respond: (response) => response.writeHead(200, JSON_HEADERS).end('{"da'),
  },
  {
    fault: 'JSON of another shape',
    respond: (response) => response.writeHead(200, JSON_HEADERS).end('{}'),
  },
];

const suggestTagsWith = (store) => async (api) =>
  api.suggestTags(SUGGESTION_REQUEST, { receipt: await server.issueReceipt({ store }) });

async function uploadBackup(api) {
  const { sessionToken } = await createDriveSession(server);
  return { sessionToken, ...(await api.uploadBackup(buildBackupText(), { sessionToken })) };
}

async function downloadBackup(api) {
  const { id, sessionToken } = await uploadBackup(server.api);
  return api.downloadBackup(id, { sessionToken });
}

const ENDPOINTS = [
  ['App Store status', '/inApps/', suggestTagsWith('app_store'), 'app_store_unavailable'],
  ['Google Play token', 'oauth2.', suggestTagsWith('google_play'), 'google_play_unavailable'],
  [
    'Google Play subscription',
    '/subscriptionsv2/',
    suggestTagsWith('google_play'),
    'google_play_unavailable',
  ],
  ['model', '/chat/', suggestTagsWith('google_play'), 'suggestions_unavailable'],
  ['Drive token', 'oauth2.', downloadBackup, 'drive_unavailable'],
  ['Drive list', '/files?q=', uploadBackup, 'drive_unavailable'],
  ['Drive upload', 'upload_id=', uploadBackup, 'drive_unavailable'],
  ['Drive file', '/files/', downloadBackup, 'drive_unavailable'],
  // Once the relay has started, the server can only close the connection.
  [
    'Drive download',
    'alt=media',
    downloadBackup,
    expect.stringMatching(/^(drive_unavailable|network_error)$/),
  ],
];

describe.each(FAULTS)('$fault', ({ respond, timeoutMs = LONG_TIMEOUT_MS }) => {
  /** Runs `action` on an API whose requests that match `urlPart` go to a faulty server. */
  async function runWithFault(urlPart, action) {
    const responseClosures = [];
    const faultyServer = await startHttpServer((request, response) => {
      responseClosures.push(new Promise((resolve) => response.on('close', resolve)));
      respond(response);
    });
    const instance = await server.startApi({
      environment: {
        SERVICE_TIMEOUT_MS: timeoutMs,
        MODEL_TIMEOUT_MS: timeoutMs,
        DRIVE_TRANSFER_TIMEOUT_MS: timeoutMs,
      },
      intercept: (url, options) =>
        url.includes(urlPart)
          ? fetch(faultyServer.url, options)
          : // Healthy endpoints are exempt from the short timeout, which a loaded machine can exceed.
            server.fakes.transport.fetch(url, { ...options, signal: null }),
    });
    try {
      const result = await action(instance).catch((error) => error);
      await Promise.all(responseClosures);
      return result;
    } finally {
      await faultyServer.close();
    }
  }

  test.concurrent.each(ENDPOINTS)(
    'from the %s endpoint is cut off',
    async (name, urlPart, callApi, code) => {
      expect(await runWithFault(urlPart, ({ api }) => callApi(api))).toMatchObject({ code });
    },
  );

  test.concurrent('from the Drive account endpoint fails the sign-in', async () => {
    const { authorizationUrl } = await startSignIn(server);
    const finalUrl = await runWithFault('/about', (instance) =>
      instance.submitConsent(authorizationUrl),
    );
    expect(finalUrl).toBe(`${RETURN_URL}?error=failed`);
  });
});
