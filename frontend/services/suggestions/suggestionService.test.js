import { TAG_PALETTE } from '@tuckreel/core/tags/palette.js';

import { TestApp } from '../../../test/support/app/TestApp.js';

const HOUR_MS = 3_600_000;

let app;
let videoId;
beforeEach(async () => {
  app = await TestApp.start({ isPremium: true });
  videoId = await app.addVideo({ title: 'Pasta', authorName: 'Small Kitchen' });
  app.api.setSuggestions({
    suggestions: [
      { tagName: 'quickmeals', confidence: 0.6 },
      { tagName: 'Cooking', confidence: 0.7 },
    ],
    language: 'en',
    contentType: 'recipe',
  });
});

async function openVideo(id = videoId) {
  await app.services.suggestions.requestSuggestions(id);
  return app.services.suggestions.getSuggestions(id);
}

async function getSuggestedNames(id) {
  return (await openVideo(id)).suggestions.map((suggestion) => suggestion.tagName);
}

async function findSuggestionId(tagName) {
  return (await openVideo()).suggestions.find((suggestion) => suggestion.tagName === tagName).id;
}

const acceptSuggestion = async (tagName) =>
  app.services.suggestions.acceptSuggestion(await findSuggestionId(tagName));
const rejectSuggestion = async (tagName) =>
  app.services.suggestions.rejectSuggestion(await findSuggestionId(tagName));
const getStatus = async () => (await app.services.suggestions.getSuggestions(videoId)).status;

describe('requesting', () => {
  test('sends the title, author, platform and tag names, once', async () => {
    await app.addTag('Travel');
    await openVideo();
    await openVideo();
    expect(app.getApiCalls('suggestTags')).toEqual([
      { title: 'Pasta', author: 'Small Kitchen', platform: 'other', tagNames: ['Travel'] },
    ]);
  });

  test('stores the language and content type without moving updatedAt', async () => {
    const { updatedAt } = await app.getVideo(videoId);
    await app.clock.advanceTime(1000);
    await openVideo();
    expect(await app.getVideo(videoId)).toMatchObject({
      language: 'en',
      contentType: 'recipe',
      updatedAt,
    });
  });

  test('sends nothing for a video without a title', async () => {
    await openVideo(await app.addVideo({ title: null }));
    expect(app.getApiCalls('suggestTags')).toEqual([]);
  });

  test('sends nothing for a free user', async () => {
    app.device.billing.isPremium = false;
    await app.restart();
    await openVideo();
    expect(app.getApiCalls('suggestTags')).toEqual([]);
  });

  test('fails offline and retries after a restart and a reconnect', async () => {
    await app.setOnline(false);
    expect((await openVideo()).status).toBe('failed');
    await app.restart();
    await app.setOnline(true);
    expect(await getStatus()).toBe('succeeded');
  });

  test('stops retrying after three refusals', async () => {
    app.api.setRefusal('suggestions_unavailable');
    await openVideo();
    await app.clock.advanceTime(HOUR_MS);
    await app.restart();
    expect(app.getApiCalls('suggestTags')).toHaveLength(3);
  });
});

describe('ranking', () => {
  test('puts the highest score first', async () => {
    expect(await getSuggestedNames()).toEqual(['Cooking', 'quickmeals']);
  });

  test("shows a near-duplicate under the existing tag's name", async () => {
    await app.addTag('Quick Meals');
    expect(await getSuggestedNames()).toEqual(['Cooking', 'Quick Meals']);
  });

  test('omits a tag that the video has', async () => {
    await app.addTag('cooking', [videoId]);
    expect(await getSuggestedNames()).toEqual(['quickmeals']);
  });

  test('shows one suggestion for two suggested tags that were merged', async () => {
    const tagIds = [await app.addTag('quickmeals'), await app.addTag('Cooking')];
    await openVideo();
    await app.services.tags.mergeTags(...tagIds);
    expect(await getSuggestedNames()).toEqual(['Cooking']);
  });

  test('omits a rejected suggestion', async () => {
    await rejectSuggestion('Cooking');
    expect(await getSuggestedNames()).toEqual(['quickmeals']);
  });

  test('ranks a rejected name lower on the next video', async () => {
    await rejectSuggestion('Cooking');
    expect(await getSuggestedNames(await app.addVideo())).toEqual(['quickmeals', 'Cooking']);
  });

  test('ignores the habits of another platform', async () => {
    await rejectSuggestion('Cooking');
    const vimeoVideoId = await app.addVideo({ url: 'https://vimeo.com/900100' });
    expect(await getSuggestedNames(vimeoVideoId)).toEqual(['Cooking', 'quickmeals']);
  });
});

describe('accepting', () => {
  test('creates the tag with the next palette color', async () => {
    await app.addTag('Travel');
    await acceptSuggestion('Cooking');
    expect((await app.services.tags.listTags())[0]).toMatchObject({
      name: 'Cooking',
      color: TAG_PALETTE[1].color,
    });
  });

  test('links the tag with source ai_accepted', async () => {
    await acceptSuggestion('Cooking');
    expect(app.getRows('videoTags')).toMatchObject([{ videoId, source: 'ai_accepted' }]);
  });

  test('counts a double tap once', async () => {
    const suggestionId = await findSuggestionId('Cooking');
    await Promise.all([suggestionId, suggestionId].map(app.services.suggestions.acceptSuggestion));
    expect(app.getRows('tagHabits')).toMatchObject([
      { platform: 'other', contentType: 'recipe', acceptCount: 1, rejectCount: 0 },
    ]);
  });

  test('changes nothing when the video is at its tag limit', async () => {
    await app.addNumberedTags(20, [videoId]);
    await expect(acceptSuggestion('Cooking')).rejects.toMatchObject({ code: 'video_tag_limit' });
    expect(app.getRows('tags')).toHaveLength(20);
    expect(await getSuggestedNames()).toContain('Cooking');
  });
});

describe('habits', () => {
  test('move from a rejected name to the tag that is later made', async () => {
    await rejectSuggestion('quickmeals');
    const tagId = await app.addTag('Quick Meals');
    expect(app.getRows('tagHabits')).toMatchObject([{ tagId, rejectCount: 1 }]);
  });

  test('are summed when two tags merge', async () => {
    const sourceId = await app.addTag('quickmeals');
    const targetId = await app.addTag('Cooking');
    await acceptSuggestion('quickmeals');
    await rejectSuggestion('Cooking');
    await app.services.tags.mergeTags(sourceId, targetId);
    expect(app.getRows('tagHabits')).toMatchObject([
      { tagId: targetId, acceptCount: 1, rejectCount: 1 },
    ]);
  });

  test('are deleted with their tag', async () => {
    const tagId = await app.addTag('Cooking');
    await acceptSuggestion('Cooking');
    await app.services.tags.deleteTag(tagId);
    expect(app.getRows('tagHabits')).toEqual([]);
  });
});
