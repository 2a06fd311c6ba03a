import { updateEmbeddedContact } from './embeddedContact';
import type { Conversation } from '../../api/conversations';
import type { Message } from '../../api/messages';
import { flattenPages, mapPageItems, type Pages, removeFromPages } from '../../api/pages';
import { queryKeys } from '../../api/queryKeys';
import type { ScheduledMessage } from '../../api/scheduledMessages';
import { type ChangeEvent, getChangedMessage, getRemovedId } from '../../api/sync';
import { isOlderVersion, replaceIfOlder } from '../../lib/records';
import type { CacheWriter } from '../cacheWriter';

type List = Pages<ScheduledMessage>;

export function applyScheduledMessageEvent(cache: CacheWriter, event: ChangeEvent): void {
  cache.updateQueries<List>(queryKeys.scheduledMessages, (list) => updateList(list, event));
  if (canChangeMembership(event, cache.userId)) cache.refreshQueries(queryKeys.scheduledMessages);
}

/** New rows and total_count come from the server, also after a change of visibility. */
function canChangeMembership(event: ChangeEvent, userId: string): boolean {
  switch (event.type) {
    case 'conversation.event':
      return event.data.type === 'assigned' || event.data.type === 'transferred';
    case 'user.updated':
      return event.data.id === userId;
    case 'entity.removed':
      return event.data.entity_type === 'conversation.updated';
    default:
      return Boolean(getChangedMessage(event)?.scheduled_for);
  }
}

function updateList(list: List, event: ChangeEvent): List {
  const message = getChangedMessage(event);
  if (message) return storeMessage(list, message);
  if (event.type === 'conversation.updated') {
    return mapConversations(list, (current) => replaceIfOlder(current, event.data));
  }
  if (event.type === 'contact.updated') {
    return mapConversations(list, (current) => updateEmbeddedContact(current, event.data));
  }
  const removedId = getRemovedId(event, 'conversation.updated');
  return flattenPages(list)
    .filter((item) => item.conversation_id === removedId)
    .reduce((pages, item) => removeFromPages(pages, item.id), list);
}

function storeMessage(list: List, message: Message): List {
  const { id, status, scheduled_for } = message;
  if (status !== 'scheduled' || !scheduled_for) return removeFromPages(list, id);
  return mapPageItems(list, (item) =>
    item.id === id && isOlderVersion(item, message) ? { ...item, ...message, scheduled_for } : item,
  );
}

function mapConversations(list: List, update: (conversation: Conversation) => Conversation): List {
  return mapPageItems(list, (item) => {
    const conversation = update(item.conversation);
    return conversation === item.conversation ? item : { ...item, conversation };
  });
}
