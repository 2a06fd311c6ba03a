import type { ConversationEvent, Message, Thread } from '../../api/messages';
import { removeFromPages, updatePages, upsertInPages } from '../../api/pages';
import { queryKeys } from '../../api/queryKeys';
import { type ChangeEvent, getChangedMessage } from '../../api/sync';
import { upsertRecord } from '../../lib/records';
import type { CacheWriter } from '../cacheWriter';

export function applyThreadEvent(cache: CacheWriter, event: ChangeEvent): void {
  const message = getChangedMessage(event);
  if (message) updateThreads(cache, message, storeMessage);
  if (event.type === 'conversation.event') updateThreads(cache, event.data, storeConversationEvent);
}

function updateThreads<Item extends { conversation_id: string }>(
  cache: CacheWriter,
  item: Item,
  storeItem: (thread: Thread, item: Item) => Thread,
): void {
  const key = [...queryKeys.thread, item.conversation_id];
  cache.updateQueries<Thread>(key, (thread) => storeItem(thread, item));
}

function storeMessage(thread: Thread, message: Message): Thread {
  const isLoaded = isInLoadedRange(thread, message.sequence_number ?? Infinity);
  return (
    isLoaded ? upsertInPages(thread, message) : removeFromPages(thread, message.id)
  ) as Thread;
}

function storeConversationEvent(thread: Thread, event: ConversationEvent): Thread {
  const isStored = thread.pages.some((page) => page.events.some(({ id }) => id === event.id));
  if (isStored || !isInLoadedRange(thread, event.sequence_number)) return thread;
  return updatePages(thread, (page, pageIndex) =>
    pageIndex === 0 ? { ...page, events: upsertRecord(page.events, event) } : page,
  );
}

/** A record beyond the loaded pages is left for its page: storing it would hide a gap. */
function isInLoadedRange({ pages }: Thread, sequenceNumber: number): boolean {
  const loadedNumbers = pages.flatMap((page) =>
    page.items.flatMap((item) => item.sequence_number ?? []),
  );
  const hasOlderPages = Boolean(pages.at(-1)?.next_cursor);
  const hasNewerPages = Boolean(pages[0]?.previous_cursor);
  return (
    (!hasOlderPages || loadedNumbers.some((number) => number <= sequenceNumber)) &&
    (!hasNewerPages || loadedNumbers.some((number) => number >= sequenceNumber))
  );
}
