import { randomUUID } from 'node:crypto';

import { validateEnvelope } from '@tuckreel/backend/backups/envelope.js';
import {
  isSameBackup,
  selectRetainedBackups,
  sortNewestFirst,
} from '@tuckreel/backend/backups/retention.js';
import { checkBackupSize } from '@tuckreel/backend/backups/uploadLimits.js';
import { backupListSchema, backupSummarySchema } from '@tuckreel/core/schemas/backupEnvelope.js';

import { createApiError } from './errors.js';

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
  try {
    checkBackupSize(Buffer.byteLength(text));
    // `trimStart` also removes a byte-order mark.
    return validateEnvelope(JSON.parse(text.trimStart()));
  } catch (error) {
    throw createApiError(error.code ?? 'invalid_request');
  }
}
