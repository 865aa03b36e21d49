import { findUnsupportedScheme } from './index.js';

test.each([
  ['Get it at FTP://files.example.org/clip.mp4', 'ftp'],
  ['content://media/external/video/7', 'content'],
  ['mailto:chef@example.org', 'mailto'],
  ['htps://example.org/clip', 'htps'],
])('finds the scheme of %j', (text, expectedScheme) => {
  expect(findUnsupportedScheme(text)).toBe(expectedScheme);
});

test.each(['', 'https://', 'Note:buy noodles', 'Dinner at 7:30'])('returns null for %j', (text) => {
  expect(findUnsupportedScheme(text)).toBeNull();
});
