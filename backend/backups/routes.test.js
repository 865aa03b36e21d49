import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';

import { MAX_BACKUP_BYTES } from '@tuckreel/core/schemas/backupEnvelope.js';

import { MAX_BUFFERED_BYTES } from './uploadLimits.js';
import { buildUploadText, createDriveSession } from '../../test/support/premiumRequests.js';
import { startPremiumServers } from '../../test/support/premiumServers.js';

let server;
beforeAll(async () => {
  server = await startPremiumServers();
});
afterAll(() => server.stop());

let email;
let sessionToken;
beforeEach(async () => {
  ({ email, sessionToken } = await createDriveSession(server));
});

const uploadBackup = (day, { api } = server) =>
  api.uploadBackup(buildUploadText({ day }), { sessionToken });
const getTrashedFiles = () => server.getDriveFiles(email).filter((file) => file.trashed);

async function uploadFiveBackups() {
  for (const day of [1, 2, 3, 4, 5]) await uploadBackup(day);
}

/** Sends the headers of an upload and none of its body. */
function openUpload({ url }, headers) {
  const upload = request(`${url}/backups`, {
    method: 'POST',
    agent: false,
    headers: {
      authorization: `Bearer ${sessionToken}`,
      'content-type': 'application/json',
      ...headers,
    },
  });
  upload.on('error', () => {});
  upload.flushHeaders();
  return upload;
}

test('stores backups in one visible folder', async () => {
  await uploadBackup(1);
  await uploadBackup(2);
  const [folder, ...files] = server.getDriveFiles(email);
  expect(folder.name).toBe('Tuckreel Backups');
  expect(files.map((file) => file.parents)).toEqual([[folder.id], [folder.id]]);
});

test('moves the oldest backup to the trash', async () => {
  await uploadFiveBackups();
  await uploadBackup(6);
  expect(getTrashedFiles()).toMatchObject([
    { name: 'tuckreel-backup-2026-01-01T00-00-00.000Z.json' },
  ]);
});

test('trashes nothing when the upload fails', async () => {
  await uploadFiveBackups();
  const intercept = (url, { method }) =>
    method === 'PUT' ? new Response('', { status: 500 }) : null;
  await expect(uploadBackup(6, await server.startApi({ intercept }))).rejects.toMatchObject({
    status: 503,
  });
  expect(getTrashedFiles()).toEqual([]);
});

test('confirms a stored backup when pruning fails', async () => {
  await uploadFiveBackups();
  const intercept = (url, { method }) =>
    method === 'PATCH' ? new Response('', { status: 500 }) : null;
  const backup = await uploadBackup(6, await server.startApi({ intercept }));
  expect(await server.api.listBackups({ sessionToken })).toContainEqual(backup);
});

test('keeps one copy of concurrent identical uploads', async () => {
  const [first, second] = await Promise.all([uploadBackup(1), uploadBackup(1)]);
  expect(second).toEqual(first);
  expect(await server.api.listBackups({ sessionToken })).toEqual([first]);
});

test('reports a Drive rate limit as temporary, so that auto-backup stays on', async () => {
  await server.sendControl('drive', { email, action: 'rate-limit' });
  await expect(uploadBackup(1)).rejects.toMatchObject({ code: 'drive_unavailable', status: 503 });
  await server.sendControl('drive', { email, action: 'free' });
  expect(await uploadBackup(1)).toMatchObject({ videoCount: 1 });
});

test.each([
  ['insufficientPermissions', 'drive_access_revoked'],
  ['domainPolicy', 'drive_access_revoked'],
  ['rateLimitExceeded', 'drive_unavailable'],
  ['accessNotConfigured', 'drive_unavailable'],
])('maps the 403 reason %s to %s', async (reason, code) => {
  const intercept = (url) =>
    url.includes('/drive/v3/')
      ? Response.json({ error: { code: 403, errors: [{ reason }] } }, { status: 403 })
      : null;
  await expect(uploadBackup(1, await server.startApi({ intercept }))).rejects.toMatchObject({
    code,
  });
});

test('does not download a trashed backup', async () => {
  await uploadFiveBackups();
  await uploadBackup(6);
  const call = server.api.downloadBackup(getTrashedFiles()[0].id, { sessionToken });
  await expect(call).rejects.toMatchObject({ code: 'backup_not_found' });
});

test('does not download a file that is not a backup', async () => {
  await uploadBackup(1);
  const [folder] = server.getDriveFiles(email);
  await expect(server.api.downloadBackup(folder.id, { sessionToken })).rejects.toMatchObject({
    code: 'backup_not_found',
  });
});

test('refuses an oversized upload before reading its body', async () => {
  const [response] = await once(
    openUpload(server, { 'content-length': MAX_BACKUP_BYTES + 1 }),
    'response',
  );
  expect(response.statusCode).toBe(413);
  expect(await json(response)).toMatchObject({ code: 'backup_too_large' });
});

test('refuses an upload of unknown length', async () => {
  const [response] = await once(openUpload(server, { 'transfer-encoding': 'chunked' }), 'response');
  expect(response.statusCode).toBe(411);
});

describe('the memory limit for concurrent uploads', () => {
  let instance;
  let uploads;
  let sockets;
  let firstResponse;
  beforeEach(async () => {
    instance = await server.startApi();
    sockets = [];
    instance.app.server.on('connection', (socket) => sockets.push(socket));
    uploads = Array.from({ length: MAX_BUFFERED_BYTES / MAX_BACKUP_BYTES + 1 }, () =>
      openUpload(instance, { 'content-length': MAX_BACKUP_BYTES }),
    );
    [firstResponse] = await Promise.race(uploads.map((upload) => once(upload, 'response')));
  });

  test('refuses the upload that exceeds it', async () => {
    expect(await json(firstResponse)).toMatchObject({ code: 'backups_unavailable' });
  });

  test('is released when the clients disconnect', async () => {
    for (const upload of uploads) upload.destroy();
    const openSockets = sockets.filter((socket) => !socket.closed);
    await Promise.all(
      openSockets.map((socket) => new Promise((resolve) => socket.on('close', resolve))),
    );
    expect(await uploadBackup(1, instance)).toMatchObject({ videoCount: 1 });
  });
});
