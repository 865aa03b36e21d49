import { randomUUID } from 'node:crypto';

import {
  isSameBackup,
  selectRetainedBackups,
  sortNewestFirst,
} from '@tuckreel/backend/backups/retention.js';
import {
  BACKUP_SCHEMA_VERSION,
  MAX_BACKUP_BYTES,
  backupEnvelopeSchema,
  backupListSchema,
  backupSummarySchema,
} from '@tuckreel/core/schemas/backupEnvelope.js';

import { createApiError, parseRequest } from './errors.js';

/** The backups of one drive account. */
export function createBackupStore() {
  let backups = [];

  return {
    listBackups: () => backupListSchema.parse(sortNewestFirst(backups)),

    saveBackup(text) {
      const envelope = parseEnvelope(text);
      const upload = {
        id: randomUUID(),
        installId: envelope.installId,
        createdAt: new Date(envelope.createdAt).toISOString(),
        videoCount: envelope.videos.length,
        text,
      };
      backups = selectRetainedBackups([upload, ...backups], envelope);
      return backupSummarySchema.parse(backups.find((backup) => isSameBackup(backup, envelope)));
    },

    getBackup(id) {
      const backup = backups.find((candidate) => candidate.id === id);
      if (!backup) throw createApiError('backup_not_found');
      return backup;
    },
  };
}

function parseEnvelope(text) {
  if (Buffer.byteLength(text) > MAX_BACKUP_BYTES) throw createApiError('backup_too_large');
  let file;
  try {
    file = JSON.parse(text.trimStart());
  } catch {
    throw createApiError('invalid_request');
  }
  if (file?.schemaVersion > BACKUP_SCHEMA_VERSION) throw createApiError('backup_newer_version');
  const envelope = parseRequest(backupEnvelopeSchema, file);
  if (envelope.videos.length === 0) throw createApiError('backup_empty');
  return envelope;
}
