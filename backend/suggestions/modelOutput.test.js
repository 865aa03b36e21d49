import { parseModelOutput } from './modelOutput.js';

const parseFields = (fields) => parseModelOutput(JSON.stringify({ suggestions: [], ...fields }));

test('keeps the five most confident suggestions, in order', () => {
  const suggestions = [1, 7, 3, 6, 2, 5, 4].map((rank) => ({
    tagName: `${rank}`,
    confidence: rank / 10,
  }));
  const tagNames = parseFields({ suggestions }).suggestions.map(({ tagName }) => tagName);
  expect(tagNames).toEqual(['7', '6', '5', '4', '3']);
});

test('keeps the most confident spelling of a repeated name, normalized', () => {
  const suggestions = [
    { tagName: 'street food', confidence: 0.5 },
    { tagName: ' #Street  Food', confidence: 0.8 },
  ];
  expect(parseFields({ suggestions }).suggestions).toEqual([
    { tagName: 'Street Food', confidence: 0.8 },
  ]);
});

test.each([
  { tagName: '#', confidence: 0.5 },
  { tagName: 'a'.repeat(31), confidence: 0.5 },
  { tagName: 'Jazz', confidence: 90 },
  { tagName: 'Jazz' },
  'Jazz',
  null,
])('drops the invalid suggestion %j', (invalid) => {
  const valid = { tagName: 'Music', confidence: 0.7 };
  expect(parseFields({ suggestions: [invalid, valid] }).suggestions).toEqual([valid]);
});

test.each([
  ['EN', 'en'],
  ['pt-BR', 'pt'],
  ['und', null],
  ['English', null],
  [undefined, null],
])('reads the language %s as %s', (language, expected) => {
  expect(parseFields({ language }).language).toBe(expected);
});

test.each([
  ['Recipe', 'recipe'],
  ['asmr', 'other'],
  [undefined, 'other'],
])('reads the content type %s as %s', (contentType, expected) => {
  expect(parseFields({ contentType }).contentType).toBe(expected);
});

test.each(['Here are some tags', '{}', '[]', null])('throws for the output %j', (text) => {
  expect(() => parseModelOutput(text)).toThrow();
});
