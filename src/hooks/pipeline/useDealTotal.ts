import { useQuery } from '@tanstack/react-query';

import { getStageTotalsQuery } from '../../api/deals';
import type { Stage } from '../../api/stages';
import { sumAmounts } from '../../lib/money';
import { getQueuedTotalChanges } from '../../sync/optimistic/optimisticDeals';
import { useApiClient } from '../session/useRuntime';
import { useIsOnline } from '../sync/useIsOnline';
import { useQueueItems } from '../sync/useOutboundQueue';

export type DealTotal = { dealCount: number; value: string };

/** The count and value of all deals in `stages`, including those that no column has loaded. */
export function useDealTotal(stages: Stage[], ownerId: string | undefined): DealTotal | undefined {
  const { data: serverTotals } = useQuery(getStageTotalsQuery(useApiClient(), ownerId));
  const queueItems = useQueueItems();
  const isOnline = useIsOnline();
  if (!serverTotals) return undefined;

  // Online, an item leaves the queue before the totals refresh, so counting it would flicker.
  const changes = isOnline ? [] : getQueuedTotalChanges(queueItems, { owner_id: ownerId });
  const totals = [...serverTotals, ...changes].filter((total) =>
    stages.some(({ id }) => id === total.stage_id),
  );
  return {
    dealCount: totals.reduce((count, total) => count + total.deal_count, 0),
    value: sumAmounts(totals.map((total) => total.total_value)),
  };
}
