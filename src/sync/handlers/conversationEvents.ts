import type { Conversation, InboxCounts, InboxQuery } from '../../api/conversations';
import { adjustInboxCounts, matchesInboxQuery } from '../../api/inboxQuery';
import { mapPageItems, type Pages, removeFromPages, upsertInPages } from '../../api/pages';
import { queryKeys } from '../../api/queryKeys';
import { type ChangeEvent, getRemovedId } from '../../api/sync';
import { isOlderVersion } from '../../lib/records';
import type { CacheWriter } from '../cacheWriter';
import { updateEmbeddedContact } from './embeddedContact';

export function applyConversationEvent(cache: CacheWriter, event: ChangeEvent): void {
  if (event.type === 'conversation.updated') storeConversation(cache, event.data);

  if (event.type === 'contact.updated') {
    const update = (conversation: Conversation) => updateEmbeddedContact(conversation, event.data);
    cache.updateQueries(queryKeys.conversation, update);
    updateLists(cache, (pages) => mapPageItems(pages, update));
  }

  const removedId = getRemovedId(event, 'conversation.updated');
  if (removedId) {
    updateCounts(cache, cache.findConversation(removedId));
    cache.removeQueries([...queryKeys.conversation, removedId]);
    cache.removeQueries([...queryKeys.thread, removedId]);
    updateLists(cache, (pages) => removeFromPages(pages, removedId));
  }
}

function storeConversation(cache: CacheWriter, conversation: Conversation): void {
  // A socket frame can arrive after a catch-up has delivered a newer version.
  const previous = cache.findConversation(conversation.id);
  if (previous && isOlderVersion(conversation, previous)) return;
  // Its screen may still be open after an earlier loss of access.
  if (!previous) cache.refreshQueries([...queryKeys.conversation, conversation.id]);

  const update = (current: Conversation) =>
    current.id === conversation.id && isOlderVersion(current, conversation)
      ? { ...conversation, search_match: current.search_match }
      : current;

  updateCounts(cache, previous, conversation);
  cache.updateQueries([...queryKeys.conversation, conversation.id], update);
  updateLists(cache, (pages, query) => {
    if (!matchesInboxQuery(conversation, query, cache.userId)) {
      return removeFromPages(pages, conversation.id);
    }
    // Only the server can tell whether a conversation matches a search.
    return query.q ? mapPageItems(pages, update) : upsertInPages(pages, conversation);
  });
}

/** Runs before the change is stored. The counts move with the rows, and the server then confirms them. */
function updateCounts(cache: CacheWriter, previous?: Conversation, current?: Conversation): void {
  if (previous && (!current || isOlderVersion(previous, current))) {
    cache.updateQueries<InboxCounts>(queryKeys.inboxCounts, (counts) =>
      adjustInboxCounts(counts, { previous, current }, cache.userId),
    );
  }
  cache.refreshQueries(queryKeys.inboxCounts);
}

function updateLists(
  cache: CacheWriter,
  update: (pages: Pages<Conversation>, query: InboxQuery) => Pages<Conversation>,
): void {
  cache.updateQueries<Pages<Conversation>>(queryKeys.conversationLists, (pages, [, query]) =>
    update(pages, query as InboxQuery),
  );
}
