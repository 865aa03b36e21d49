import { createNanoEvents } from 'nanoevents';
import pLimit from 'p-limit';

import { openConnection, runTransaction } from './connection.js';
import { MIGRATIONS } from './migrations/index.js';
import { incrementRevision } from './repositories/revision.js';

/**
 * What a committed transaction changed. `videoIds` is absent when any video may be affected.
 *
 * @typedef {object} Change
 * @property {'videosAdded' | 'videosUpdated' | 'videosDeleted' | 'videosMerged' | 'videoTags' |
 *   'shortLinks' | 'tags' | 'tagDeleted' | 'habits' | 'thumbnail' | 'metadataJobs' |
 *   'suggestions' | 'settings' | 'libraryReset'} type
 * @property {string[]} [videoIds]
 * @property {string} [removedId] The tag or video that is gone.
 * @property {string | null} [replacementId] The tag or video that `removedId` was merged into.
 * @property {string[]} [unusedThumbnailPaths] Files that no row refers to any more.
 *
 * @typedef {import('./connection.js').Connection & { recordChange: (change: Change) => void }} Transaction
 */

/** Change types that do not alter the contents of a backup. */
const DEVICE_ONLY_CHANGE_TYPES = new Set(['thumbnail', 'metadataJobs', 'suggestions', 'settings']);

/**
 * Creates the only route to SQLite. Reads share the write queue: on a single connection, a
 * statement issued during another task's transaction would join that transaction.
 */
export function createDatabase(openDriver, migrations = MIGRATIONS) {
  const limitToOneTask = pLimit(1);
  const events = createNanoEvents();
  let connection = null;

  function enqueueTask(task) {
    return limitToOneTask(async () => {
      // A failed open is attempted again by the next task.
      connection ??= await openConnection(openDriver, migrations);
      return task(connection);
    });
  }

  async function commitTask(task) {
    const changes = [];
    const transaction = { ...connection, recordChange: (change) => changes.push(change) };
    const result = await runTransaction(connection, async () => {
      const taskResult = await task(transaction);
      if (changes.some((change) => !DEVICE_ONLY_CHANGE_TYPES.has(change.type))) {
        await incrementRevision(transaction);
      }
      return taskResult;
    });
    events.emit('commit', changes);
    return result;
  }

  return {
    /** Runs `task(connection)` with no write in between its statements. */
    read: enqueueTask,

    /** Runs `task(transaction)` atomically and resolves after the commit. */
    write: (task) => enqueueTask(() => commitTask(task)),

    /** Rewrites the file so that deleted rows cannot be recovered from free pages or the WAL. */
    compactFile: () =>
      enqueueTask(() => connection.execute('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);')),

    /** Calls `listener(changes)` after each commit. Returns the unsubscribe function. */
    onCommit: (listener) => events.on('commit', listener),
  };
}
