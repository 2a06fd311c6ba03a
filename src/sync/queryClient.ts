import { QueryCache, QueryClient } from '@tanstack/react-query';

import { hasErrorCode, isTransientError } from '../api/errors';

const MAX_RETRY_COUNT = 1;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      // Cached data outlives every failed refresh except the loss of access to the record.
      onError: (error, query) => {
        if (hasErrorCode(error, 'not_found')) query.setState({ data: undefined });
      },
    }),
    defaultOptions: {
      queries: {
        // Events keep cached data current, and the cache persister evicts it.
        staleTime: Infinity,
        gcTime: Infinity,
        refetchOnWindowFocus: false,
        // It compares lists by index, so one insertion would copy and re-render every row.
        structuralSharing: false,
        retry: (failureCount, error) => isTransientError(error) && failureCount < MAX_RETRY_COUNT,
      },
      // A mutation is for a write that needs the server. It fails offline instead of waiting.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
