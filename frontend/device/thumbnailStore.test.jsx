import { File, Paths } from 'expo-file-system';

import { thumbnailStore } from './thumbnailStore.js';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn() } }));
jest.mock('expo-image-manipulator', () => {
  const fileSystem = require('expo-file-system');
  function createImage(sourceUri, { height }) {
    async function saveAsync() {
      const file = new fileSystem.File(fileSystem.Paths.cache, 'resized.jpg');
      file.write(`${await new fileSystem.File(sourceUri).text()} at ${height}`);
      return { uri: file.uri };
    }
    return { renderAsync: async () => ({ saveAsync }) };
  }
  return {
    SaveFormat: { JPEG: 'jpeg' },
    ImageManipulator: { manipulate: (uri) => ({ resize: (size) => createImage(uri, size) }) },
  };
});

const saveThumbnail = () =>
  thumbnailStore.saveFile('https://cdn.example/1.jpg', { signal: new AbortController().signal });
const getStoredFile = (path) => new File(thumbnailStore.getFileUri(path));

beforeEach(() => {
  jest
    .spyOn(File, 'downloadFileAsync')
    .mockImplementation(async (_url, file) => file.write('picture'));
});

test('stores a resized copy at a path relative to the documents directory', async () => {
  const path = await saveThumbnail();

  expect(await new File(Paths.document, path).text()).toBe('picture at 480');
});

test('leaves nothing in the cache directory', async () => {
  await saveThumbnail();

  expect(Paths.cache.list()).toEqual([]);
});

test('deletes the named files and ignores a missing one', async () => {
  const paths = [await saveThumbnail(), await saveThumbnail()];
  await thumbnailStore.deleteFiles(['thumbnails/missing.jpg', paths[0]]);

  expect(paths.map((path) => getStoredFile(path).exists)).toEqual([false, true]);
});

test('deletes every file', async () => {
  const path = await saveThumbnail();
  await thumbnailStore.deleteAllFiles();

  expect(getStoredFile(path).exists).toBe(false);
});
