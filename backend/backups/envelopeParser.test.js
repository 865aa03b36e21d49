import { createEnvelopeParser } from './envelopeParser.js';

function parseChunks(chunks) {
  const documents = [];
  const parser = createEnvelopeParser((document) => documents.push(document));
  for (const chunk of chunks) parser.write(chunk);
  return documents[0];
}

test('discards rows and keeps the envelope, wherever the chunks split', () => {
  const envelope = { appVersion: '1.0 β', restoredBackups: [{ installId: 'a' }] };
  const bytes = Buffer.from(JSON.stringify({ videos: [{ title: '🍮' }, {}], ...envelope }));
  const chunks = [...bytes].map((byte) => Uint8Array.of(byte));
  expect(parseChunks(chunks)).toEqual({ videos: [null, null], ...envelope });
});

test('accepts 50,000 videos with 20 tags each', () => {
  const text = JSON.stringify({
    videos: Array(50_000).fill({}),
    videoTags: Array(1_000_000).fill({}),
  });
  expect(parseChunks([text]).videos).toHaveLength(50_000);
});

test.each([
  ['deep nesting', '['.repeat(200_000)],
  ['an oversized row', `{"videos":[[${'{},'.repeat(100_000)}`],
  ['an oversized envelope', `{"restoredBackups":[${'{},'.repeat(100_000)}`],
  ['too many rows', `{"videos":[${'0,'.repeat(2_000_001)}`],
])('stops at %s', (description, text) => {
  expect(() => parseChunks([text])).toThrow(/exceed/);
});
