import { getAllHabits } from './habits.js';
import { getAllShortLinks } from './shortLinks.js';
import { getAllTags } from './tags.js';
import { deleteVideos, getAllVideos } from './videos.js';
import { searchVideoIds } from './videoSearch.js';
import { getAllVideoTags } from './videoTags.js';

/** @returns {Promise<import('@tuckreel/core/backup/mergeLibraries.js').Library>} */
export async function getLibrary(connection) {
  return {
    videos: await getAllVideos(connection),
    tags: await getAllTags(connection),
    videoTags: await getAllVideoTags(connection),
    shortLinks: await getAllShortLinks(connection),
    ...(await getAllHabits(connection)),
  };
}

/** Deletes the whole library except `keptVideoIds` and the tags on those videos. */
export async function clearLibrary(transaction, keptVideoIds = new Set()) {
  const { videoIds } = await searchVideoIds(transaction, {});
  await deleteVideos(
    transaction,
    videoIds.filter((videoId) => !keptVideoIds.has(videoId)),
  );
  await transaction.execute(`
    DELETE FROM tagHabits;
    DELETE FROM nameRejections;
    DELETE FROM tags WHERE id NOT IN (SELECT tagId FROM videoTags);
  `);
  transaction.recordChange({ type: 'libraryReset' });
}
