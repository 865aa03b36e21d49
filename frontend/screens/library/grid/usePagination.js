import { useCallback, useEffect, useState } from 'react';

/**
 * Returns the list's `onEndReached`. A refetch cancels `fetchNextPage` and the list does not fire
 * again, so the request is kept as state until the page has arrived.
 */
export function usePagination({ data: items, hasNextPage, isFetching, isError, fetchNextPage }) {
  const itemCount = items?.length;
  const [itemCountAtEnd, setItemCountAtEnd] = useState(null);
  const shouldFetch = itemCount === itemCountAtEnd && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (shouldFetch) fetchNextPage({ cancelRefetch: false });
  }, [shouldFetch, itemCount, fetchNextPage]);

  return useCallback(() => setItemCountAtEnd(itemCount), [itemCount]);
}
