import { findTagByName } from '@tuckreel/core/tags/tag.js';
import { sortTagsByName } from '@tuckreel/core/tags/tagLists.js';

import { copyHabitsToTag } from '../database/repositories/habits.js';
import { moveSuggestionsToTag } from '../database/repositories/suggestions.js';
import {
  deleteTag,
  getAllTags,
  getTagsWithCounts,
  updateTag,
} from '../database/repositories/tags.js';
import {
  copyVideosToTag,
  countTagsOnVideos,
  getTaggedVideoIds,
  setUpdatedAtByTag,
  unlinkTag,
} from '../database/repositories/videoTags.js';
import { addTagToVideos, createTag, parseTagInput } from './tagOperations.js';

export function createTagService({ database, clock, crypto }) {
  function createUserTag(transaction, { name, color }) {
    return createTag(transaction, { name, color, id: crypto.generateId(), time: clock.getTime() });
  }

  function addUserTag(transaction, videoIds, tagId) {
    return addTagToVideos(transaction, videoIds, { tagId, source: 'user', time: clock.getTime() });
  }

  async function deleteUsedTag(transaction, tagId, replacementId) {
    await setUpdatedAtByTag(transaction, tagId, clock.getTime());
    await deleteTag(transaction, tagId, replacementId);
  }

  return {
    /** Returns every tag with its `videoCount`, in name order. */
    listTags: async () => sortTagsByName(await database.read(getTagsWithCounts)),

    countTagsOnVideos: (videoIds) =>
      database.read((connection) => countTagsOnVideos(connection, videoIds)),

    createTag: (input) => database.write((transaction) => createUserTag(transaction, input)),

    updateTag(tagId, input) {
      return database.write(async (transaction) => {
        const otherTags = (await getAllTags(transaction)).filter((tag) => tag.id !== tagId);
        await updateTag(transaction, tagId, parseTagInput(input, otherTags));
      });
    },

    deleteTag: (tagId) => database.write((transaction) => deleteUsedTag(transaction, tagId)),

    /** Moves the videos, habits and suggestions of the source tag to the target, then deletes it. */
    async mergeTags(sourceTagId, targetTagId) {
      if (sourceTagId === targetTagId) return;
      await database.write(async (transaction) => {
        await copyVideosToTag(transaction, sourceTagId, targetTagId);
        await copyHabitsToTag(transaction, sourceTagId, targetTagId);
        await moveSuggestionsToTag(transaction, sourceTagId, targetTagId);
        await deleteUsedTag(transaction, sourceTagId, targetTagId);
      });
    },

    addTag: (videoIds, tagId) =>
      database.write((transaction) => addUserTag(transaction, videoIds, tagId)),

    /** Adds the tag named `input.name`, creating it when absent, so a double tap is harmless. */
    addTagByName(videoIds, input) {
      return database.write(async (transaction) => {
        const existingTag = findTagByName(await getAllTags(transaction), input.name);
        const tag = existingTag ?? (await createUserTag(transaction, input));
        return addUserTag(transaction, videoIds, tag.id);
      });
    },

    removeTag(videoIds, tagId) {
      return database.write(async (transaction) => {
        const taggedVideoIds = await getTaggedVideoIds(transaction, tagId, videoIds);
        await unlinkTag(transaction, taggedVideoIds, { tagId, updatedAt: clock.getTime() });
      });
    },
  };
}
