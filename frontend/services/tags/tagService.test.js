import { TestApp } from '../../../test/support/app/TestApp.js';

const BLUE = '#3B82F6';

let app;
let tags;
let firstVideoId;
let secondVideoId;
beforeEach(async () => {
  app = await TestApp.start();
  tags = app.services.tags;
  firstVideoId = await app.addVideo();
  secondVideoId = await app.addVideo();
});

test('lists tags in name order with their video counts', async () => {
  await app.addTag('Travel');
  await app.addTag('cooking', [firstVideoId, secondVideoId]);
  expect(await tags.listTags()).toMatchObject([
    { name: 'cooking', videoCount: 2 },
    { name: 'Travel', videoCount: 0 },
  ]);
});

test('rejects a duplicate name and reports the existing one', async () => {
  await app.addTag('ÉTÉ');
  await expect(app.addTag('#été')).rejects.toMatchObject({
    code: 'duplicate_tag',
    details: { name: 'ÉTÉ' },
  });
});

test("rejects a rename to another tag's name", async () => {
  await app.addTag('Cooking');
  const rename = tags.updateTag(await app.addTag('Travel'), { name: 'cooking', color: BLUE });
  await expect(rename).rejects.toMatchObject({ code: 'duplicate_tag' });
});

test("changes the case of a tag's own name and its color", async () => {
  await tags.updateTag(await app.addTag('diy'), { name: 'DIY', color: BLUE });
  expect(await tags.listTags()).toMatchObject([{ name: 'DIY', color: BLUE }]);
});

test('removes a deleted tag from its videos and keeps the videos', async () => {
  await tags.deleteTag(await app.addTag('Cooking', [firstVideoId]));
  expect(await app.findVideos()).toMatchObject([{ tagIds: [] }, { tagIds: [] }]);
});

test('merges the videos of two tags without duplicates', async () => {
  const sourceId = await app.addTag('Recipes', [firstVideoId, secondVideoId]);
  await tags.mergeTags(sourceId, await app.addTag('Cooking', [firstVideoId]));
  expect(await tags.listTags()).toMatchObject([{ name: 'Cooking', videoCount: 2 }]);
});

test('uses the existing tag for a name typed with "#"', async () => {
  await app.addTag('work');
  await tags.addTagByName([firstVideoId], { name: '#work', color: BLUE });
  expect(await tags.listTags()).toMatchObject([{ name: 'work', videoCount: 1 }]);
});

test('creates one tag for a double tap on Create', async () => {
  const createTag = () => tags.addTagByName([firstVideoId], { name: 'New', color: BLUE });
  await Promise.all([createTag(), createTag()]);
  expect(await tags.listTags()).toMatchObject([{ name: 'New', videoCount: 1 }]);
});

test.each(['addTag', 'removeTag'])(
  '%s moves updatedAt only for the video that changes',
  async (methodName) => {
    const tagId = await app.addTag('Cooking', [
      methodName === 'addTag' ? secondVideoId : firstVideoId,
    ]);
    await app.clock.advanceTime(1000);
    await tags[methodName]([firstVideoId, secondVideoId], tagId);
    const updatedVideos = (await app.findVideos()).filter(
      (video) => video.updatedAt === app.clock.getTime(),
    );
    expect(updatedVideos).toMatchObject([{ id: firstVideoId }]);
  },
);

test('moves updatedAt of the videos of a deleted tag', async () => {
  const tagId = await app.addTag('Cooking', [firstVideoId]);
  await app.clock.advanceTime(1000);
  await tags.deleteTag(tagId);
  expect((await app.getVideo(firstVideoId)).updatedAt).toBe(app.clock.getTime());
});

test('records when a tag was last added to a video', async () => {
  const tagId = await app.addTag('Cooking');
  await app.clock.advanceTime(1000);
  await tags.addTag([firstVideoId], tagId);
  expect(await tags.listTags()).toMatchObject([{ lastUsedAt: app.clock.getTime() }]);
});

describe('limits', () => {
  test('stops at 200 tags when two are created at once', async () => {
    await app.addNumberedTags(199);
    const results = await Promise.allSettled([app.addTag('Last'), app.addTag('Over')]);
    expect(results).toMatchObject([{ status: 'fulfilled' }, { reason: { code: 'tag_limit' } }]);
  });

  test('stops at 20 tags on a video when two are added at once', async () => {
    await app.addNumberedTags(19, [firstVideoId]);
    const results = await Promise.allSettled([
      app.addTag('Last', [firstVideoId]),
      app.addTag('Over', [firstVideoId]),
    ]);
    expect(results).toMatchObject([
      { status: 'fulfilled' },
      { reason: { code: 'video_tag_limit' } },
    ]);
  });

  test('creates no tag for a video that is at its limit', async () => {
    await app.addNumberedTags(20, [firstVideoId]);
    await expect(
      tags.addTagByName([firstVideoId], { name: 'Over', color: BLUE }),
    ).rejects.toThrow();
    expect(await tags.listTags()).toHaveLength(20);
  });

  test('skips and counts the full videos in a bulk add', async () => {
    await app.addNumberedTags(20, [firstVideoId]);
    const tagId = await app.addTag('Bulk');
    expect(await tags.addTag([firstVideoId, secondVideoId], tagId)).toEqual({ skippedCount: 1 });
    expect(await app.findVideos({ tagIds: [tagId] })).toMatchObject([{ id: secondVideoId }]);
  });
});
