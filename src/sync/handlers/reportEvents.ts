import { queryKeys } from '../../api/queryKeys';
import { type ChangeEvent, getRemovedId } from '../../api/sync';
import type { CacheWriter } from '../cacheWriter';

/** Messages and receipts in open conversations, which are most of the traffic, cause no request. */
export function applyReportEvent(cache: CacheWriter, event: ChangeEvent): void {
  const eventType = event.type === 'conversation.event' ? event.data.type : undefined;
  const isRemoval = getRemovedId(event, 'conversation.updated') !== undefined;
  if (isRemoval || affectsLivePanel(event)) cache.refreshQueries(queryKeys.livePanel);
  if (isRemoval || eventType === 'rated') cache.refreshQueries(queryKeys.ratings);
  if (eventType === 'resolved' || eventType === 'rated') cache.refreshQueries(queryKeys.report);
}

function affectsLivePanel(event: ChangeEvent): boolean {
  if (event.type === 'conversation.updated') return event.data.status === 'waiting';
  return ['conversation.event', 'presence', 'queue.updated', 'user.updated'].includes(event.type);
}
