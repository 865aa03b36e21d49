import {
  applyEditedTitle,
  editedTitleSchema,
  getAutomaticTitle,
  noteSchema,
} from '@tuckreel/core/videos/video.js';

import {
  countVideos,
  deleteVideos,
  getVideo,
  getVideos,
  updateVideos,
} from '../database/repositories/videos.js';
import { searchVideoIds } from '../database/repositories/videoSearch.js';
import { parseInput, ServiceError } from '../ServiceError.js';

const PAGE_SIZE = 40;

export function createLibraryService({ database, clock }) {
  /** Returns one page of `filter`: its ids in order, their videos, and the next page's cursor. */
  function getVideoPage(filter, { cursor, signal } = {}) {
    return database.read(async (connection) => {
      // A search that a later keystroke superseded while it was queued is skipped.
      if (signal?.aborted) throw new ServiceError('canceled');
      const page = await searchVideoIds(connection, filter, { limit: PAGE_SIZE, cursor });
      return { ...page, videos: await getVideos(connection, page.videoIds) };
    });
  }

  async function getMatchingVideoIds(filter) {
    const { videoIds } = await database.read((connection) => searchVideoIds(connection, filter));
    return videoIds;
  }

  function editVideo(videoId, applyEdit) {
    return database.write(async (transaction) => {
      const video = await getVideo(transaction, videoId);
      if (!video) return;
      const editedVideo = applyEdit(video);
      if (editedVideo.title === video.title && editedVideo.note === video.note) return;
      await updateVideos(transaction, [{ ...editedVideo, updatedAt: clock.getTime() }]);
    });
  }

  /** Sets the user's own title. An empty `text` restores the fetched title. */
  async function setTitle(videoId, text) {
    const editedTitle = parseInput(editedTitleSchema, text);
    await editVideo(videoId, (video) =>
      applyEditedTitle(video, editedTitle === getAutomaticTitle(video) ? '' : editedTitle),
    );
  }

  async function setNote(videoId, text) {
    const note = parseInput(noteSchema, text);
    await editVideo(videoId, (video) => ({ ...video, note }));
  }

  return {
    getVideoPage,
    getMatchingVideoIds,
    getVideo: (videoId) => database.read((connection) => getVideo(connection, videoId)),
    countVideos: () => database.read(countVideos),
    setTitle,
    setNote,
    deleteVideos: (videoIds) =>
      database.write((transaction) => deleteVideos(transaction, videoIds)),
  };
}
