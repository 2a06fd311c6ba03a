import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { type DealFilter, getDealListQuery, matchesDealFilter, sortDeals } from '../../api/deals';
import { flattenPages } from '../../api/pages';
import { getCachedDeals } from '../../sync/cachedRecords';
import { applyQueueToDeals } from '../../sync/optimistic/optimisticDeals';
import { useRuntime } from '../session/useRuntime';
import { useQueueItems } from '../sync/useOutboundQueue';

/** Until the server answers, and offline, the result has the matching deals stored on the phone. */
export function useDeals({ stage_id, owner_id, contact_id }: DealFilter) {
  const { client, queryClient } = useRuntime();
  const filter = useMemo(
    () => ({ stage_id, owner_id, contact_id }),
    [stage_id, owner_id, contact_id],
  );
  const query = useInfiniteQuery(getDealListQuery(client, filter));
  const queueItems = useQueueItems();
  const { data } = query;

  const deals = useMemo(() => {
    const storedDeals = data ? flattenPages(data) : getCachedDeals(queryClient);
    const currentDeals = applyQueueToDeals(storedDeals, queueItems);
    return sortDeals(currentDeals.filter((deal) => matchesDealFilter(deal, filter)));
  }, [data, filter, queryClient, queueItems]);

  return { deals, query };
}
