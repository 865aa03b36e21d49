import {
  BACKUP_SCHEMA_VERSION,
  backupEnvelopeSchema,
} from '@tuckreel/core/schemas/backupEnvelope.js';

import { HttpError } from '../errors.js';
import { createEnvelopeParser } from './envelopeParser.js';

/**
 * Reads and validates an uploaded backup.
 *
 * @param {import('node:stream').Readable} body
 * @returns {Promise<{ envelope: object, chunks: Buffer[], byteCount: number }>} The envelope's
 *   row arrays have their true lengths, but hold nulls.
 */
export async function readUpload(body) {
  let document;
  const parser = createEnvelopeParser((value) => {
    document = value;
  });

  const chunks = [];
  let byteCount = 0;
  try {
    // Destroying the request stream would close the socket before the error response is sent.
    for await (const chunk of body.iterator({ destroyOnReturn: false })) {
      parser.write(chunk);
      chunks.push(chunk);
      byteCount += chunk.length;
    }
  } catch {
    document = undefined;
    body.resume();
  }
  return { envelope: parseEnvelope(document), chunks, byteCount };
}

function parseEnvelope(document) {
  if (document === undefined) {
    throw new HttpError(400, 'invalid_request', 'body is not a complete JSON backup file');
  }
  if (document?.schemaVersion > BACKUP_SCHEMA_VERSION) {
    throw new HttpError(422, 'backup_newer_version', 'Backup from a newer version');
  }
  const { data: envelope, error } = backupEnvelopeSchema.safeParse(document);
  if (error) {
    const [{ path, message }] = error.issues;
    throw new HttpError(400, 'invalid_request', `${['body', ...path].join('/')} ${message}`);
  }
  if (envelope.videos.length === 0) {
    throw new HttpError(422, 'backup_empty', 'An empty library is not backed up.');
  }
  return envelope;
}
