// The fixtures are files written by released versions. They are never regenerated or edited.
import { readFileSync } from 'node:fs';

import Sqlite from 'better-sqlite3';

import { restoreText } from './support/app/restoreText.js';
import { TestApp } from './support/app/TestApp.js';

const readFixture = (name) => readFileSync(new URL(`fixtures/${name}`, import.meta.url));

function openDatabaseFixture() {
  return TestApp.start({ sqlite: new Sqlite(readFixture('v1/library.db')), isOnline: false });
}

async function restoreBackupFixture() {
  const app = await TestApp.start({ isOnline: false });
  await restoreText(app, readFixture('v1/backup.json').toString(), 'replace');
  return app;
}

describe.each([
  ['device database', openDatabaseFixture],
  ['backup file', restoreBackupFixture],
])('a version 1 %s', (_format, openFixture) => {
  let app;
  beforeEach(async () => {
    app = await openFixture();
  });

  test('has its videos', async () => {
    expect(await app.findVideos({ sortOrder: 'oldest' })).toMatchObject([
      {
        url: 'https://youtu.be/kY0t0_3dAys?t=250',
        title: 'Kyoto plan 京都',
        titleEdited: true,
        fetchedTitle: 'Three days in Kyoto',
        authorName: 'Slow Trains',
        note: 'Rail pass tip\nat 4:10',
        createdAt: Date.parse('2027-01-01T00:00:00Z'),
        updatedAt: Date.parse('2027-01-01T00:01:00Z'),
      },
      {
        platform: 'tiktok',
        thumbnailUrl: 'https://cdn.example/pasta.jpg?x-expires=1',
        language: 'en',
        contentType: 'recipe',
      },
      { metaStatus: 'pending' },
    ]);
  });

  test('has its tags', async () => {
    expect(await app.services.tags.listTags()).toMatchObject([
      { name: 'Cooking', color: '#EF4444', videoCount: 1 },
      { name: 'Été', color: '#0EA5E9', videoCount: 1 },
    ]);
  });

  test('has its habits', () => {
    expect(app.getRows('tagHabits')).toMatchObject([{ acceptCount: 1 }]);
    expect(app.getRows('nameRejections')).toMatchObject([
      { suggestionKey: 'foodtrend', rejectCount: 1 },
    ]);
  });

  test('is searchable', async () => {
    expect(await app.findTitles({ searchText: 'RAIL' })).toEqual(['Kyoto plan 京都']);
  });

  test.each(['https://vm.tiktok.com/ZMpasta12/', 'https://youtube.com/shorts/kY0t0_3dAys'])(
    'recognizes %s',
    async (url) => {
      expect(await app.shareText(url)).toMatchObject({ status: 'duplicate' });
    },
  );

  test('resumes its pending lookup', async () => {
    await app.setOnline(true);
    expect(app.getApiCalls('fetchMetadata')).toEqual(['https://videos.example/watch/1']);
  });
});

test('a version 1 device database has its settings', async () => {
  const app = await openDatabaseFixture();
  expect(await app.getSettings()).toMatchObject({ autoBackup: true, isDriveConnected: true });
});
