import { jest } from '@jest/globals';

import { startDatabaseProxy } from '../../test/support/databaseProxy.js';
import {
  SUGGESTION_REQUEST,
  buildUploadText,
  createDriveSession,
  grantConsent,
  startSignIn,
} from '../../test/support/premiumRequests.js';
import { startPremiumServers } from '../../test/support/premiumServers.js';

let server;
beforeAll(async () => {
  server = await startPremiumServers();
});
afterAll(() => server.stop());

describe('an unconfigured service', () => {
  function startApiWithout(prefix) {
    const names = Object.keys(server.fakes.environment).filter((name) => name.startsWith(prefix));
    return server.startApi({ environment: Object.fromEntries(names.map((name) => [name, ''])) });
  }

  test.each([
    ['APP_STORE_', 'app_store', 'app_store_not_configured'],
    ['GOOGLE_PLAY_', 'google_play', 'google_play_not_configured'],
    ['MODEL_', 'google_play', 'suggestions_not_configured'],
  ])('fails /suggest without the %s settings', async (prefix, store, code) => {
    const { api } = await startApiWithout(prefix);
    const call = api.suggestTags(SUGGESTION_REQUEST, {
      receipt: await server.issueReceipt({ store }),
    });
    await expect(call).rejects.toMatchObject({ code, status: 503 });
  });

  test.each([
    ['POST', '/drive/sign-in'],
    ['GET', '/drive/callback'],
    ['POST', '/drive/session'],
    ['PUT', '/drive/session/receipt'],
    ['DELETE', '/drive/session'],
    ['GET', '/backups'],
    ['POST', '/backups'],
    ['GET', '/backups/1'],
  ])('fails %s %s without the DRIVE_ settings', async (method, path) => {
    const { fetchPath } = await startApiWithout('DRIVE_');
    const response = await fetchPath(path, { method });
    expect(response.status).toBe(503);
    expect(await response.json()).toMatchObject({ code: 'drive_not_configured' });
  });
});

describe('during a database outage', () => {
  const DATABASE_UNAVAILABLE = { code: 'database_unavailable', status: 503 };
  let proxy;
  let instance;
  let session;
  beforeEach(async () => {
    proxy = await startDatabaseProxy(server.database.databaseUrl);
    instance = await server.startApi({ databaseUrl: proxy.databaseUrl });
    session = await createDriveSession(instance);
    proxy.setMode('disconnect');
  });
  afterEach(() => proxy.close());

  test('a sign-in fails with 503', async () => {
    await expect(startSignIn(instance)).rejects.toMatchObject(DATABASE_UNAVAILABLE);
  });

  test('a session fails with 503 until the database returns', async () => {
    const { sessionToken } = session;
    await expect(instance.api.listBackups({ sessionToken })).rejects.toMatchObject(
      DATABASE_UNAVAILABLE,
    );
    proxy.setMode('forward');
    expect(await instance.api.listBackups({ sessionToken })).toEqual([]);
  });

  test('suggestions still work', async () => {
    const { receipt } = session;
    expect(await instance.api.suggestTags(SUGGESTION_REQUEST, { receipt })).toMatchObject({
      language: 'en',
    });
  });
});

describe('after successful and failed requests', () => {
  const intercept = jest.fn();
  let instance;
  let sensitiveValues;
  beforeAll(async () => {
    instance = await server.startApi({ intercept });
    const { api } = instance;
    const { email, receipt, sessionToken, code, codeVerifier } = await createDriveSession(instance);
    const pendingGrant = await grantConsent(instance);
    const pendingSignIn = await startSignIn(instance);
    const appStoreReceipt = await server.issueReceipt({ store: 'app_store' });
    const { id } = await api.uploadBackup(buildUploadText(), { sessionToken });
    await api.downloadBackup(id, { sessionToken });
    await api.suggestTags(SUGGESTION_REQUEST, { receipt: appStoreReceipt });

    await server.sendControl('model', { mode: 'malformed', title: 'Lemon tart' });
    await server.sendControl('drive', { email, action: 'rate-limit' });
    await Promise.allSettled([
      api.suggestTags({ ...SUGGESTION_REQUEST, title: 'Lemon tart' }, { receipt }),
      api.uploadBackup(buildUploadText({ day: 2 }), { sessionToken }),
      api.uploadBackup(buildUploadText().slice(0, -1), { sessionToken }),
    ]);

    sensitiveValues = [
      ...['Lemon', 'Small Kitchen', 'Weeknights', 'brûlée', 'videos.example.test'],
      ...[email, sessionToken, code, codeVerifier, id, pendingGrant.code, pendingGrant.email],
      ...[receipt, appStoreReceipt, pendingGrant.receipt, pendingSignIn.receipt].map(
        ({ token }) => token,
      ),
      ...server.fakes.state.data.grants.flatMap((grant) => [grant.accessToken, grant.refreshToken]),
      new URL(pendingSignIn.authorizationUrl).searchParams.get('state'),
    ];
  });

  const findSensitiveValues = (text) => sensitiveValues.filter((value) => text.includes(value));

  test('the log has no token, email address, link or title', () => {
    const log = instance.logLines.join('');
    expect(log).toContain('drive_unavailable');
    expect(findSensitiveValues(log)).toEqual([]);
  });

  test('the database has no readable token, email address, link or title', async () => {
    const { pool } = server.database;
    const tables = await pool.query("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
    const results = await Promise.all(
      tables.rows.map(({ tablename }) => pool.query(`TABLE ${tablename}`)),
    );
    const values = results.flatMap(({ rows }) => rows.flatMap(Object.values));
    expect(results.map(({ rowCount }) => rowCount)).not.toContain(0);
    expect(findSensitiveValues(values.join('\n'))).toEqual([]);
  });

  test('the clients have contacted only their own services', () => {
    const hosts = new Set(intercept.mock.calls.map(([url]) => new URL(url).host));
    expect([...hosts].sort()).toEqual([
      'androidpublisher.googleapis.com',
      'api.storekit-sandbox.apple.com',
      'model.example.test',
      'oauth2.googleapis.com',
      'www.googleapis.com',
    ]);
  });
});
