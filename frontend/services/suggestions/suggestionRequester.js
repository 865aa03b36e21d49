import { filterModelSuggestions, findSuggestedTag } from '@tuckreel/core/suggestions/ranking.js';

import {
  getRetryableVideoIds,
  getSuggestionRequest,
  insertSuggestions,
  setSuggestionRequest,
} from '../database/repositories/suggestions.js';
import { getAllTags } from '../database/repositories/tags.js';
import { getVideo, updateVideos } from '../database/repositories/videos.js';

const MAX_ATTEMPT_COUNT = 3;
const RETRY_DELAY_MS = 30_000;

/** The fallback title is the link's host and path, which must not be sent to the model. */
export function hasRealTitle(video) {
  return video.titleEdited || video.fetchedTitle !== null;
}

/** Requests each video's suggestions once, with a bounded retry that is stored in SQLite. */
export function createSuggestionRequester(dependencies) {
  const { database, api, premium, activity, clock, crypto, runInBackground } = dependencies;
  const inFlightVideoIds = new Set();

  /** Resolves with null when the receipt or the suggestions cannot be fetched. */
  async function fetchSuggestions({ title, authorName, platform }) {
    const tagNames = (await database.read(getAllTags)).map((tag) => tag.name);
    try {
      const receipt = await premium.getReceipt();
      return await api.suggestTags({ title, author: authorName, platform, tagNames }, { receipt });
    } catch {
      return null;
    }
  }

  async function storeResponse(transaction, videoId, { suggestions, language, contentType }) {
    const video = await getVideo(transaction, videoId);
    if (!video) return;
    const tags = await getAllTags(transaction);
    const rows = filterModelSuggestions(suggestions).map((suggestion) => ({
      ...suggestion,
      id: crypto.generateId(),
      videoId,
      existingTagId: findSuggestedTag(tags, suggestion.tagName)?.id ?? null,
      status: 'open',
      createdAt: clock.getTime(),
    }));
    await insertSuggestions(transaction, rows);
    await updateVideos(transaction, [{ ...video, language, contentType }]);
  }

  async function attemptRequest(videoId, isManualRetry) {
    const video = await database.read((connection) => getVideo(connection, videoId));
    const request = await database.read((connection) => getSuggestionRequest(connection, videoId));
    const previousCount = isManualRetry ? 0 : (request?.attemptCount ?? 0);
    if (!video || !hasRealTitle(video) || !(await premium.checkIsPremium())) return;
    if (request?.status === 'succeeded' || previousCount >= MAX_ATTEMPT_COUNT) return;

    const wasInterrupted = activity.watchInterruptions();
    const response = activity.isActive() ? await fetchSuggestions(video) : null;
    const attemptCount = wasInterrupted() ? previousCount : previousCount + 1;
    await database.write(async (transaction) => {
      if (response) await storeResponse(transaction, videoId, response);
      const status = response ? 'succeeded' : 'failed';
      await setSuggestionRequest(transaction, videoId, { status, attemptCount });
    });
    if (!response && activity.isActive()) {
      clock.setTimer(() => runInBackground(requestSuggestions(videoId)), RETRY_DELAY_MS);
    }
  }

  async function requestSuggestions(videoId, { isManualRetry = false } = {}) {
    if (inFlightVideoIds.has(videoId)) return;
    inFlightVideoIds.add(videoId);
    try {
      await attemptRequest(videoId, isManualRetry);
    } finally {
      inFlightVideoIds.delete(videoId);
    }
  }

  async function retryFailedRequests() {
    const videoIds = await database.read((connection) =>
      getRetryableVideoIds(connection, MAX_ATTEMPT_COUNT),
    );
    for (const videoId of videoIds) await requestSuggestions(videoId);
  }

  return { requestSuggestions, retryFailedRequests };
}
