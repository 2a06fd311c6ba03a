import type { Conversation } from '../../api/conversations';
import { getCachedConversations } from '../../sync/cachedRecords';
import { applyQueueToConversation } from '../../sync/optimistic/optimisticConversations';
import { useRuntime, useUserId } from '../session/useRuntime';
import { useQueueItems } from '../sync/useOutboundQueue';

type QueuedChange = { previous: Conversation; current: Conversation };

/** Each cached conversation that has queued writes, without and with them. */
export function useQueuedChanges(): QueuedChange[] {
  const { queryClient } = useRuntime();
  const userId = useUserId();
  const queueItems = useQueueItems();
  if (queueItems.length === 0) return [];

  return getCachedConversations(queryClient).flatMap((previous) => {
    const current = applyQueueToConversation(previous, queueItems, userId);
    return current === previous ? [] : { previous, current };
  });
}
