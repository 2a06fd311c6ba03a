import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

const MIN_ROW_COUNT = 10;

/**
 * Returns a list's onEndReached handler. The list calls it only once, so the request is kept while a
 * refetch is in flight. A page also loads when live updates leave too few rows to scroll.
 */
export function useNextPage(
  query: UseInfiniteQueryResult<InfiniteData<unknown>>,
  rowCount: number,
): () => void {
  const { data, hasNextPage, fetchStatus, isError, fetchNextPage } = query;
  const pageCount = data?.pages.length ?? 0;
  const [requestedPageCount, setRequestedPageCount] = useState(0);
  const needsPage = pageCount < requestedPageCount || rowCount < MIN_ROW_COUNT;
  const shouldFetch = needsPage && hasNextPage && fetchStatus === 'idle' && !isError;

  useEffect(() => {
    if (shouldFetch) void fetchNextPage();
  }, [shouldFetch, pageCount, fetchNextPage]);

  return () => setRequestedPageCount(pageCount + 1);
}
