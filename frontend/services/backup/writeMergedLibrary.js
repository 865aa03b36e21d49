import { replaceAllHabits } from '../database/repositories/habits.js';
import { enqueueMetadataJobs } from '../database/repositories/metadataJobs.js';
import { upsertShortLinks } from '../database/repositories/shortLinks.js';
import { insertTags } from '../database/repositories/tags.js';
import { insertVideos, updateVideos } from '../database/repositories/videos.js';
import { insertVideoTags } from '../database/repositories/videoTags.js';

const BATCH_SIZE = 2000;

/**
 * Writes the result of a merge in batches, calling `onProgress(fraction)` after each.
 *
 * @param {import('@tuckreel/core/backup/diffLibraries.js').LibraryDiff} diff
 */
export async function writeMergedLibrary(transaction, { mergedLibrary, diff, onProgress }) {
  const untitledVideoIds = diff.addedVideos
    .filter((video) => video.metaStatus === 'pending' || video.fetchedTitle === null)
    .sort((left, right) => left.createdAt - right.createdAt)
    .map((video) => video.id);
  const steps = [
    { writeRows: insertTags, rows: diff.addedTags },
    { writeRows: updateVideos, rows: diff.updatedVideos },
    { writeRows: insertVideos, rows: diff.addedVideos },
    { writeRows: insertVideoTags, rows: diff.addedVideoTags },
    { writeRows: upsertShortLinks, rows: diff.addedShortLinks },
    { writeRows: enqueueMetadataJobs, rows: untitledVideoIds },
  ];
  const totalRowCount = steps.reduce((sum, step) => sum + step.rows.length, 0);

  let writtenRowCount = 0;
  for (const { writeRows, rows } of steps) {
    for (let index = 0; index < rows.length; index += BATCH_SIZE) {
      const batch = rows.slice(index, index + BATCH_SIZE);
      await writeRows(transaction, batch);
      writtenRowCount += batch.length;
      onProgress(writtenRowCount / totalRowCount);
    }
  }
  if (diff.haveHabitsChanged) await replaceAllHabits(transaction, mergedLibrary);
}
