import { MAX_TAG_COUNT, MAX_TAGS_PER_VIDEO } from '../tags/tag.js';
import { countReplacedTexts } from '../videos/mergeVideos.js';
import { getShortLinkKey, getVideoTagKey } from './mergeLibraries.js';

/** @typedef {ReturnType<typeof diffLibraries>} LibraryDiff */

function findAddedRows(rowsBefore, rowsAfter, getKey) {
  const keysBefore = new Set(rowsBefore.map(getKey));
  return rowsAfter.filter((row) => !keysBefore.has(getKey(row)));
}

function diffVideos(videosBefore, videosAfter) {
  const videosBeforeById = new Map(videosBefore.map((video) => [video.id, video]));
  const diff = { addedVideos: [], updatedVideos: [], replacedTextCount: 0 };
  for (const video of videosAfter) {
    const videoBefore = videosBeforeById.get(video.id);
    if (!videoBefore) {
      diff.addedVideos.push(video);
    } else if (Object.keys(video).some((field) => video[field] !== videoBefore[field])) {
      diff.updatedVideos.push(video);
      diff.replacedTextCount += countReplacedTexts(videoBefore, video);
    }
  }
  return diff;
}

const serializeHabits = ({ habits, nameRejections }) => JSON.stringify([habits, nameRejections]);

/** Returns the rows to write so that `before` becomes `after`, a superset produced by a merge. */
export function diffLibraries(before, after) {
  return {
    ...diffVideos(before.videos, after.videos),
    addedTags: findAddedRows(before.tags, after.tags, (tag) => tag.id),
    addedVideoTags: findAddedRows(before.videoTags, after.videoTags, getVideoTagKey),
    addedShortLinks: findAddedRows(before.shortLinks, after.shortLinks, getShortLinkKey),
    haveHabitsChanged: serializeHabits(before) !== serializeHabits(after),
  };
}

function countVideosOverTagLimit(videoTags) {
  const tagCounts = new Map();
  for (const { videoId } of videoTags) tagCounts.set(videoId, (tagCounts.get(videoId) ?? 0) + 1);
  return [...tagCounts.values()].filter((tagCount) => tagCount > MAX_TAGS_PER_VIDEO).length;
}

/** Returns the counts that the restore summary shows. */
export function summarizeRestore(library, diff) {
  return {
    videoCount: library.videos.length,
    addedVideoCount: diff.addedVideos.length,
    updatedVideoCount: diff.updatedVideos.length,
    addedTagCount: diff.addedTags.length,
    replacedTextCount: diff.replacedTextCount,
    isOverTagLimit: library.tags.length > MAX_TAG_COUNT,
    videosOverTagLimitCount: countVideosOverTagLimit(library.videoTags),
  };
}
