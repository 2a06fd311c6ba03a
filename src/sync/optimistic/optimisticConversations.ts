import { applyQueueToEmbeddedContact } from './optimisticContacts';
import { buildQueuedMessage } from './optimisticMessages';
import type { Conversation } from '../../api/conversations';
import { buildMessagePreview } from '../../api/messages';
import type { QueueItem } from '../operations/operations';

/** Returns the same object when no queue item concerns the conversation. */
export function applyQueueToConversation(
  conversation: Conversation,
  items: QueueItem[],
  userId: string,
): Conversation {
  return items
    .filter((item) => item.partition === conversation.id)
    .reduce(
      (result, item) => applyItem(result, item, userId),
      applyQueueToEmbeddedContact(conversation, items),
    );
}

function applyItem(conversation: Conversation, item: QueueItem, userId: string): Conversation {
  switch (item.type) {
    case 'sendMessage':
      return applyMessage(conversation, item, userId);
    case 'assignConversation': {
      const assigneeId = item.payload.body.assignee_id;
      const unread = assigneeId === userId ? 0 : conversation.unread;
      return { ...setAssignee(conversation, assigneeId, item.createdAt), unread };
    }
    case 'transferConversation':
      return { ...setAssignee(conversation, null, item.createdAt), ...item.payload.body };
    case 'resolveConversation':
      if (hasUnseenMessages(conversation, item.payload.body)) return conversation;
      return {
        ...conversation,
        status: 'resolved',
        resolved_at: item.createdAt,
        waiting_since: null,
        unread: 0,
        is_unanswered: false,
      };
    case 'updateTags': {
      const { added_ids = [], removed_ids = [] } = item.payload.body;
      const tagIds = [...new Set([...conversation.tag_ids, ...added_ids])];
      return { ...conversation, tag_ids: tagIds.filter((id) => !removed_ids.includes(id)) };
    }
    case 'markRead':
      if (hasUnseenMessages(conversation, item.payload.body)) return conversation;
      return { ...conversation, unread: 0 };
    case 'markUnread':
      return { ...conversation, unread: Math.max(conversation.unread, 1) };
    default:
      return conversation;
  }
}

/** Whether the customer has written since the item was queued. */
function hasUnseenMessages(
  conversation: Conversation,
  body: { last_seen_sequence_number?: number | null },
): boolean {
  return conversation.last_inbound_sequence_number > (body.last_seen_sequence_number ?? Infinity);
}

function applyMessage(
  conversation: Conversation,
  item: QueueItem<'sendMessage'>,
  userId: string,
): Conversation {
  const message = buildQueuedMessage(item, userId);
  if (message.scheduled_for || item.state === 'failed') return conversation;
  const updated = {
    ...conversation,
    last_message: buildMessagePreview(message),
    last_message_at: item.createdAt,
  };
  if (message.direction === 'note') return updated;
  const assigneeId = conversation.status === 'open' ? conversation.assignee_id : userId;
  return { ...setAssignee(updated, assigneeId, item.createdAt), is_unanswered: false };
}

function setAssignee(
  conversation: Conversation,
  assigneeId: string | null,
  changedAt: string,
): Conversation {
  return {
    ...conversation,
    assignee_id: assigneeId,
    status: assigneeId ? 'open' : 'waiting',
    resolved_at: null,
    waiting_since: assigneeId ? null : (conversation.waiting_since ?? changedAt),
  };
}
