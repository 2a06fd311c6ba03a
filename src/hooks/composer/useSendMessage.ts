import { randomUUID } from 'expo-crypto';

import type { Conversation } from '../../api/conversations';
import type { Schemas } from '../../api/types';
import type { QueueItem } from '../../sync/operations/operations';
import { useRuntime } from '../session/useRuntime';
import { useEnqueueOperation } from '../sync/useOutboundQueue';

type MessageFields = Omit<
  Schemas['MessageCreate'],
  'client_id' | 'reply_to_id' | 'is_claim' | 'last_seen_sequence_number'
>;

type PayloadFields = Omit<
  QueueItem<'sendMessage'>['payload'],
  'conversationId' | 'body' | 'replyTo'
>;

/** The function queues a message that quotes the draft's reply target, and clears that target. */
export function useSendMessage(conversation: Conversation) {
  const { drafts, queue } = useRuntime();
  const enqueueOperation = useEnqueueOperation();
  const conversationId = conversation.id;

  /** A queued claim shows the conversation as open, though a colleague may have won it. */
  function isUnclaimed(): boolean {
    const items = queue.store.getState().items.filter((item) => item.partition === conversationId);
    return conversation.status !== 'open' || items.some(isPendingClaim);
  }

  return async function sendMessage(
    fields: MessageFields,
    payloadFields?: PayloadFields,
  ): Promise<boolean> {
    const isNote = fields.direction === 'note';
    const target = drafts.store.getState()[conversationId]?.replyTo;
    const replyTo = isNote || target?.direction !== 'note' ? target : undefined;
    const body = {
      ...fields,
      client_id: randomUUID(),
      reply_to_id: replyTo?.id,
      is_claim: !isNote && !fields.scheduled_for && isUnclaimed(),
      last_seen_sequence_number: conversation.last_sequence_number,
    };
    const payload = { ...payloadFields, conversationId, body, replyTo };
    const isStored = await enqueueOperation({ type: 'sendMessage', payload });
    if (isStored && replyTo) drafts.updateDraft(conversationId, { replyTo: undefined });
    return isStored;
  };
}

function isPendingClaim(item: QueueItem): boolean {
  const canClaim = item.type === 'sendMessage' || item.type === 'assignConversation';
  return canClaim && item.state !== 'failed' && item.payload.body.is_claim === true;
}
