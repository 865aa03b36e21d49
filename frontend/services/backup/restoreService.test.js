import { dumpLibrary } from '../../../test/support/app/dumpLibrary.js';
import { flushPromises } from '../../../test/support/app/fakeClock.js';
import { holdCalls } from '../../../test/support/app/fakeDevice.js';
import { restoreText } from '../../../test/support/app/restoreText.js';
import { getVideoUrl, TestApp } from '../../../test/support/app/TestApp.js';
import {
  buildBackupTag,
  buildBackupText,
  buildBackupVideo,
  buildBackupVideoTag,
  EARLIER_TIME,
  LATER_TIME,
} from '../../../test/support/backupFiles.js';

const OTHER_LIBRARY_TEXT = buildBackupText({
  videos: [buildBackupVideo('remote')],
  tags: [buildBackupTag('Travel')],
  videoTags: [buildBackupVideoTag('remote', 'Travel')],
});

let app;
let videoId;
let tagId;
beforeEach(async () => {
  app = await TestApp.start({ isPremium: true });
  videoId = await app.addVideo({ url: getVideoUrl('local'), title: 'Local' });
  tagId = await app.addTag('Cooking', [videoId]);
});

const mergeBackup = (fields) => restoreText(app, buildBackupText(fields), 'merge');
const mergeVersion = (fields) => mergeBackup({ videos: [buildBackupVideo('local', fields)] });

/** Puts `text` in the drive and resolves with its list entry. */
async function storeDriveBackup(text) {
  await app.services.drive.signIn();
  await app.services.backup.backUpNow();
  const [source] = await app.services.drive.listBackups();
  app.api.setBackupText(source.id, text);
  return source;
}

const replaceLibrary = (source) => app.services.restore.restoreBackup(source, { mode: 'replace' });

describe('Replace', () => {
  test('removes the local videos and tags', async () => {
    await replaceLibrary(await storeDriveBackup(OTHER_LIBRARY_TEXT));
    expect(dumpLibrary(app)).toMatchObject({
      videos: [{ id: 'remote' }],
      tags: [{ name: 'Travel' }],
    });
  });

  test('still works after a lapse', async () => {
    const source = await storeDriveBackup(OTHER_LIBRARY_TEXT);
    app.device.billing.isPremium = false;
    await app.restart();
    expect(await replaceLibrary(source)).toMatchObject({ addedVideoCount: 1 });
  });

  test.each([
    ['backup_damaged', OTHER_LIBRARY_TEXT.slice(0, -10)],
    ['backup_too_new', buildBackupText({ schemaVersion: 2 })],
  ])('leaves the library unchanged on %s', async (code, text) => {
    const libraryBefore = dumpLibrary(app);
    await expect(replaceLibrary(await storeDriveBackup(text))).rejects.toMatchObject({ code });
    expect(dumpLibrary(app)).toEqual(libraryBefore);
  });

  test('leaves the library unchanged when the app is killed half-way', async () => {
    const libraryBefore = dumpLibrary(app);
    restoreText(app, OTHER_LIBRARY_TEXT, 'replace', () => app.scheduleKill(0));
    await flushPromises();
    expect(app.sqlite.inTransaction).toBe(true);
    await app.restart();
    expect(dumpLibrary(app)).toEqual(libraryBefore);
  });

  test.each(['new', 'local'])(
    'keeps the %s video when it is shared during the download',
    async (name) => {
      const source = await storeDriveBackup(OTHER_LIBRARY_TEXT);
      const releaseDownloads = holdCalls(app.api, 'downloadBackup');
      const restore = replaceLibrary(source);
      await app.shareText(getVideoUrl(name));
      await releaseDownloads();
      await restore;
      expect(await app.findVideos()).toMatchObject([{ url: getVideoUrl(name) }, { id: 'remote' }]);
    },
  );

  test('keeps a video into which a short link shared during the download was merged', async () => {
    const source = await storeDriveBackup(OTHER_LIBRARY_TEXT);
    const releaseDownloads = holdCalls(app.api, 'downloadBackup');
    const restore = replaceLibrary(source);
    await app.addVideo({ url: 'https://t.co/abc123', resolvedUrl: getVideoUrl('local') });
    await releaseDownloads();
    await restore;
    expect(await app.findVideos()).toMatchObject([{ id: videoId }, { id: 'remote' }]);
  });

  test('keeps the stored thumbnail of a video that it restores', async () => {
    const url = 'https://www.instagram.com/p/C4fPick1ngA/';
    await app.addVideo({ url, thumbnailUrl: 'https://cdn.example/1.jpg' });
    await restoreText(
      app,
      buildBackupText({ videos: [buildBackupVideo('remote', { url })] }),
      'replace',
    );
    const { thumbnailPath } = await app.getVideo('remote');
    expect(app.device.thumbnailStore.urlsByPath.has(thumbnailPath)).toBe(true);
  });

  test('reports increasing progress that ends at 1', async () => {
    const fractions = [];
    await restoreText(app, OTHER_LIBRARY_TEXT, 'replace', (fraction) => fractions.push(fraction));
    expect(fractions).toEqual([expect.closeTo(0.53), expect.closeTo(0.77), 1]);
  });
});

describe('Merge', () => {
  test('takes the newer note and counts the replaced text', async () => {
    await app.services.library.setNote(videoId, 'Local note');
    const summary = await mergeVersion({ note: 'Newer note', updatedAt: LATER_TIME });
    expect((await app.getVideo(videoId)).note).toBe('Newer note');
    expect(summary.replacedTextCount).toBe(1);
  });

  test('keeps the local note when it is newer', async () => {
    await app.services.library.setNote(videoId, 'Local note');
    await mergeVersion({ note: 'Older note', updatedAt: EARLIER_TIME });
    expect((await app.getVideo(videoId)).note).toBe('Local note');
  });

  test('never replaces written text with an empty note or a fetched title', async () => {
    await app.services.library.setNote(videoId, 'Local note');
    await app.services.library.setTitle(videoId, 'My title');
    await mergeVersion({ updatedAt: LATER_TIME });
    expect(await app.getVideo(videoId)).toMatchObject({ note: 'Local note', title: 'My title' });
  });

  test('keeps the earlier createdAt', async () => {
    await mergeVersion({ createdAt: EARLIER_TIME });
    expect((await app.getVideo(videoId)).createdAt).toBe(Date.parse(EARLIER_TIME));
  });

  test('matches tags by name and remaps their ids', async () => {
    await mergeBackup({
      videos: [buildBackupVideo('remote')],
      tags: [buildBackupTag('COOKING')],
      videoTags: [buildBackupVideoTag('remote', 'COOKING')],
    });
    expect((await app.getVideo('remote')).tagIds).toEqual([tagId]);
  });

  test('keeps both names of a tag that was renamed after the backup', async () => {
    await mergeBackup({ tags: [buildBackupTag('Recipes', { id: tagId })] });
    expect(await app.services.tags.listTags()).toMatchObject([
      { name: 'Cooking' },
      { name: 'Recipes' },
    ]);
  });

  test('keeps tags past both limits and reports it', async () => {
    const tags = Array.from({ length: 200 }, (_value, index) => buildBackupTag(`Tag ${index}`));
    const videoTags = tags.slice(0, 20).map((tag) => buildBackupVideoTag('local', tag.id));
    expect(
      await mergeBackup({ videos: [buildBackupVideo('local')], tags, videoTags }),
    ).toMatchObject({
      addedTagCount: 200,
      isOverTagLimit: true,
      videosOverTagLimitCount: 1,
    });
  });

  test('takes the larger of each habit count', async () => {
    const habit = { tagId: 'Cooking', platform: 'other', contentType: 'recipe' };
    const tags = [buildBackupTag('Cooking')];
    await mergeBackup({ tags, habits: [{ ...habit, acceptCount: 5, rejectCount: 1 }] });
    await mergeBackup({ tags, habits: [{ ...habit, acceptCount: 2, rejectCount: 3 }] });
    expect(app.getRows('tagHabits')).toMatchObject([{ tagId, acceptCount: 5, rejectCount: 3 }]);
  });

  test('matches an unresolved local short link to its target in the backup', async () => {
    const shortUrl = 'https://t.co/abc123';
    const { videoId: shortLinkId } = await app.shareText(shortUrl);
    await mergeBackup({
      videos: [buildBackupVideo('remote')],
      shortLinks: [{ shortUrl, videoId: 'remote' }],
    });
    expect(await app.getVideo(shortLinkId)).toMatchObject({
      canonicalUrl: getVideoUrl('remote'),
      title: 'Video remote',
    });
  });

  test.each(['pending', 'failed'])('looks up a %s video that has no title', async (metaStatus) => {
    app.api.setMetadata(getVideoUrl('remote'), { title: 'Looked up' });
    await mergeBackup({ videos: [buildBackupVideo('remote', { metaStatus })] });
    await flushPromises();
    expect((await app.getVideo('remote')).title).toBe('Looked up');
  });

  test("names the restored install's backup in the next upload", async () => {
    const installId = '11111111-1111-4111-8111-111111111111';
    await mergeBackup({ installId });
    await app.services.drive.signIn();
    await app.services.backup.backUpNow();
    const [uploadedText] = app.getApiCalls('uploadBackup');
    expect(JSON.parse(uploadedText).restoredBackups).toEqual([
      { installId, createdAt: EARLIER_TIME },
    ]);
  });
});
