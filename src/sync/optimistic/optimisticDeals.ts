import { applyQueueToEmbeddedContact } from './optimisticContacts';
import {
  type Deal,
  type DealEvent,
  type DealFilter,
  matchesDealFilter,
  type StageTotal,
} from '../../api/deals';
import { isOpenStage, type Stage } from '../../api/stages';
import { dealOperations } from '../operations/dealOperations';
import type { QueueItem } from '../operations/operations';

type DealItem = QueueItem<keyof typeof dealOperations>;

/** The result also has every deal that a queue item concerns, so callers filter it. */
export function applyQueueToDeals(deals: Deal[], items: QueueItem[]): Deal[] {
  const dealsById = new Map<string, Deal | undefined>(deals.map((deal) => [deal.id, deal]));
  for (const item of items.filter(isPendingDealItem)) {
    const { deal } = item.payload;
    dealsById.set(deal.id, applyItem(dealsById.get(deal.id) ?? deal, item));
  }
  return [...dealsById.values()]
    .filter((deal) => deal !== undefined)
    .map((deal) => applyQueueToEmbeddedContact(deal, items));
}

export function applyQueueToHistory(
  history: DealEvent[],
  items: QueueItem[],
  { dealId, userId }: { dealId: string; userId: string },
): DealEvent[] {
  const events = [...history];
  for (const { id, payload, createdAt } of items.filter(isPendingDealItem)) {
    const [latestEvent] = events;
    if (payload.deal.id !== dealId || !('stage' in payload)) continue;
    if (latestEvent?.to_stage_id === payload.stage.id) continue;
    events.unshift({
      id,
      deal_id: dealId,
      from_stage_id: latestEvent?.to_stage_id ?? null,
      from_stage: latestEvent?.to_stage ?? null,
      to_stage_id: payload.stage.id,
      to_stage: payload.stage,
      user_id: userId,
      at: createdAt,
    });
  }
  return events;
}

/** Signed corrections to the server's totals, which do not include queued changes. */
export function getQueuedTotalChanges(items: QueueItem[], filter: DealFilter): StageTotal[] {
  function buildChange(deal: Deal | undefined, sign: 1 | -1): StageTotal[] {
    if (!deal || !matchesDealFilter(deal, filter)) return [];
    const signedValue = sign === 1 ? deal.value : `-${deal.value}`;
    return [{ stage_id: deal.stage_id, deal_count: sign, total_value: signedValue }];
  }

  return items.filter(isPendingDealItem).flatMap((item) => {
    const { deal } = item.payload;
    const previousDeal = item.type === 'createDeal' ? undefined : deal;
    return [...buildChange(previousDeal, -1), ...buildChange(applyItem(deal, item), 1)];
  });
}

function isPendingDealItem(item: QueueItem): item is DealItem {
  return item.type in dealOperations && item.state !== 'failed';
}

function applyItem(deal: Deal, item: DealItem): Deal | undefined {
  switch (item.type) {
    case 'createDeal':
      return deal;
    case 'updateDeal':
      return { ...deal, ...item.payload.changes };
    case 'moveDeal': {
      const { stage } = item.payload;
      return deal.stage_id === stage.id
        ? deal
        : { ...deal, ...getStageFields(stage, item.createdAt) };
    }
    case 'deleteDeal':
      return undefined;
  }
}

export function getStageFields(stage: Stage, enteredAt: string) {
  return {
    stage_id: stage.id,
    stage_entered_at: enteredAt,
    closed_at: isOpenStage(stage) ? null : enteredAt,
  };
}
