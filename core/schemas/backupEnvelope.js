import { z } from 'zod';

export const BACKUP_SCHEMA_VERSION = 1;

/** Admits 50,000 videos at 2 KiB each, about three times the size of a typical tagged video. */
export const MAX_BACKUP_BYTES = 100 * 1024 * 1024;

const timestampSchema = z.iso.datetime({ offset: true });

/** The top level of a backup file. The server checks only this; the app also checks the rows. */
export const backupEnvelopeSchema = z.object({
  schemaVersion: z.literal(BACKUP_SCHEMA_VERSION),
  createdAt: timestampSchema,
  appVersion: z.string(),
  installId: z.guid(),
  /** The backups of other installs that this install has restored. */
  restoredBackups: z
    .array(z.object({ installId: z.guid(), createdAt: timestampSchema }))
    .default([]),
  videos: z.array(z.unknown()),
  tags: z.array(z.unknown()),
  videoTags: z.array(z.unknown()),
  habits: z.array(z.unknown()),
});

export const backupSummarySchema = z.object({
  id: z.string().min(1),
  createdAt: timestampSchema,
  videoCount: z.int().nonnegative(),
});

export const backupListSchema = z.array(backupSummarySchema);
