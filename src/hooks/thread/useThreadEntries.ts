import { useMemo } from 'react';

import type { ConversationEvent, Thread } from '../../api/messages';
import { flattenPages } from '../../api/pages';
import type { ThreadEntry } from '../../lib/threadRows';
import { applyQueueToMessages, type ThreadMessage } from '../../sync/optimistic/optimisticMessages';
import { useUserId } from '../session/useRuntime';
import { useQueueItems } from '../sync/useOutboundQueue';

export type ThreadItem = ThreadMessage | ConversationEvent;

/** Stored messages and events in the server's order, then unsent messages, then scheduled ones. */
export function useThreadEntries(
  conversationId: string,
  thread: Thread | undefined,
): ThreadEntry<ThreadItem>[] {
  const userId = useUserId();
  const queueItems = useQueueItems(conversationId);

  return useMemo(() => {
    const hasNewerPages = Boolean(thread?.pages[0]?.previous_cursor);
    const messages = applyQueueToMessages(
      thread ? flattenPages(thread) : [],
      queueItems,
      userId,
    ).filter((message) => message.status !== 'cancelled' && !(hasNewerPages && message.queueItem));
    const events = thread?.pages.flatMap((page) => page.events) ?? [];
    const uniqueEvents = new Map(events.map((event) => [event.id, event])).values();
    return [...messages, ...uniqueEvents].sort(compareItems).map(buildEntry);
  }, [thread, queueItems, userId]);
}

export function isMessage(item: ThreadItem): item is ThreadMessage {
  return 'direction' in item;
}

function compareItems(first: ThreadItem, second: ThreadItem): number {
  const [firstGroup, firstPosition] = getSortKey(first);
  const [secondGroup, secondPosition] = getSortKey(second);
  return firstGroup - secondGroup || firstPosition - secondPosition;
}

function getSortKey(item: ThreadItem): [group: number, position: number] {
  if (item.sequence_number !== null || !isMessage(item)) return [0, item.sequence_number ?? 0];
  return item.queueItem ? [1, item.queueItem.position] : [2, Date.parse(getTime(item))];
}

function getTime(message: ThreadMessage): string {
  return (message.status === 'scheduled' && message.scheduled_for) || message.created_at;
}

function buildEntry(item: ThreadItem): ThreadEntry<ThreadItem> {
  if (!isMessage(item)) return { id: item.id, time: item.created_at, item };
  return {
    id: item.id,
    time: getTime(item),
    senderKey: item.status === 'failed' ? undefined : `${item.direction}/${item.author_id}`,
    isIncoming: item.direction === 'in',
    item,
  };
}
