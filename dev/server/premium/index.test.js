import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createApiClient } from '@tuckreel/frontend/services/api/apiClient.js';

import { createTestDatabase } from '../../../test/support/postgres.js';
import { buildUploadText, createDriveSession } from '../../../test/support/premiumRequests.js';
import { postControl } from '../../../test/support/postControl.js';
import { submitConsentForm } from '../../../test/support/premiumServers.js';
import { startDevServers } from '../index.js';

let database;
let stateDirectory;
let servers;

async function startServers() {
  servers = await startDevServers({ databaseUrl: database.databaseUrl, stateDirectory });
  return createApiClient({ baseUrl: servers.apiUrl });
}

const issueReceipt = () => postControl(servers.fakesUrl, 'receipts', { store: 'app_store' });

async function submitConsent(authorizationUrl) {
  const response = await fetch(await submitConsentForm(authorizationUrl), { redirect: 'manual' });
  return response.headers.get('location');
}

beforeEach(async () => {
  database = await createTestDatabase();
  stateDirectory = await mkdtemp(join(tmpdir(), 'tuckreel-test-'));
});

afterEach(async () => {
  await servers.stop();
  await Promise.all([database.drop(), rm(stateDirectory, { recursive: true })]);
});

test('keeps sessions, receipts and backups across a restart', async () => {
  const api = await startServers();
  const { sessionToken } = await createDriveSession({ api, issueReceipt, submitConsent });
  const { id } = await api.uploadBackup(buildUploadText(), { sessionToken });
  await servers.stop();

  const restartedApi = await startServers();
  await restartedApi.uploadBackup(buildUploadText({ day: 2 }), { sessionToken });
  expect(await restartedApi.downloadBackup(id, { sessionToken })).toBe(buildUploadText());
});

test("lets the app's origin read an authorization error", async () => {
  await startServers();
  const response = await fetch(`${servers.apiUrl}/backups`, {
    headers: { origin: servers.appUrl },
  });
  expect(response.status).toBe(401);
  expect(response.headers.get('access-control-allow-origin')).toBe(servers.appUrl);
});
