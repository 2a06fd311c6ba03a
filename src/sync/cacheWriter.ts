import { hashKey, type QueryClient, type QueryKey } from '@tanstack/react-query';

import { findCachedConversation, getCachedDeals } from './cachedRecords';
import type { Conversation } from '../api/conversations';
import type { Deal } from '../api/deals';
import { createTimer } from '../lib/timer';

const REFRESH_DELAY_MS = 400;

/** What an event handler may do to cached queries. Each key matches the queries that it prefixes. */
export type CacheWriter = {
  userId: string;
  findConversation(conversationId: string): Conversation | undefined;
  findDeal(dealId: string): Deal | undefined;
  /** `update` must be idempotent and return its argument when nothing changes. */
  updateQueries<Data>(key: QueryKey, update: (data: Data, queryKey: QueryKey) => Data): void;
  /** For data that only the server can compute. A burst of calls causes one request. */
  refreshQueries(key: QueryKey): void;
  removeQueries(key: QueryKey): void;
};

export function createCacheWriter(
  queryClient: QueryClient,
  userId: string,
  signal: AbortSignal,
): CacheWriter {
  const staleKeys = new Map<string, QueryKey>();
  const refreshTimer = createTimer(() => {
    for (const [hash, queryKey] of staleKeys) {
      // A request in flight may predate the change, and restarting it on a slow network would starve it.
      if (queryClient.isFetching({ queryKey }) > 0) continue;
      staleKeys.delete(hash);
      void queryClient.invalidateQueries({ queryKey });
    }
    if (staleKeys.size > 0) refreshTimer.start(REFRESH_DELAY_MS);
  }, signal);

  return {
    userId,

    findConversation: (conversationId) => findCachedConversation(queryClient, conversationId),
    findDeal: (dealId) => getCachedDeals(queryClient).find(({ id }) => id === dealId),

    updateQueries<Data>(key: QueryKey, update: (data: Data, queryKey: QueryKey) => Data) {
      for (const query of queryClient.getQueryCache().findAll({ queryKey: key })) {
        const { data, isInvalidated } = query.state;
        const updatedData = data === undefined ? data : update(data as Data, query.queryKey);
        if (updatedData === data) continue;
        queryClient.setQueryData(query.queryKey, updatedData);
        // setQueryData marks the query as fresh, which would cancel a refresh that is due.
        if (isInvalidated) query.invalidate();
      }
    },

    refreshQueries(key) {
      staleKeys.set(hashKey(key), key);
      refreshTimer.start(REFRESH_DELAY_MS);
    },

    removeQueries(queryKey) {
      queryClient.removeQueries({ queryKey, type: 'inactive' });
      void queryClient.resetQueries({ queryKey });
    },
  };
}
