import { ApiError } from '@tuckreel/frontend/services/api/ApiError.js';

import { useDevControls } from '../devControls.js';

/** Wraps an async network function so that it fails while the Airplane switch is on. */
export function blockInAirplaneMode(networkFunction) {
  return async (...args) => {
    if (useDevControls.getState().isAirplaneMode) throw new ApiError({ code: 'network_error' });
    return networkFunction(...args);
  };
}

/** Wraps a SQLite database so that its writes fail while the Disk full switch is on. */
export function blockWritesOnFullDisk(database) {
  return {
    execAsync: (sql) => database.execAsync(sql),
    getAllAsync: (sql, parameters) => database.getAllAsync(sql, parameters),
    closeAsync: () => database.closeAsync(),
    async runAsync(sql, parameters) {
      if (useDevControls.getState().isDiskFull) throw new Error('database or disk is full');
      return database.runAsync(sql, parameters);
    },
  };
}
