import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

const MIN_ROW_COUNT = 10;

/**
 * Returns the handler for reaching a list's end. The list calls it only once, so the request is kept
 * while a refetch is in flight. A page also loads when live updates leave too few rows to scroll.
 */
export function useNextPage(query: UseInfiniteQueryResult, rowCount: number): () => void {
  const { data, hasNextPage, fetchStatus, isError, fetchNextPage } = query;
  const [isRequested, setIsRequested] = useState(false);
  const needsPage = isRequested || rowCount < MIN_ROW_COUNT;
  const shouldFetch = needsPage && hasNextPage && fetchStatus === 'idle' && !isError;

  useEffect(() => {
    if (shouldFetch) void fetchNextPage().then(() => setIsRequested(false));
  }, [shouldFetch, data, fetchNextPage]);

  return () => setIsRequested(hasNextPage);
}
