import { getTagNameKey, tagInputSchema, tagNameSchema } from './tag.js';

test.each([
  ['Cooking', 'cooking'],
  ['ÉTÉ', 'été'],
  ['été', 'e\u0301te\u0301'],
  ['work', '#work'],
  ['work', ' # work\u200e '],
  ['仕事', '＃仕事'],
  ['Road trip', 'road \t  trip'],
])('treats %j and %j as one tag', (left, right) => {
  expect(getTagNameKey(left)).toBe(getTagNameKey(right));
});

test.each([
  ['été', 'ete'],
  ['C#', 'C'],
])('treats %j and %j as two tags', (left, right) => {
  expect(getTagNameKey(left)).not.toBe(getTagNameKey(right));
});

test.each(['a', 'a'.repeat(30), '🍝'.repeat(30), '#️⃣', '👩‍🍳'])(
  'accepts the name %j unchanged',
  (name) => {
    expect(tagNameSchema.parse(name)).toBe(name);
  },
);

test('counts the length of a name after NFC', () => {
  expect(tagNameSchema.parse('e\u0301'.repeat(30))).toBe('é'.repeat(30));
});

test.each(['', '   ', '#', '\u200b', 'a'.repeat(31)])('rejects the name %j', (name) => {
  expect(tagNameSchema.safeParse(name).success).toBe(false);
});

test.each(['red', '#FFF', 'url(https://example.com)'])('rejects the color %j', (color) => {
  expect(tagInputSchema.safeParse({ name: 'Cooking', color }).success).toBe(false);
});
