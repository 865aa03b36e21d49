import fc from 'fast-check';

import { dumpLibrary } from '../../../test/support/app/dumpLibrary.js';
import { restoreText } from '../../../test/support/app/restoreText.js';
import { getVideoUrl, TestApp } from '../../../test/support/app/TestApp.js';

const RUN_OPTIONS = { seed: 1, numRuns: 40 };

const textArbitrary = fc.option(fc.string({ unit: 'binary', maxLength: 12 }), { nil: '', freq: 2 });
const videoArbitrary = fc.record({
  number: fc.nat(7),
  isShortLink: fc.boolean(),
  editedTitle: textArbitrary,
  note: textArbitrary,
  tagNames: fc.subarray(['Cooking', 'été', 'ete', '旅行', '🎸']),
  suggestionAction: fc.constantFrom(null, 'acceptSuggestion', 'rejectSuggestion'),
  elapsedMs: fc.nat(5000),
});
const libraryArbitrary = fc.uniqueArray(videoArbitrary, {
  minLength: 1,
  selector: (video) => video.number,
});

async function addVideo(app, video) {
  const { library, tags, suggestions } = app.services;
  const resolvedUrl = getVideoUrl(video.number);
  const videoId = await app.addVideo({
    url: video.isShortLink ? `https://t.co/short${video.number}` : resolvedUrl,
    resolvedUrl,
  });
  await app.clock.advanceTime(video.elapsedMs);
  await library.setTitle(videoId, video.editedTitle);
  await library.setNote(videoId, video.note);
  for (const name of video.tagNames) await tags.addTagByName([videoId], { name });
  if (!video.suggestionAction) return;

  await suggestions.requestSuggestions(videoId);
  const [suggestion] = (await suggestions.getSuggestions(videoId)).suggestions;
  await suggestions[video.suggestionAction](suggestion.id);
}

async function buildLibrary(videos) {
  const app = await TestApp.start({ isPremium: true });
  for (const video of videos) await addVideo(app, video);
  await app.services.drive.signIn();
  await app.services.backup.backUpNow();
  return { app, backupText: app.getApiCalls('uploadBackup')[0] };
}

/** Returns the user's data by canonical URL, free of ids. */
async function getUserData(app) {
  const tags = await app.services.tags.listTags();
  const entries = (await app.findVideos()).map((video) => [
    video.canonicalUrl,
    {
      editedTitle: video.titleEdited ? video.title : '',
      note: video.note,
      tagNames: tags.filter((tag) => video.tagIds.includes(tag.id)).map((tag) => tag.name),
    },
  ]);
  return Object.fromEntries(entries);
}

function checkLibraryPairs(checkPair) {
  const property = fc.asyncProperty(
    libraryArbitrary,
    libraryArbitrary,
    async (localVideos, remoteVideos) =>
      checkPair((await buildLibrary(localVideos)).app, await buildLibrary(remoteVideos)),
  );
  return fc.assert(property, RUN_OPTIONS);
}

function expectDataKept(data, otherData, mergedData) {
  for (const [url, video] of Object.entries(data)) {
    expect(mergedData[url].tagNames).toEqual(expect.arrayContaining(video.tagNames));
    for (const field of ['editedTitle', 'note'].filter((name) => video[name])) {
      const writtenTexts = [video[field], otherData[url]?.[field]].filter(Boolean);
      expect(writtenTexts).toContain(mergedData[url][field]);
    }
  }
}

test('Replace returns the library that was backed up', () =>
  checkLibraryPairs(async (app, remote) => {
    await restoreText(app, remote.backupText, 'replace');
    expect(dumpLibrary(app)).toEqual(dumpLibrary(remote.app));
  }));

test('Merge loses no video, tag or uncontested text', () =>
  checkLibraryPairs(async (app, remote) => {
    const localData = await getUserData(app);
    const remoteData = await getUserData(remote.app);
    await restoreText(app, remote.backupText, 'merge');
    const mergedData = await getUserData(app);
    expectDataKept(localData, remoteData, mergedData);
    expectDataKept(remoteData, localData, mergedData);
  }));

test('a second Merge changes nothing', () =>
  checkLibraryPairs(async (app, remote) => {
    await restoreText(app, remote.backupText, 'merge');
    const stateBefore = [dumpLibrary(app), app.getRows('libraryRevision')];
    await restoreText(app, remote.backupText, 'merge');
    expect([dumpLibrary(app), app.getRows('libraryRevision')]).toEqual(stateBefore);
  }));
