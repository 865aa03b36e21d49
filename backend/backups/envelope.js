import {
  BACKUP_SCHEMA_VERSION,
  backupEnvelopeSchema,
} from '@tuckreel/core/schemas/backupEnvelope.js';

import { HttpError } from '../errors.js';

/** Validates the top level of a parsed backup. `document` is undefined for malformed JSON. */
export function validateEnvelope(document) {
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
