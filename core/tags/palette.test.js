import { getNextTagColor, TAG_PALETTE } from './palette.js';

test('has 12 distinct colors', () => {
  expect(new Set(TAG_PALETTE.map(({ color }) => color)).size).toBe(12);
});

test('breaks a tie by palette order', () => {
  expect(getNextTagColor([TAG_PALETTE[0], TAG_PALETTE[2]])).toBe(TAG_PALETTE[1].color);
});

test('returns the least used color', () => {
  const tags = [...TAG_PALETTE, ...TAG_PALETTE.toSpliced(7, 1)];
  expect(getNextTagColor(tags)).toBe(TAG_PALETTE[7].color);
});
