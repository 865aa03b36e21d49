import { ServiceError } from '../ServiceError.js';

/**
 * Returns `runExclusively(operation, task)`, which refuses to start while another operation runs.
 * An automatic backup is invisible to the user, so it is aborted through `task`'s signal instead.
 */
export function createExclusiveLock() {
  let holder = null;

  /** @param {'backup' | 'auto_backup' | 'restore' | 'erase'} operation */
  return async function runExclusively(operation, task) {
    if (holder?.operation === 'auto_backup' && operation !== 'auto_backup') {
      holder.controller.abort();
      await Promise.allSettled([holder.result]);
    }
    if (holder) throw new ServiceError(`${holder.operation}_in_progress`);

    const controller = new AbortController();
    const result = task(controller.signal).finally(() => {
      holder = null;
    });
    holder = { operation, controller, result };
    return result;
  };
}
