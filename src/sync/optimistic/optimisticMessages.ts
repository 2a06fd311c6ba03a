// The cache holds only what the server has confirmed. Queued writes are laid over it when it is
// read, so a refused write needs no rollback and a restart needs no replay.

import type { Message } from '../../api/messages';
import type { QueueItem } from '../operations/operations';

export type ThreadMessage = Message & {
  /** Set while the message exists only on this phone. */
  queueItem?: QueueItem<'sendMessage'>;
  failedEdit?: QueueItem<'editMessage'>;
};

const queuedMessages = new WeakMap<QueueItem, ThreadMessage>();

export function buildQueuedMessage(item: QueueItem<'sendMessage'>, userId: string): ThreadMessage {
  const { conversationId, body, replyTo, template } = item.payload;
  return {
    id: body.client_id,
    version: 0,
    client_id: body.client_id,
    conversation_id: conversationId,
    sequence_number: null,
    direction: body.direction ?? 'out',
    type: body.type ?? 'text',
    author_id: userId,
    is_automatic: false,
    is_forwarded: Boolean(body.forwarded_message_id),
    created_at: item.createdAt,
    body: body.body ?? null,
    media_url: null,
    media: item.payload.media ?? null,
    reply_to_id: body.reply_to_id ?? null,
    reply_to: replyTo ?? null,
    template_name: template?.name ?? null,
    template: template ?? null,
    interactive: body.interactive ?? null,
    details: null,
    mention_ids: body.mention_ids ?? [],
    reactions: [],
    edited_at: null,
    is_edit_local: false,
    delivered_body: null,
    deleted_at: null,
    status: item.state,
    external_id: null,
    scheduled_for: body.scheduled_for ?? null,
    failure_code: null,
    failure_reason: item.failureReason ?? null,
    queueItem: item,
  };
}

/** `items` are the queue items of the messages' conversation. Untouched messages keep their identity. */
export function applyQueueToMessages(
  storedMessages: Message[],
  items: QueueItem[],
  userId: string,
): ThreadMessage[] {
  const messagesById = new Map(storedMessages.map((message) => [message.id, message]));
  for (const item of items) {
    if (item.type === 'sendMessage' && !messagesById.has(item.payload.body.client_id)) {
      const queuedMessage = queuedMessages.get(item) ?? buildQueuedMessage(item, userId);
      queuedMessages.set(item, queuedMessage);
      messagesById.set(queuedMessage.id, queuedMessage);
    }
    const message = 'messageId' in item.payload && messagesById.get(item.payload.messageId);
    if (message) messagesById.set(message.id, applyItem(message, item, userId));
  }
  return [...messagesById.values()];
}

function applyItem(message: Message, item: QueueItem, userId: string): ThreadMessage {
  switch (item.type) {
    case 'editMessage':
      return item.state === 'failed' ? { ...message, failedEdit: item } : applyEdit(message, item);
    case 'reactToMessage': {
      const { emoji } = item.payload.body;
      const reactions = message.reactions.filter((reaction) => reaction.user_id !== userId);
      return {
        ...message,
        reactions: emoji ? [...reactions, { emoji, user_id: userId }] : reactions,
      };
    }
    case 'retryMessage':
      return message.status === 'failed' ? { ...message, status: 'queued' } : message;
    case 'deleteMessage':
      return message.status === 'failed' ? { ...message, status: 'cancelled' } : message;
    default:
      return message;
  }
}

function applyEdit(message: Message, { payload, createdAt }: QueueItem<'editMessage'>): Message {
  return {
    ...message,
    body: payload.body.body,
    mention_ids: payload.body.mention_ids ?? message.mention_ids,
    edited_at: createdAt,
    is_edit_local: payload.isLocal ?? false,
    delivered_body: message.delivered_body ?? message.body,
  };
}
