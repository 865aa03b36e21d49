import { getGridLayout } from './gridLayout.js';

test.each([
  [320, 1, 2],
  [390, 1, 2],
  [390, 2, 1],
  [820, 1, 4],
  [820, 2, 2],
])('a width of %d at font scale %d has %d columns', (width, fontScale, expectedCount) => {
  expect(getGridLayout(width, fontScale).columnCount).toBe(expectedCount);
});

test('the text area of a card grows with the font scale', () => {
  expect(getGridLayout(390, 2).detailsHeight - getGridLayout(390, 1).detailsHeight).toBe(70);
});
