import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { crypto } from './crypto.js';

const DIRECTORY_NAME = 'thumbnails';
const THUMBNAIL_HEIGHT = 480;
const JPEG_QUALITY = 0.7;
const MAX_DOWNLOAD_BYTES = 10 * 2 ** 20;

function deleteIfPresent(entry) {
  if (entry.exists) entry.delete();
}

function downloadImage(url, destination, signal) {
  const sizeController = new AbortController();
  return File.downloadFileAsync(url, destination, {
    signal: AbortSignal.any([signal, sizeController.signal]),
    onProgress({ bytesWritten }) {
      if (bytesWritten > MAX_DOWNLOAD_BYTES) sizeController.abort();
    },
  });
}

async function resizeImage(file) {
  const image = await ImageManipulator.manipulate(file.uri)
    .resize({ height: THUMBNAIL_HEIGHT })
    .renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return new File(uri);
}

/** Keeps thumbnails whose URLs expire. Paths are relative: iOS moves the documents on updates. */
export const thumbnailStore = {
  /** Stores a small copy of the image at `url` and resolves with its path. */
  async saveFile(url, { signal }) {
    const fileId = crypto.generateId();
    const path = `${DIRECTORY_NAME}/${fileId}.jpg`;
    const originalFile = new File(Paths.cache, fileId);
    try {
      await downloadImage(url, originalFile, signal);
      const resizedFile = await resizeImage(originalFile);
      new Directory(Paths.document, DIRECTORY_NAME).create({ idempotent: true });
      await resizedFile.move(new File(Paths.document, path));
      return path;
    } finally {
      deleteIfPresent(originalFile);
    }
  },

  async deleteFiles(paths) {
    for (const path of paths) deleteIfPresent(new File(Paths.document, path));
  },

  async deleteAllFiles() {
    deleteIfPresent(new Directory(Paths.document, DIRECTORY_NAME));
    await Image.clearDiskCache();
  },

  getFileUri: (path) => Paths.join(Paths.document, path),
  getRemoteUri: (url) => url,
};
