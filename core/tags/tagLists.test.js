import { filterTagsByName, getRecentTags, sortTagsByName } from './tagLists.js';

const createTags = (names) => names.map((name, index) => ({ name, lastUsedAt: index }));
const getNames = (tags) => tags.map((tag) => tag.name);

test('sorts names without regard to case or accents', () => {
  const tags = createTags(['Zoo', 'Été', 'apple', 'Film']);
  expect(getNames(sortTagsByName(tags))).toEqual(['apple', 'Été', 'Film', 'Zoo']);
});

test('returns the eight most recently used tags in name order', () => {
  expect(getNames(getRecentTags(createTags([...'ABJIHGFEDC'])))).toEqual([...'CDEFGHIJ']);
});

test('filters by a hashtag typed without accents', () => {
  expect(getNames(filterTagsByName(createTags(['Café tour', 'Travel']), '#CAFE'))).toEqual([
    'Café tour',
  ]);
});
