import { randomBytes } from 'node:crypto';

import {
  RETURN_URL,
  createDriveSession,
  grantConsent,
  startSignIn,
} from '../../test/support/premiumRequests.js';
import { startPremiumServers, submitConsentForm } from '../../test/support/premiumServers.js';

let server;
beforeAll(async () => {
  server = await startPremiumServers();
});
afterAll(() => server.stop());

const expireRows = (table) => server.database.pool.query(`UPDATE ${table} SET expires_at = now()`);
const countRows = async (table) =>
  (await server.database.pool.query(`SELECT FROM ${table}`)).rowCount;

test('ends a sign-in that another server process began', async () => {
  const otherProcess = await server.startApiProcess();
  const { authorizationUrl, codeVerifier } = await startSignIn(otherProcess);
  const code = new URL(await server.submitConsent(authorizationUrl)).searchParams.get('code');
  const { sessionToken } = await server.api.completeDriveSignIn({ code, codeVerifier });
  expect(await otherProcess.api.listBackups({ sessionToken })).toEqual([]);
});

test.each(['https://other.example.test/', `${RETURN_URL}/x`])(
  'rejects the return URL %s',
  async (returnUrl) => {
    const receipt = await server.issueReceipt();
    const call = server.api.startDriveSignIn(
      { codeChallenge: 'c'.repeat(43), returnUrl },
      { receipt },
    );
    await expect(call).rejects.toMatchObject({ code: 'invalid_request' });
  },
);

describe('the callback', () => {
  let callbackPath;
  beforeEach(async () => {
    callbackPath = await submitConsentForm((await startSignIn(server)).authorizationUrl);
  });

  async function expectExpiredPage(path) {
    const response = await server.fetchPath(path);
    expect(response.status).toBe(400);
    expect(await response.text()).toContain('This sign-in has expired');
  }

  test('rejects an unknown state', async () => {
    await expectExpiredPage(callbackPath.replace('state=', 'state=x'));
  });

  test('rejects a used state', async () => {
    await server.fetchPath(callbackPath);
    await expectExpiredPage(callbackPath);
  });

  test('rejects an expired state', async () => {
    await expireRows('drive_sign_ins');
    await expectExpiredPage(callbackPath);
  });

  test('returns to the app with error=failed when Google rejects the code', async () => {
    const response = await server.fetchPath(callbackPath.replace('code=', 'code=x'));
    expect(response.headers.get('location')).toBe(`${RETURN_URL}?error=failed`);
  });
});

test('rejects an expired one-time code', async () => {
  const grant = await grantConsent(server);
  await expireRows('drive_grants');
  await expect(server.api.completeDriveSignIn(grant)).rejects.toMatchObject({ status: 401 });
});

test('rejects an expired session', async () => {
  const { sessionToken } = await createDriveSession(server);
  await expireRows('drive_sessions');
  await expect(server.api.listBackups({ sessionToken })).rejects.toMatchObject({ status: 401 });
});

test('deletes expired rows when a sign-in starts', async () => {
  const tables = ['drive_sign_ins', 'drive_grants', 'drive_sessions'];
  await Promise.all([startSignIn(server), grantConsent(server), createDriveSession(server)]);
  await Promise.all(tables.map(expireRows));
  await startSignIn(server);
  expect(await Promise.all(tables.map(countRows))).toEqual([1, 0, 0]);
});

test('deletes the drive token with its session', async () => {
  const { sessionToken } = await createDriveSession(server);
  const rowCount = await countRows('drive_sessions');
  await server.api.deleteSession({ sessionToken });
  expect(await countRows('drive_sessions')).toBe(rowCount - 1);
});

test('does not reactivate a revoked session when the account signs in again', async () => {
  const { email, sessionToken } = await createDriveSession(server);
  await server.sendControl('drive', { email, action: 'revoke' });
  await createDriveSession(server, { email });
  await expect(server.api.listBackups({ sessionToken })).rejects.toMatchObject({
    code: 'drive_access_revoked',
  });
});

test('requires a new sign-in after the encryption key changes', async () => {
  const { sessionToken } = await createDriveSession(server);
  const { api } = await server.startApi({
    environment: { DRIVE_ENCRYPTION_KEY: randomBytes(32).toString('base64') },
  });
  await expect(api.listBackups({ sessionToken })).rejects.toMatchObject({
    code: 'sign_in_required',
  });
});
