import { Readable } from 'node:stream';

import { drive } from '@googleapis/drive';
import { z } from 'zod';

import { convertDriveError, withDriveErrors } from './driveErrors.js';

const FOLDER_NAME = 'Tuckreel Backups';
const FOLDER_MIME_TYPE = 'application/vnd.google-apps.folder';
const FILE_FIELDS = 'id,size,trashed,appProperties';
const MAX_PAGE_COUNT = 10;

const filePageSchema = z.object({
  files: z.array(z.looseObject({ id: z.string() })),
  nextPageToken: z.string().optional(),
});

// Files are identified by `appProperties`, which survive a rename and need no download to read.
const backupFileSchema = z
  .object({
    id: z.string(),
    size: z.coerce.number().int(),
    trashed: z.literal(false),
    appProperties: z.object({
      kind: z.literal('backup'),
      installId: z.string(),
      createdAt: z.iso.datetime(),
      videoCount: z.coerce.number().int().nonnegative(),
    }),
  })
  .transform(({ id, size, appProperties }) => ({ id, byteCount: size, ...appProperties }));

/**
 * @typedef {{ id: string, installId: string, createdAt: string, videoCount: number,
 *   byteCount: number }} StoredBackup
 */

/** The backup files of the one account that `auth` has access to. */
export function createBackupStorage({ auth, createTransferFetch }) {
  const { files } = drive({ version: 'v3', auth });

  async function listFiles(kind) {
    const results = [];
    let pageToken;
    for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex += 1) {
      const { data } = await files.list({
        q: `appProperties has { key='kind' and value='${kind}' } and trashed = false`,
        orderBy: 'createdTime desc',
        fields: `nextPageToken,files(${FILE_FIELDS})`,
        pageToken,
      });
      const page = filePageSchema.parse(data);
      results.push(...page.files);
      pageToken = page.nextPageToken;
      if (!pageToken) return results;
    }
    throw new RangeError(`File list exceeds ${MAX_PAGE_COUNT} pages`);
  }

  async function findOrCreateFolderId() {
    const [folder] = await listFiles('folder');
    if (folder) return folder.id;
    const { data } = await files.create({
      requestBody: {
        name: FOLDER_NAME,
        mimeType: FOLDER_MIME_TYPE,
        appProperties: { kind: 'folder' },
      },
      fields: 'id',
    });
    return z.string().parse(data.id);
  }

  /** @returns {Promise<StoredBackup[]>} In upload order, latest first. */
  async function listBackups() {
    const backupFiles = await listFiles('backup');
    return backupFiles.flatMap((file) => backupFileSchema.safeParse(file).data ?? []);
  }

  /** @returns {Promise<StoredBackup | null>} */
  async function findBackup(fileId) {
    try {
      const { data } = await files.get({ fileId, fields: FILE_FIELDS });
      z.string().parse(data.id);
      return backupFileSchema.safeParse(data).data ?? null;
    } catch (error) {
      if (error.response?.data?.error?.code === 404) return null;
      throw error;
    }
  }

  /** The client library has no resumable upload, which Drive prescribes above 5 MB. */
  async function uploadBackup({ installId, createdAt, videoCount, chunks, byteCount }) {
    const session = await auth.request({
      method: 'POST',
      url: 'https://www.googleapis.com/upload/drive/v3/files',
      params: { uploadType: 'resumable', fields: FILE_FIELDS },
      headers: { 'x-upload-content-length': String(byteCount) },
      data: {
        name: `tuckreel-backup-${createdAt.replaceAll(':', '-')}.json`,
        mimeType: 'application/json',
        parents: [await findOrCreateFolderId()],
        appProperties: { kind: 'backup', installId, createdAt, videoCount: String(videoCount) },
      },
    });
    const { data } = await auth.request({
      method: 'PUT',
      url: session.headers.get('location'),
      headers: { 'content-type': 'application/json', 'content-length': String(byteCount) },
      data: Readable.from(chunks),
      fetchImplementation: createTransferFetch(),
    });
    const backup = backupFileSchema.parse(data);
    if (backup.byteCount === byteCount) return backup;

    await trashBackup(backup);
    throw new RangeError(`Drive stored ${backup.byteCount} of ${byteCount} bytes`);
  }

  /** @returns {Promise<Readable>} A stream that fails unless it has exactly `byteCount` bytes. */
  async function downloadBackup({ id, byteCount }) {
    const { data } = await files.get(
      { fileId: id, alt: 'media' },
      { responseType: 'stream', fetchImplementation: createTransferFetch(byteCount) },
    );
    return Readable.from(readCompleteBody(data, byteCount), { objectMode: false });
  }

  async function trashBackup({ id }) {
    await files.update({ fileId: id, requestBody: { trashed: true }, fields: 'id' });
  }

  return {
    listBackups: withDriveErrors(listBackups),
    findBackup: withDriveErrors(findBackup),
    uploadBackup: withDriveErrors(uploadBackup),
    downloadBackup: withDriveErrors(downloadBackup),
    trashBackup: withDriveErrors(trashBackup),
  };
}

async function* readCompleteBody(body, expectedByteCount) {
  let byteCount = 0;
  try {
    for await (const chunk of body) {
      byteCount += chunk.length;
      yield chunk;
    }
    if (byteCount < expectedByteCount) {
      throw new RangeError(`Drive sent ${byteCount} of ${expectedByteCount} bytes`);
    }
  } catch (error) {
    throw convertDriveError(error);
  }
}
