import fc from 'fast-check';

import { TestApp } from '../../../test/support/app/TestApp.js';

/** The reference folds with this table alone, so it shares no code with the app. */
const FOLDED_FRAGMENTS = {
  a: 'a',
  A: 'a',
  É: 'e',
  'e\u0301': 'e',
  s: 's',
  ß: 'ss',
  Ø: 'o',
  ł: 'l',
  İ: 'i',
  ı: 'i',
  Ｚ: 'z',
  7: '7',
  Ж: 'ж',
  Й: 'й',
  и: 'и',
  Ά: 'α',
  ガ: 'ガ',
  ｶ: 'カ',
  東: '東',
  한: '한',
  م: 'م',
  कि: 'कि',
  क: 'क',
};
const TAG_NAMES = ['First', 'Second', 'Third'];

const foldFragments = (fragments) =>
  fragments.map((fragment) => FOLDED_FRAGMENTS[fragment]).join('');
const createTextArbitrary = (minLength, maxLength) =>
  fc.array(fc.constantFrom(...Object.keys(FOLDED_FRAGMENTS)), { minLength, maxLength });

const videoArbitrary = fc.record({
  title: createTextArbitrary(1, 6),
  author: createTextArbitrary(1, 3),
  note: createTextArbitrary(0, 4),
  platform: fc.constantFrom('vimeo', 'other'),
  tagNames: fc.subarray(TAG_NAMES),
});

const filterArbitrary = fc.record({
  query: createTextArbitrary(0, 2),
  platform: fc.constantFrom(null, 'vimeo', 'other'),
  tagNames: fc.subarray(TAG_NAMES),
  includesUntagged: fc.boolean(),
  sortOrder: fc.constantFrom('newest', 'oldest', 'title'),
});

function matchesFilter(video, { query, platform, tagNames, includesUntagged }) {
  const fields = [video.title, video.author, video.note];
  const matchesText = fields.some((field) => foldFragments(field).includes(foldFragments(query)));
  const matchesTags =
    (tagNames.length === 0 && !includesUntagged) ||
    (includesUntagged && video.tagNames.length === 0) ||
    tagNames.some((name) => video.tagNames.includes(name));
  return matchesText && matchesTags && (!platform || platform === video.platform);
}

function getExpectedIds(videosOldestFirst, filter) {
  const matches = videosOldestFirst.filter((video) => matchesFilter(video, filter));
  const getTitleKey = (video) => `${foldFragments(video.title)}\0${video.id}`;
  if (filter.sortOrder === 'newest') matches.reverse();
  if (filter.sortOrder === 'title')
    matches.sort((left, right) => (getTitleKey(left) < getTitleKey(right) ? -1 : 1));
  return matches.map((video) => video.id);
}

async function storeVideos(app, videos, tagIdsByName) {
  const storedVideos = [];
  for (const [index, video] of videos.entries()) {
    const url = video.platform === 'vimeo' ? `https://vimeo.com/${900_000 + index}` : undefined;
    const id = await app.addVideo({
      url,
      title: video.title.join(''),
      authorName: video.author.join(''),
    });
    await app.services.library.setNote(id, video.note.join(''));
    for (const name of video.tagNames) await app.services.tags.addTag([id], tagIdsByName[name]);
    storedVideos.push({ ...video, id });
  }
  return storedVideos;
}

async function readAllPages(app, filter, cursor = null) {
  const { videoIds, nextCursor } = await app.services.library.getVideoPage(filter, { cursor });
  return nextCursor ? [...videoIds, ...(await readAllPages(app, filter, nextCursor))] : videoIds;
}

test('search, filters, sorting and paging agree with a naive reference', async () => {
  const property = fc.asyncProperty(
    fc.array(videoArbitrary, { minLength: 50, maxLength: 130 }),
    fc.array(filterArbitrary, { minLength: 40, maxLength: 40 }),
    async (videos, filters) => {
      const app = await TestApp.start();
      const tagIdsByName = {};
      for (const name of TAG_NAMES) tagIdsByName[name] = await app.addTag(name);
      const storedVideos = await storeVideos(app, videos, tagIdsByName);

      for (const filter of filters) {
        const tagIds = filter.tagNames.map((name) => tagIdsByName[name]);
        const actualIds = await readAllPages(app, {
          ...filter,
          tagIds,
          searchText: filter.query.join(''),
        });
        expect(actualIds).toEqual(getExpectedIds(storedVideos, filter));
      }
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 15, endOnFailure: true });
});
