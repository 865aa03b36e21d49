import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { rm, stat, writeFile } from 'node:fs/promises';

import { sendGoogleError } from './googleErrors.js';
import { DRIVE_SCOPE } from './oauth.js';

// Drive may return fewer files than requested. Small pages keep the client's pagination in use.
const PAGE_SIZE = 4;

/** Returns a predicate for one term of a `q` parameter, or null for an unsupported term. */
function parseQueryTerm(term) {
  const trashed = term.match(/^trashed = (true|false)$/);
  if (trashed) return (file) => String(file.trashed) === trashed[1];
  const property = term.match(/^appProperties has \{ key='(\w+)' and value='(\w+)' \}$/);
  return property && ((file) => file.appProperties?.[property[1]] === property[2]);
}

function selectFields(file, fields = 'id,name,mimeType') {
  return Object.fromEntries(fields.split(',').map((name) => [name, file[name]]));
}

/** The part of the Drive API v3 that the server uses. */
export async function driveRoutes(app, { state }) {
  const uploadsById = new Map();

  function addFile(account, metadata) {
    const file = {
      id: randomUUID(),
      trashed: false,
      createdTime: new Date().toISOString(),
      ...metadata,
    };
    account.files.push(file);
    return file;
  }

  app.decorateRequest('account', null);
  app.decorateRequest('file', null);
  app.addHook('preHandler', async (request, reply) => {
    const grant = state.data.grants.find(
      ({ accessToken }) => request.headers.authorization === `Bearer ${accessToken}`,
    );
    if (!grant) return sendGoogleError(reply, 401, 'authError', 'Invalid Credentials');
    if (grant.scope !== DRIVE_SCOPE) {
      return sendGoogleError(reply, 403, 'insufficientPermissions', 'Insufficient Permission');
    }
    request.account = state.getAccount(grant.email);
    if (request.account.isRateLimited) {
      return sendGoogleError(reply, 403, 'userRateLimitExceeded', 'User Rate Limit Exceeded');
    }
    const { fileId } = request.params;
    request.file = request.account.files.find(({ id }) => id === fileId);
    if (fileId && !request.file) {
      return sendGoogleError(reply, 404, 'notFound', `File not found: ${fileId}.`);
    }
  });

  app.get('/drive/v3/about', async ({ account }) => ({ user: { emailAddress: account.email } }));

  app.get('/drive/v3/files', async ({ account, query }, reply) => {
    const predicates = query.q?.split(/ and (?!value=)/).map(parseQueryTerm) ?? [];
    if (predicates.includes(null)) return sendGoogleError(reply, 400, 'invalid', 'Invalid Value');

    const files = account.files.filter((file) => predicates.every((matches) => matches(file)));
    if (query.orderBy === 'createdTime desc') files.reverse();
    const start = Number(query.pageToken ?? 0);
    const end = start + PAGE_SIZE;
    const fileFields = query.fields?.match(/files\((.*)\)/)?.[1];
    return {
      files: files.slice(start, end).map((file) => selectFields(file, fileFields)),
      nextPageToken: end <= files.length ? String(end) : undefined,
    };
  });

  app.post('/drive/v3/files', async ({ account, body, query }) =>
    selectFields(addFile(account, body), query.fields),
  );

  app.get('/drive/v3/files/:fileId', async ({ file, query }, reply) => {
    if (query.alt !== 'media') return selectFields(file, query.fields);
    return reply.type(file.mimeType).send(createReadStream(state.getContentPath(file.id)));
  });

  app.patch('/drive/v3/files/:fileId', async ({ file, body, query }) => {
    // Nothing here restores from the trash, so the content only takes up disk space.
    if (body.trashed) await rm(state.getContentPath(file.id), { force: true });
    return selectFields(Object.assign(file, body), query.fields);
  });

  app.post('/upload/drive/v3/files', async ({ account, body, query }, reply) => {
    if (query.uploadType !== 'resumable')
      return sendGoogleError(reply, 400, 'invalid', 'Invalid Value');
    if (account.isFull) {
      const message = "The user's Drive storage quota has been exceeded.";
      return sendGoogleError(reply, 403, 'storageQuotaExceeded', message);
    }
    const id = randomUUID();
    uploadsById.set(id, { metadata: { ...body, id }, fields: query.fields });
    const url = `https://www.googleapis.com/upload/drive/v3/files?uploadType=resumable&upload_id=${id}`;
    return reply.header('location', url).send();
  });

  app.register(async (uploadApp) => {
    uploadApp.removeAllContentTypeParsers();
    uploadApp.addContentTypeParser('*', async (request, stream) => stream);

    uploadApp.put('/upload/drive/v3/files', async ({ account, body, query }, reply) => {
      const upload = uploadsById.get(query.upload_id);
      if (!upload) return sendGoogleError(reply, 404, 'notFound', 'Not Found');
      uploadsById.delete(query.upload_id);

      const path = state.getContentPath(upload.metadata.id);
      await writeFile(path, body);
      const size = String((await stat(path)).size);
      return selectFields(addFile(account, { ...upload.metadata, size }), upload.fields);
    });
  });
}
