import {
  findSuggestedTag,
  getSuggestionKey,
  rankSuggestions,
} from '@tuckreel/core/suggestions/ranking.js';

import {
  getMatchingHabits,
  incrementHabits,
  incrementNameRejections,
} from '../database/repositories/habits.js';
import {
  getOpenSuggestion,
  getSuggestionRequest,
  getVideoSuggestions,
  setSuggestionStatus,
} from '../database/repositories/suggestions.js';
import { getAllTags } from '../database/repositories/tags.js';
import { getVideo } from '../database/repositories/videos.js';
import { addTagToVideos, createTag } from '../tags/tagOperations.js';
import { createSuggestionRequester, hasRealTitle } from './suggestionRequester.js';

function getHabitScope(video) {
  return { platform: video.platform, contentType: video.contentType ?? 'other' };
}

/** @returns {Promise<{ status: 'untitled' | 'pending' | 'failed' | 'succeeded', suggestions: object[] }>} */
async function getSuggestionState(connection, videoId) {
  const video = await getVideo(connection, videoId);
  if (!video || !hasRealTitle(video)) return { status: 'untitled', suggestions: [] };

  const request = await getSuggestionRequest(connection, videoId);
  const suggestions = rankSuggestions(await getVideoSuggestions(connection, videoId), {
    tags: await getAllTags(connection),
    videoTagIds: video.tagIds,
    ...(await getMatchingHabits(connection, getHabitScope(video))),
  });
  return { status: request?.status ?? 'pending', suggestions };
}

export function createSuggestionService(dependencies) {
  const { database, clock, crypto } = dependencies;

  /** Closes an open suggestion and runs `applyDecision` in the same transaction. */
  function closeSuggestion(suggestionId, status, applyDecision) {
    return database.write(async (transaction) => {
      const suggestion = await getOpenSuggestion(transaction, suggestionId);
      if (!suggestion) return;
      const { videoId, tagName } = suggestion;
      const tag = findSuggestedTag(await getAllTags(transaction), tagName);
      const scope = getHabitScope(await getVideo(transaction, videoId));
      await setSuggestionStatus(transaction, suggestionId, status);
      await applyDecision(transaction, { videoId, tagName, tag, scope });
    });
  }

  async function applyAcceptance(transaction, { videoId, tagName, tag, scope }) {
    const time = clock.getTime();
    const { id: tagId } =
      tag ?? (await createTag(transaction, { id: crypto.generateId(), name: tagName, time }));
    await addTagToVideos(transaction, [videoId], { tagId, source: 'ai_accepted', time });
    await incrementHabits(transaction, [{ ...scope, tagId, acceptCount: 1, rejectCount: 0 }]);
  }

  async function applyRejection(transaction, { tagName, tag, scope }) {
    const rejection = { ...scope, rejectCount: 1 };
    if (tag) {
      await incrementHabits(transaction, [{ ...rejection, tagId: tag.id, acceptCount: 0 }]);
    } else {
      const suggestionKey = getSuggestionKey(tagName);
      await incrementNameRejections(transaction, [{ ...rejection, suggestionKey }]);
    }
  }

  return {
    ...createSuggestionRequester(dependencies),
    getSuggestions: (videoId) =>
      database.read((connection) => getSuggestionState(connection, videoId)),
    acceptSuggestion: (suggestionId) => closeSuggestion(suggestionId, 'accepted', applyAcceptance),
    rejectSuggestion: (suggestionId) => closeSuggestion(suggestionId, 'rejected', applyRejection),
  };
}
