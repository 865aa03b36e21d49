/**
 * Everything that a backup holds.
 *
 * @typedef {object} Library
 * @property {import('../videos/video.js').Video[]} videos
 * @property {import('../tags/tag.js').Tag[]} tags
 * @property {{ videoId: string, tagId: string, source: 'user' | 'ai_accepted' }[]} videoTags
 * @property {{ shortUrl: string, videoId: string }[]} shortLinks
 * @property {{ tagId: string, platform: string, contentType: string, acceptCount: number, rejectCount: number }[]} habits
 * @property {{ suggestionKey: string, platform: string, contentType: string, rejectCount: number }[]} nameRejections
 */
import { getSuggestionKey } from '../suggestions/ranking.js';
import { getTagNameKey } from '../tags/tag.js';

/** @type {Library} */
export const EMPTY_LIBRARY = {
  videos: [],
  tags: [],
  videoTags: [],
  shortLinks: [],
  habits: [],
  nameRejections: [],
};

export const getVideoTagKey = ({ videoId, tagId }) => `${videoId}\n${tagId}`;
export const getShortLinkKey = ({ shortUrl }) => shortUrl;

const getHabitKey = ({ tagId, suggestionKey, platform, contentType }) =>
  `${tagId ?? suggestionKey}\n${platform}\n${contentType}`;

function deduplicateRows(rows, getKey, resolveConflict = (firstRow) => firstRow) {
  const rowsByKey = new Map();
  for (const row of rows) {
    const key = getKey(row);
    rowsByKey.set(key, rowsByKey.has(key) ? resolveConflict(rowsByKey.get(key), row) : row);
  }
  return [...rowsByKey.values()];
}

/** Taking the maximum, not the sum, makes a second merge of the same backup a no-op. */
function keepLargerCounts(first, second) {
  const merged = { ...first, rejectCount: Math.max(first.rejectCount, second.rejectCount) };
  if (first.tagId) merged.acceptCount = Math.max(first.acceptCount, second.acceptCount);
  return merged;
}

/** Returns the link that each known short link resolves to, by short link. */
function getShortLinkTargets(...libraries) {
  const targets = new Map();
  for (const { videos, shortLinks } of libraries) {
    const videosById = new Map(videos.map((video) => [video.id, video]));
    for (const { shortUrl, videoId } of shortLinks) {
      targets.set(shortUrl, videosById.get(videoId).canonicalUrl);
    }
  }
  return targets;
}

function mergeVideoLists(local, incoming, { mergeVideos, generateId }) {
  // One side may still hold a video under a short link that the other side has resolved.
  const shortLinkTargets = getShortLinkTargets(incoming, local);
  const resolveUrl = (url) => shortLinkTargets.get(url) ?? url;

  const videosById = new Map();
  const idsByUrl = new Map();
  const idsByResolvedUrl = new Map();
  function storeVideo(video) {
    videosById.set(video.id, video);
    idsByUrl.set(video.canonicalUrl, video.id);
    idsByResolvedUrl.set(resolveUrl(video.canonicalUrl), video.id);
    return video.id;
  }

  function addIncomingVideo(video) {
    const resolvedUrl = resolveUrl(video.canonicalUrl);
    const matchId = idsByUrl.get(video.canonicalUrl) ?? idsByResolvedUrl.get(resolvedUrl);
    if (!matchId) {
      return storeVideo(videosById.has(video.id) ? { ...video, id: generateId() } : video);
    }
    const match = videosById.get(matchId);
    const { canonicalUrl, platform } = video.canonicalUrl === resolvedUrl ? video : match;
    return storeVideo({ ...mergeVideos(match, video), canonicalUrl, platform });
  }

  for (const video of local.videos) storeVideo(video);
  const videoIdMap = new Map(incoming.videos.map((video) => [video.id, addIncomingVideo(video)]));
  return { videos: [...videosById.values()], videoIdMap };
}

function mergeTagLists(local, incoming, { generateId }) {
  const localIds = new Set(local.tags.map((tag) => tag.id));
  const tagsByNameKey = new Map(local.tags.map((tag) => [getTagNameKey(tag.name), tag]));
  const tagIdMap = new Map();
  for (const tag of incoming.tags) {
    const nameKey = getTagNameKey(tag.name);
    if (!tagsByNameKey.has(nameKey)) {
      // The id is taken when the tag was renamed after the backup.
      tagsByNameKey.set(nameKey, localIds.has(tag.id) ? { ...tag, id: generateId() } : tag);
    }
    tagIdMap.set(tag.id, tagsByNameKey.get(nameKey).id);
  }
  return { tags: [...tagsByNameKey.values()], tagIdMap };
}

/** A rejected name that is a tag on the other side becomes a habit of that tag. */
function mergeHabitLists({ habits, nameRejections }, tags) {
  const tagIdsByKey = new Map(tags.map((tag) => [getSuggestionKey(tag.name), tag.id]));
  const convertedRejections = nameRejections.map(({ suggestionKey, ...rejection }) => {
    const tagId = tagIdsByKey.get(suggestionKey);
    return tagId ? { tagId, acceptCount: 0, ...rejection } : { suggestionKey, ...rejection };
  });
  const rows = deduplicateRows([...habits, ...convertedRejections], getHabitKey, keepLargerCounts);
  return {
    habits: rows.filter((row) => row.tagId),
    nameRejections: rows.filter((row) => !row.tagId),
  };
}

/**
 * Returns the union of two libraries. Videos match by link and tags by name; local ids are kept.
 *
 * @param {Library} local
 * @param {Library} incoming
 * @param {object} options
 * @param {Function} options.mergeVideos Combines a local video with its incoming match.
 * @param {() => string} [options.generateId] Required unless `local` is empty.
 * @returns {Library}
 */
export function mergeLibraries(local, incoming, options) {
  const { videos, videoIdMap } = mergeVideoLists(local, incoming, options);
  const { tags, tagIdMap } = mergeTagLists(local, incoming, options);
  const remapVideoId = (row) => ({ ...row, videoId: videoIdMap.get(row.videoId) });
  const remapTagId = (row) => ({ ...row, tagId: tagIdMap.get(row.tagId) });

  const videoTags = [...local.videoTags, ...incoming.videoTags.map(remapVideoId).map(remapTagId)];
  const shortLinks = [...local.shortLinks, ...incoming.shortLinks.map(remapVideoId)];
  const habits = [...local.habits, ...incoming.habits.map(remapTagId)];
  const nameRejections = [...local.nameRejections, ...incoming.nameRejections];
  return {
    videos,
    tags,
    videoTags: deduplicateRows(videoTags, getVideoTagKey),
    shortLinks: deduplicateRows(shortLinks, getShortLinkKey),
    ...mergeHabitLists({ habits, nameRejections }, tags),
  };
}
