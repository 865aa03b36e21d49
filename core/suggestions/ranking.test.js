import { filterModelSuggestions, findSuggestedTag, getSuggestionScore } from './ranking.js';

test.each([
  [0.6, { acceptCount: 0, rejectCount: 0 }, 0.6],
  [0.6, { acceptCount: 1, rejectCount: 0 }, 0.8],
  [0.6, { acceptCount: 0, rejectCount: 2 }, 0.3],
  [0.6, { acceptCount: 3, rejectCount: 1 }, 0.8],
  [0.9, { acceptCount: 8, rejectCount: 0 }, 1],
])('scores confidence %d with habit %j as %d', (confidence, habit, expectedScore) => {
  expect(getSuggestionScore(confidence, habit)).toBeCloseTo(expectedScore);
});

test.each(['adtech', 'AD-TECH', '#ad tech'])(
  'matches the suggestion %j to "Ad Tech"',
  (tagName) => {
    expect(findSuggestedTag([{ name: 'Ad Tech' }], tagName)).toEqual({ name: 'Ad Tech' });
  },
);

test('prefers the tag with the exact name to a near-duplicate', () => {
  expect(findSuggestedTag([{ name: 'Ad Tech' }, { name: 'AdTech' }], 'adtech')).toEqual({
    name: 'AdTech',
  });
});

test('drops a suggestion whose confidence is below 0.4', () => {
  const suggestions = [
    { tagName: 'Kept', confidence: 0.4 },
    { tagName: 'Dropped', confidence: 0.39 },
  ];
  expect(filterModelSuggestions(suggestions)).toEqual([suggestions[0]]);
});

test.each(['#', 'x'.repeat(31), 'road-trip'])('drops the unusable suggestion %j', (tagName) => {
  const suggestions = [
    { tagName: 'Road trip', confidence: 1 },
    { tagName, confidence: 1 },
  ];
  expect(filterModelSuggestions(suggestions)).toEqual([suggestions[0]]);
});
