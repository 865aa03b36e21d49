import { notifyManager, QueryClient } from '@tanstack/react-query';

import { showErrorToast } from '../store/toastStore.js';

/** Mutation options that replace the default error toast. */
export const CALLER_SHOWS_ERROR = { onError: undefined };

/** Query options for data on the server or in the store, which no commit invalidates. */
export const REMOTE_QUERY = {
  staleTime: 0,
  gcTime: 0,
  retry: (failureCount, error) => failureCount < 2 && error.status >= 500,
};

export function createQueryClient() {
  // By default each result waits for a timer, which can cost a frame.
  notifyManager.setScheduler(queueMicrotask);
  // The defaults suit SQLite: it works offline, and its data changes only through a commit.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0, onError: showErrorToast },
    },
  });
}
