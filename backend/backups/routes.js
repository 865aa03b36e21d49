import { backupListSchema, backupSummarySchema } from '@tuckreel/core/schemas/backupEnvelope.js';

import { HttpError } from '../errors.js';
import { sortNewestFirst } from './retention.js';
import { saveBackup } from './saveBackup.js';
import { checkBackupSize, createUploadLimiter } from './uploadLimits.js';
import { readUpload } from './uploadReader.js';

const FILE_ID_PATTERN = /^[\w-]+$/;

/** Relays backups between the app and the session's own drive. The server keeps no copy. */
export async function backupRoutes(app, { hooks, driveClient }) {
  const limitUpload = createUploadLimiter();
  const openStorage = (request) => driveClient.openBackupStorage(request.driveSession.refreshToken);

  app.addHook('preParsing', hooks.requireSession);
  // Passes the request stream to the handler as `request.body`.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', async (request, stream) => stream);

  app.get('/backups', { schema: { response: { 200: backupListSchema } } }, async (request) =>
    sortNewestFirst(await openStorage(request).listBackups()),
  );

  app.post(
    '/backups',
    { preParsing: hooks.requirePremium, schema: { response: { 201: backupSummarySchema } } },
    async (request, reply) => {
      const backup = await limitUpload(request, async () => {
        const upload = await readUpload(request.body);
        return saveBackup(upload, { storage: openStorage(request), log: request.log });
      });
      return reply.code(201).send(backup);
    },
  );

  app.get('/backups/:id', { exposeHeadRoute: false }, async (request, reply) => {
    const { id } = request.params;
    const storage = openStorage(request);
    const backup = FILE_ID_PATTERN.test(id) && (await storage.findBackup(id));
    if (!backup) throw new HttpError(404, 'backup_not_found', 'The drive has no such backup.');
    checkBackupSize(backup.byteCount);

    const content = await storage.downloadBackup(backup);
    return reply
      .type('application/json; charset=utf-8')
      .header('content-length', backup.byteCount)
      .send(content);
  });
}
