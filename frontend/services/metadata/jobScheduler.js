import { getNextMetadataJobs } from '../database/repositories/metadataJobs.js';

const MAX_CONCURRENT_JOBS = 4;
const RETRY_DELAY_MS = 60_000;

/** Runs the stored metadata jobs, newest first, while the app is active. */
export function startJobScheduler({ database, activity, clock, runJob, runInBackground }) {
  const runningJobIds = new Set();
  /** The jobs that wait for a resume or a timer, each with the function that cancels its timer. */
  const deferredJobs = new Map();

  function releaseJob(jobId) {
    deferredJobs.delete(jobId);
    scheduleJobs();
  }

  function releaseAllJobs() {
    for (const cancelTimer of deferredJobs.values()) cancelTimer?.();
    deferredJobs.clear();
    scheduleJobs();
  }

  function deferJobWithTimer(job) {
    const delayMs = RETRY_DELAY_MS * (job.attemptCount + 1);
    deferredJobs.set(
      job.id,
      clock.setTimer(() => releaseJob(job.id), delayMs),
    );
  }

  async function executeJob(job) {
    try {
      const status = await runJob(job);
      if (status === 'failed') deferJobWithTimer(job);
      // A timer would use up the attempts while the phone is still on the same dead network.
      if (status === 'unreachable') deferredJobs.set(job.id, null);
    } catch (error) {
      deferJobWithTimer(job);
      throw error;
    } finally {
      runningJobIds.delete(job.id);
      scheduleJobs();
    }
  }

  function getFreeSlotCount() {
    return activity.isActive() ? MAX_CONCURRENT_JOBS - runningJobIds.size : 0;
  }

  // Runs as one database task, so two calls cannot claim the same job.
  async function claimJobs(connection) {
    const excludedJobIds = [...runningJobIds, ...deferredJobs.keys()];
    const jobs = await getNextMetadataJobs(connection, {
      excludedJobIds,
      limit: getFreeSlotCount(),
    });
    for (const job of jobs) {
      runningJobIds.add(job.id);
      runInBackground(executeJob(job));
    }
  }

  function scheduleJobs() {
    if (getFreeSlotCount() > 0) runInBackground(database.read(claimJobs));
  }

  database.onCommit((changes) => {
    if (changes.some((change) => change.type === 'metadataJobs')) scheduleJobs();
  });
  activity.onResume(releaseAllJobs);
  scheduleJobs();
}
