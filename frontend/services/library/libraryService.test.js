import { TestApp } from '../../../test/support/app/TestApp.js';

let app;
let library;
beforeEach(async () => {
  app = await TestApp.start();
  library = app.services.library;
});

describe('search', () => {
  test.each(['CREME', 'kitchen', 'sunday'])(
    'finds %j in the title, author or note',
    async (searchText) => {
      const videoId = await app.addVideo({ title: 'Crème brûlée', authorName: 'Small Kitchen' });
      await library.setNote(videoId, 'For Sunday');
      await app.addVideo({ title: 'Other' });
      expect(await app.findTitles({ searchText })).toEqual(['Crème brûlée']);
    },
  );

  test.each(['%', '_', "'", '"', '\\'])('treats %s as plain text', async (character) => {
    await app.addVideo({ title: `a${character}b` });
    await app.addVideo({ title: 'axb' });
    expect(await app.findTitles({ searchText: character })).toEqual([`a${character}b`]);
  });

  test('does not match across the title and the author', async () => {
    await app.addVideo({ title: 'Red', authorName: 'Panda' });
    expect(await app.findTitles({ searchText: 'red panda' })).toEqual([]);
  });

  test('sorts A–Z without regard to case or accents', async () => {
    for (const title of ['Zebra', 'Éclair', 'apple', 'Fig']) await app.addVideo({ title });
    expect(await app.findTitles({ sortOrder: 'title' })).toEqual([
      'apple',
      'Éclair',
      'Fig',
      'Zebra',
    ]);
  });
});

describe('editing', () => {
  let videoId;
  beforeEach(async () => {
    videoId = await app.addVideo({ title: 'Fetched' });
  });

  test('restores the fetched title when the title is emptied', async () => {
    await library.setTitle(videoId, 'Mine');
    await library.setTitle(videoId, '  ');
    expect(await app.getVideo(videoId)).toMatchObject({ title: 'Fetched', titleEdited: false });
  });

  test('accepts a note of 500 code points', async () => {
    await library.setNote(videoId, '🍝'.repeat(500));
    expect((await app.getVideo(videoId)).note).toBe('🍝'.repeat(500));
  });

  test('rejects a note of 501 characters', async () => {
    await expect(library.setNote(videoId, 'a'.repeat(501))).rejects.toMatchObject({
      details: { message: 'A note can have up to 500 characters' },
    });
  });

  test('stores pasted text without its control characters', async () => {
    await library.setNote(videoId, 'One\r\nTwo\u0000 \ud83d');
    expect((await app.getVideo(videoId)).note).toBe('One\nTwo');
  });

  test.each(['setTitle', 'setNote'])('%s moves updatedAt', async (methodName) => {
    await app.clock.advanceTime(1000);
    await library[methodName](videoId, 'Text');
    expect((await app.getVideo(videoId)).updatedAt).toBe(app.clock.getTime());
  });
});
