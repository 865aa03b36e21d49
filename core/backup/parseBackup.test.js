import {
  buildBackupTag,
  buildBackupText,
  buildBackupVideo,
  buildBackupVideoTag,
} from '../../test/support/backupFiles.js';
import { parseBackup } from './parseBackup.js';

const VALID_TEXT = buildBackupText({
  videos: [buildBackupVideo('a', { note: 'Line one\nLine two' })],
  tags: [buildBackupTag('Été')],
  videoTags: [buildBackupVideoTag('a', 'Été')],
});

function reverseKeys(_key, value) {
  return value?.constructor?.name === 'Object'
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;
}

test('reads a file that has only the required fields', () => {
  expect(parseBackup(VALID_TEXT).backup.library).toMatchObject({
    videos: [{ id: 'a', title: 'Video a', fetchedTitle: 'Video a', titleEdited: false }],
    tags: [{ name: 'Été' }],
    videoTags: [{ videoId: 'a', tagId: 'Été' }],
  });
});

test.each([
  ['a byte order mark', `\ufeff${VALID_TEXT}`],
  [
    'indentation and CRLF',
    JSON.stringify(JSON.parse(VALID_TEXT), null, '\t').replaceAll('\n', '\r\n'),
  ],
  ['another key order', JSON.stringify(JSON.parse(VALID_TEXT), reverseKeys)],
])('reads a file saved again with %s', (_description, text) => {
  expect(parseBackup(text)).toEqual(parseBackup(VALID_TEXT));
});

test('normalizes a note and an edited title like typed ones', () => {
  const video = buildBackupVideo('a', {
    title: 'My\ttitle\u0000',
    titleEdited: true,
    note: 'A\r\nB',
  });
  const { videos } = parseBackup(buildBackupText({ videos: [video] })).backup.library;
  expect(videos).toMatchObject([{ title: 'My title', note: 'A\nB' }]);
});

test('reports an unknown schema version before checking anything else', () => {
  expect(parseBackup('{"schemaVersion":2}').error).toBe('backup_too_new');
});

test.each([
  ['no content', ''],
  ['truncated JSON', VALID_TEXT.slice(0, -20)],
  ['JSON of another shape', 'null'],
  [
    'a link without a host',
    buildBackupText({ videos: [{ ...buildBackupVideo('a'), url: 'https://' }] }),
  ],
  [
    'a script link',
    buildBackupText({ videos: [buildBackupVideo('a', { url: 'javascript:alert(1)' })] }),
  ],
  [
    'an over-long link',
    buildBackupText({
      videos: [buildBackupVideo('a', { url: `https://a.example/${'x'.repeat(2048)}` })],
    }),
  ],
  [
    'a local thumbnail',
    buildBackupText({ videos: [buildBackupVideo('a', { thumbnailUrl: 'file:///a.jpg' })] }),
  ],
  [
    'an invalid date',
    buildBackupText({ videos: [buildBackupVideo('a', { createdAt: 'Monday' })] }),
  ],
  ['an invalid color', buildBackupText({ tags: [buildBackupTag('Tag', { color: 'red' })] })],
  ['a duplicate id', buildBackupText({ videos: [buildBackupVideo('a'), buildBackupVideo('a')] })],
  ['a dangling reference', buildBackupText({ videoTags: [buildBackupVideoTag('a', 'b')] })],
])('reports a file with %s as damaged', (_description, text) => {
  expect(parseBackup(text).error).toBe('backup_damaged');
});

test('merges two videos that the current link rules make equal', () => {
  const text = buildBackupText({
    videos: [
      buildBackupVideo('a', { url: 'https://youtu.be/abcdefghijk', note: 'First' }),
      buildBackupVideo('b', { url: 'https://youtube.com/shorts/abcdefghijk', note: 'Second' }),
    ],
    tags: [buildBackupTag('Tag')],
    videoTags: [buildBackupVideoTag('b', 'Tag')],
  });
  expect(parseBackup(text).backup.library).toMatchObject({
    videos: [{ id: 'a', platform: 'youtube', note: 'First\n\nSecond' }],
    videoTags: [{ videoId: 'a', tagId: 'Tag' }],
  });
});
