import { ServiceError } from '../ServiceError.js';

/** Returns `runExclusively(operation, task)`, which refuses to start while another task runs. */
export function createExclusiveLock() {
  let runningOperation = null;

  /** @param {'backup' | 'restore' | 'erase'} operation */
  return async function runExclusively(operation, task) {
    if (runningOperation) throw new ServiceError(`${runningOperation}_in_progress`);
    runningOperation = operation;
    try {
      return await task();
    } finally {
      runningOperation = null;
    }
  };
}
