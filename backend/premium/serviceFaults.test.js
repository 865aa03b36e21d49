import { Readable, pipeline } from 'node:stream';
import { createGzip } from 'node:zlib';

import { startHttpServer } from '../../test/support/httpServer.js';
import {
  RETURN_URL,
  SUGGESTION_REQUEST,
  buildUploadText,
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
const JSON_HEADERS = { 'content-type': 'application/json' };

function* generateSpaces() {
  for (;;) yield Buffer.alloc(65_536, ' ');
}

// Without `timeoutMs`, only a size limit or validation can end the request within the test.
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
  return { sessionToken, ...(await api.uploadBackup(buildUploadText(), { sessionToken })) };
}

async function downloadBackup(api) {
  const { id, sessionToken } = await uploadBackup(server.api);
  return api.downloadBackup(id, { sessionToken });
}

async function listBackups(api) {
  const { sessionToken } = await createDriveSession(server);
  return api.listBackups({ sessionToken });
}

// Only `timeoutSetting` is shortened. Every request that it applies to fails with the same `code`,
// so the result is the same when a loaded machine delays a healthy endpoint.
const ENDPOINTS = [
  {
    name: 'App Store status',
    urlPart: '/inApps/',
    callApi: suggestTagsWith('app_store'),
    code: 'app_store_unavailable',
  },
  {
    name: 'Google Play token',
    urlPart: 'oauth2.',
    callApi: suggestTagsWith('google_play'),
    code: 'google_play_unavailable',
  },
  {
    name: 'Google Play subscription',
    urlPart: '/subscriptionsv2/',
    callApi: suggestTagsWith('google_play'),
    code: 'google_play_unavailable',
  },
  {
    name: 'model',
    urlPart: '/chat/',
    timeoutSetting: 'MODEL_TIMEOUT_MS',
    callApi: suggestTagsWith('google_play'),
    code: 'suggestions_unavailable',
  },
  { name: 'Drive token', urlPart: 'oauth2.', callApi: listBackups, code: 'drive_unavailable' },
  { name: 'Drive list', urlPart: '/files?q=', callApi: listBackups, code: 'drive_unavailable' },
  { name: 'Drive file', urlPart: '/files/', callApi: downloadBackup, code: 'drive_unavailable' },
  {
    name: 'Drive upload',
    urlPart: 'upload_id=',
    timeoutSetting: 'DRIVE_TRANSFER_TIMEOUT_MS',
    callApi: uploadBackup,
    code: 'drive_unavailable',
  },
  {
    name: 'Drive download',
    urlPart: 'alt=media',
    timeoutSetting: 'DRIVE_TRANSFER_TIMEOUT_MS',
    callApi: downloadBackup,
    // Once the relay has started, the server can only close the connection.
    code: expect.stringMatching(/^(drive_unavailable|network_error)$/),
  },
];

describe.each(FAULTS)('$fault', ({ respond, timeoutMs }) => {
  /** Runs `action` on an API whose requests that match `urlPart` go to a faulty server. */
  async function runWithFault({ urlPart, timeoutSetting = 'SERVICE_TIMEOUT_MS' }, action) {
    const responseClosures = [];
    const faultyServer = await startHttpServer((request, response) => {
      responseClosures.push(new Promise((resolve) => response.on('close', resolve)));
      respond(response);
    });
    const instance = await server.startApi({
      environment: timeoutMs && { [timeoutSetting]: timeoutMs },
      intercept: (url, options) =>
        url.includes(urlPart) ? fetch(faultyServer.url, options) : null,
    });
    try {
      const result = await action(instance).catch((error) => error);
      await Promise.all(responseClosures);
      return result;
    } finally {
      await Promise.all([faultyServer.close(), instance.stop()]);
    }
  }

  test.concurrent.each(ENDPOINTS)(
    'from the $name endpoint fails the request',
    async ({ callApi, code, ...endpoint }) => {
      expect(await runWithFault(endpoint, ({ api }) => callApi(api))).toMatchObject({ code });
    },
  );

  test.concurrent('from the Drive account endpoint fails the sign-in', async () => {
    const { authorizationUrl } = await startSignIn(server);
    const finalUrl = await runWithFault({ urlPart: '/about' }, (instance) =>
      instance.submitConsent(authorizationUrl),
    );
    expect(finalUrl).toBe(`${RETURN_URL}?error=failed`);
  });
});
