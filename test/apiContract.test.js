import { randomUUID } from 'node:crypto';

import { MAX_BACKUP_BYTES } from '@tuckreel/core/schemas/backupEnvelope.js';
import { createFakeApi } from '@tuckreel/dev/fakeApi/index.js';
import { createApiClient } from '@tuckreel/frontend/services/api/apiClient.js';

import {
  RETURN_URL,
  SUGGESTION_REQUEST,
  buildUploadText,
  createDriveSession,
  getTimestamp,
  grantConsent,
  startSignIn,
} from './support/premiumRequests.js';
import { startPremiumServers } from './support/premiumServers.js';

const PAGE_URL = 'https://videos.example.test/clips/1';
const PAGE_METADATA = { title: 'Tide pools', thumbnailUrl: 'https://videos.example.test/1.jpg' };
const PAGE_HTML = `<meta property="og:title" content="${PAGE_METADATA.title}">
  <meta property="og:image" content="${PAGE_METADATA.thumbnailUrl}">`;

async function sendRequest(url) {
  const isFound = String(url) === PAGE_URL;
  return {
    status: isFound ? 200 : 404,
    contentType: 'text/html',
    location: null,
    body: new Response(isFound ? PAGE_HTML : '').body,
    cancel() {},
  };
}

let realServer;
beforeAll(async () => {
  realServer = await startPremiumServers({ sendRequest });
});
afterAll(() => realServer.stop());

function getRealServer() {
  const actions = {
    drive_full: 'fill',
    drive_access_revoked: 'revoke',
    drive_unavailable: 'rate-limit',
  };
  const refuseDrive = (email, code) =>
    realServer.sendControl('drive', { email, action: actions[code] });
  return { ...realServer, refuseDrive };
}

function getFakeServer() {
  const api = createFakeApi();
  api.setMetadata(PAGE_URL, PAGE_METADATA);
  return {
    api,
    issueReceipt: () => ({ store: 'google_play', token: randomUUID() }),
    expireReceipt: api.expireReceipt,
    submitConsent: api.submitConsent,
    refuseDrive: (email, code) => api.setRefusal(code),
  };
}

test('the in-memory fake has every method of the client', () => {
  const methodNames = Object.keys(createApiClient({ baseUrl: realServer.url }));
  expect(Object.keys(createFakeApi())).toEqual(expect.arrayContaining(methodNames));
});

describe.each([
  ['real server', getRealServer],
  ['in-memory fake', getFakeServer],
])('%s', (name, getServer) => {
  const PREMIUM_REQUIRED = { name: 'ApiError', code: 'premium_required', status: 402 };
  const SIGN_IN_REQUIRED = { name: 'ApiError', code: 'sign_in_required', status: 401 };
  const INVALID_REQUEST = { name: 'ApiError', code: 'invalid_request', status: 400 };
  let server;
  let api;
  beforeEach(() => {
    server = getServer();
    api = server.api;
  });

  describe('metadata', () => {
    test('returns the title and thumbnail of a page', async () => {
      expect(await api.fetchMetadata(PAGE_URL)).toEqual({
        ...PAGE_METADATA,
        authorName: null,
        resolvedUrl: null,
      });
    });

    test('returns a null title for a missing page', async () => {
      expect(await api.fetchMetadata(`${PAGE_URL}0`)).toMatchObject({ title: null });
    });

    test('rejects a URL that is not http or https', async () => {
      await expect(api.fetchMetadata('ftp://example.test/a')).rejects.toMatchObject(
        INVALID_REQUEST,
      );
    });

    test('rejects an aborted call as canceled', async () => {
      const call = api.fetchMetadata(PAGE_URL, { signal: AbortSignal.abort() });
      await expect(call).rejects.toMatchObject({ code: 'canceled', status: null });
    });
  });

  describe('suggestions', () => {
    test('returns tags, language and content type', async () => {
      const receipt = await server.issueReceipt();
      expect(await api.suggestTags(SUGGESTION_REQUEST, { receipt })).toEqual({
        suggestions: expect.arrayContaining([{ tagName: 'Cooking', confidence: 0.9 }]),
        language: 'en',
        contentType: 'recipe',
      });
    });

    test('requires a receipt', async () => {
      await expect(api.suggestTags(SUGGESTION_REQUEST, {})).rejects.toMatchObject(PREMIUM_REQUIRED);
    });

    test('rejects a blank title', async () => {
      const receipt = await server.issueReceipt();
      const call = api.suggestTags({ ...SUGGESTION_REQUEST, title: ' ' }, { receipt });
      await expect(call).rejects.toMatchObject(INVALID_REQUEST);
    });
  });

  describe('drive sign-in', () => {
    test.each(['canceled', 'permission_missing'])(
      'returns to the app with error=%s',
      async (error) => {
        const { authorizationUrl } = await startSignIn(server);
        expect(await server.submitConsent(authorizationUrl, { error })).toBe(
          `${RETURN_URL}?error=${error}`,
        );
      },
    );

    test('requires an active subscription', async () => {
      const receipt = await server.issueReceipt();
      await server.expireReceipt(receipt);
      const call = api.startDriveSignIn(
        { codeChallenge: 'c'.repeat(43), returnUrl: RETURN_URL },
        { receipt },
      );
      await expect(call).rejects.toMatchObject(PREMIUM_REQUIRED);
    });

    test('redeems a code only with the verifier that began the sign-in', async () => {
      const grant = await grantConsent(server);
      const call = api.completeDriveSignIn({ code: grant.code, codeVerifier: 'v'.repeat(43) });
      await expect(call).rejects.toMatchObject(SIGN_IN_REQUIRED);
      expect(await api.completeDriveSignIn(grant)).toHaveProperty('sessionToken');
    });

    test('redeems a code only once', async () => {
      const grant = await createDriveSession(server);
      await expect(api.completeDriveSignIn(grant)).rejects.toMatchObject(SIGN_IN_REQUIRED);
    });

    test('returns one email hash for each account', async () => {
      const { email, accountEmailHash } = await createDriveSession(server);
      expect(await createDriveSession(server, { email })).toMatchObject({ accountEmailHash });
      expect(await createDriveSession(server)).not.toMatchObject({ accountEmailHash });
    });
  });

  describe('with a drive session', () => {
    let email;
    let receipt;
    let sessionToken;
    beforeEach(async () => {
      ({ email, receipt, sessionToken } = await createDriveSession(server));
    });

    const uploadBackup = (fields) => api.uploadBackup(buildUploadText(fields), { sessionToken });

    async function uploadDays(days, fields) {
      for (const day of days) await uploadBackup({ day, ...fields });
    }

    async function listDays() {
      const backups = await api.listBackups({ sessionToken });
      return backups.map(({ createdAt }) => new Date(createdAt).getUTCDate());
    }

    test('lists an uploaded backup with its date and video count', async () => {
      const backup = await uploadBackup({ day: 2, videoCount: 3 });
      expect(backup).toEqual({ id: expect.any(String), createdAt: getTimestamp(2), videoCount: 3 });
      expect(await api.listBackups({ sessionToken })).toEqual([backup]);
    });

    test('downloads the uploaded text in a later session of the account', async () => {
      const text = buildUploadText({ videoCount: 5000, futureField: true });
      const { id } = await api.uploadBackup(text, { sessionToken });
      const later = await createDriveSession(server, { email });
      expect(await api.downloadBackup(id, { sessionToken: later.sessionToken })).toBe(text);
    });

    test('reports download progress up to 1', async () => {
      const { id } = await uploadBackup({ videoCount: 5000 });
      const fractions = [];
      await api.downloadBackup(id, {
        sessionToken,
        onProgress: (fraction) => fractions.push(fraction),
      });
      expect(fractions.at(-1)).toBe(1);
    });

    test('keeps the latest five backups, newest first', async () => {
      await uploadDays([1, 2, 3, 4, 5, 6, 7]);
      expect(await listDays()).toEqual([7, 6, 5, 4, 3]);
    });

    test('keeps a new backup from a phone whose clock went back', async () => {
      await uploadDays([11, 12, 13, 14, 15, 1]);
      expect(await listDays()).toEqual([15, 14, 13, 12, 1]);
    });

    test('stores a retried upload once', async () => {
      const backup = await uploadBackup();
      expect(await uploadBackup()).toEqual(backup);
      expect(await listDays()).toEqual([1]);
    });

    test('keeps a retried upload that five backups of another install have followed', async () => {
      const backup = await uploadBackup();
      await uploadDays([2, 3, 4, 5, 6], { installId: randomUUID() });
      await uploadBackup();
      expect(await api.listBackups({ sessionToken })).toContainEqual(backup);
    });

    test("keeps another install's newest backup beyond the five", async () => {
      await uploadDays([1, 2], { installId: randomUUID() });
      await uploadDays([3, 4, 5, 6, 7, 8]);
      expect(await listDays()).toEqual([8, 7, 6, 5, 4, 2]);
    });

    test("drops another install's newest backup once it has been restored", async () => {
      const installId = randomUUID();
      await uploadDays([1], { installId });
      await uploadDays([2, 3, 4, 5, 6], {
        restoredBackups: [{ installId, createdAt: getTimestamp(1) }],
      });
      expect(await listDays()).toEqual([6, 5, 4, 3, 2]);
    });

    test("does not expose one account's backup to another", async () => {
      const { id } = await uploadBackup();
      const options = { sessionToken: (await createDriveSession(server)).sessionToken };
      expect(await api.listBackups(options)).toEqual([]);
      await expect(api.downloadBackup(id, options)).rejects.toMatchObject({
        code: 'backup_not_found',
        status: 404,
      });
    });

    test('accepts a file with a byte-order mark, CRLF and another key order', async () => {
      const entries = Object.entries(JSON.parse(buildUploadText({ videoCount: 2 }))).reverse();
      const text = JSON.stringify(Object.fromEntries(entries), null, 2).replaceAll('\n', '\r\n');
      expect(await api.uploadBackup(`\ufeff${text}\r\n`, { sessionToken })).toMatchObject({
        videoCount: 2,
      });
    });

    test.each([
      ['a truncated file', buildUploadText().slice(0, -1), 'invalid_request', 400],
      ['trailing text', `${buildUploadText()}{}`, 'invalid_request', 400],
      ['a large file that is not JSON', 'x'.repeat(5_000_000), 'invalid_request', 400],
      ['a JSON array', '[[1]]', 'invalid_request', 400],
      [
        'a file without installId',
        buildUploadText({ installId: undefined }),
        'invalid_request',
        400,
      ],
      ['a newer schema version', '{"schemaVersion":2}', 'backup_newer_version', 422],
      ['an empty library', buildUploadText({ videoCount: 0 }), 'backup_empty', 422],
    ])('rejects %s', async (description, text, code, status) => {
      await expect(api.uploadBackup(text, { sessionToken })).rejects.toMatchObject({
        code,
        status,
      });
      expect(await listDays()).toEqual([]);
    });

    test('rejects a file whose UTF-8 size exceeds the limit', async () => {
      const call = api.uploadBackup('é'.repeat(MAX_BACKUP_BYTES / 2 + 1), { sessionToken });
      await expect(call).rejects.toMatchObject({ code: 'backup_too_large', status: 413 });
    });

    test.each([
      ['drive_full', 403],
      ['drive_access_revoked', 403],
      ['drive_unavailable', 503],
    ])('rejects an upload with %s', async (code, status) => {
      await server.refuseDrive(email, code);
      await expect(uploadBackup()).rejects.toMatchObject({ code, status });
    });

    test('keeps all five backups when the drive is full', async () => {
      await uploadDays([1, 2, 3, 4, 5]);
      await server.refuseDrive(email, 'drive_full');
      await expect(uploadBackup({ day: 6 })).rejects.toMatchObject({ code: 'drive_full' });
      expect(await listDays()).toEqual([5, 4, 3, 2, 1]);
    });

    test('rejects a large upload after the subscription lapses', async () => {
      await server.expireReceipt(receipt);
      await expect(uploadBackup({ videoCount: 100_000 })).rejects.toMatchObject(PREMIUM_REQUIRED);
    });

    test('still restores after the subscription lapses', async () => {
      await uploadBackup();
      await server.expireReceipt(receipt);
      const [{ id }] = await api.listBackups({ sessionToken });
      expect(await api.downloadBackup(id, { sessionToken })).toBe(buildUploadText());
    });

    test("uploads again after the session's receipt is renewed", async () => {
      await server.expireReceipt(receipt);
      await api.renewSessionReceipt(await server.issueReceipt(), { sessionToken });
      expect(await uploadBackup()).toMatchObject({ videoCount: 1 });
    });

    test("does not replace the session's receipt with an expired one", async () => {
      const expiredReceipt = await server.issueReceipt();
      await server.expireReceipt(expiredReceipt);
      await expect(api.renewSessionReceipt(expiredReceipt, { sessionToken })).rejects.toMatchObject(
        PREMIUM_REQUIRED,
      );
      expect(await uploadBackup()).toMatchObject({ videoCount: 1 });
    });

    test('rejects a deleted session', async () => {
      await api.deleteSession({ sessionToken });
      await expect(listDays()).rejects.toMatchObject(SIGN_IN_REQUIRED);
    });

    test("keeps the account's other sessions when one is deleted", async () => {
      await uploadBackup();
      const other = await createDriveSession(server, { email });
      await api.deleteSession({ sessionToken: other.sessionToken });
      expect(await listDays()).toEqual([1]);
    });

    test('deletes a session idempotently', async () => {
      await api.deleteSession({ sessionToken });
      await expect(api.deleteSession({ sessionToken })).resolves.toBeUndefined();
    });
  });
});
