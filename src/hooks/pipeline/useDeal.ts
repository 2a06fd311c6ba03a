import { useQuery } from '@tanstack/react-query';

import { getDealQuery } from '../../api/deals';
import { getCachedDeals } from '../../sync/cachedRecords';
import { applyQueueToDeals, applyQueueToHistory } from '../../sync/optimistic/optimisticDeals';
import { useRuntime, useUserId } from '../session/useRuntime';
import { useQueueItems } from '../sync/useOutboundQueue';

/** `history` is undefined while only a list's copy of the deal is on the phone. */
export function useDeal(dealId: string) {
  const { client, queryClient } = useRuntime();
  const userId = useUserId();
  const queueItems = useQueueItems();
  const isUnsent = queueItems.some(
    (item) =>
      item.type === 'createDeal' && item.payload.deal.id === dealId && item.state !== 'failed',
  );
  const query = useQuery({ ...getDealQuery(client, dealId), enabled: !isUnsent });

  const storedDeals = query.data ? [query.data] : getCachedDeals(queryClient);
  const storedHistory = query.data?.history ?? (isUnsent ? [] : undefined);
  return {
    deal: applyQueueToDeals(storedDeals, queueItems).find(({ id }) => id === dealId),
    history: storedHistory && applyQueueToHistory(storedHistory, queueItems, { dealId, userId }),
    query,
  };
}
