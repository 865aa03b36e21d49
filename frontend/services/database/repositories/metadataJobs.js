import { IN_JSON_ARRAY } from './sql.js';
import { getVideo } from './videos.js';

/** @typedef {{ id: number, canonicalUrl: string, attemptCount: number }} MetadataJob */

/** Queues a lookup for each video. It replaces an existing job, whose result is then discarded. */
export async function enqueueMetadataJobs(transaction, videoIds, { attemptCount = 0 } = {}) {
  await transaction.run(
    'INSERT OR REPLACE INTO metadataJobs (attemptCount, videoId) SELECT ?, value FROM json_each(?)',
    [attemptCount, JSON.stringify(videoIds)],
  );
  transaction.recordChange({ type: 'metadataJobs' });
}

/** @returns {Promise<MetadataJob[]>} Up to `limit` jobs, newest first. */
export function getNextMetadataJobs(connection, { excludedJobIds, limit }) {
  return connection.getRows(
    `SELECT job.id, job.attemptCount, videos.canonicalUrl
     FROM metadataJobs AS job JOIN videos ON videos.id = job.videoId
     WHERE job.id NOT ${IN_JSON_ARRAY} ORDER BY job.id DESC LIMIT ?`,
    [JSON.stringify(excludedJobIds), limit],
  );
}

/** Returns the job's video, or null once a delete, erase, refresh or merge has removed the job. */
export async function getJobVideo(connection, jobId) {
  const job = await connection.getRow('SELECT videoId FROM metadataJobs WHERE id = ?', [jobId]);
  return job && getVideo(connection, job.videoId);
}

export async function setJobAttemptCount(transaction, jobId, attemptCount) {
  await transaction.run('UPDATE metadataJobs SET attemptCount = ? WHERE id = ?', [
    attemptCount,
    jobId,
  ]);
}

export async function deleteMetadataJob(transaction, jobId) {
  await transaction.run('DELETE FROM metadataJobs WHERE id = ?', [jobId]);
}

/** Reassigns a job to `targetVideoId`, replacing that video's own job. */
export async function moveMetadataJob(transaction, sourceVideoId, targetVideoId) {
  await transaction.run('UPDATE OR REPLACE metadataJobs SET videoId = ? WHERE videoId = ?', [
    targetVideoId,
    sourceVideoId,
  ]);
}
