import { randomUUID } from 'expo-crypto';

import type { Conversation } from '../../api/conversations';
import type { Schemas } from '../../api/types';
import type { QueueItem } from '../../sync/operations/operations';
import { useRuntime } from '../session/useRuntime';
import { useEnqueueOperation } from '../sync/useOutboundQueue';

export type MessageFields = Omit<Schemas['MessageCreate'], 'client_id' | 'is_claim'>;
export type PayloadFields = Omit<QueueItem<'sendMessage'>['payload'], 'conversationId' | 'body'>;

/** The function resolves to whether the message was stored on the phone. */
export function useEnqueueMessage() {
  const { queue } = useRuntime();
  const enqueueOperation = useEnqueueOperation();

  /** A queued claim shows the conversation as open, though a colleague may have won it. */
  function isUnclaimed({ id, status }: Conversation): boolean {
    const items = queue.store.getState().items.filter((item) => item.partition === id);
    return status !== 'open' || items.some(isPendingClaim);
  }

  return function enqueueMessage(
    conversation: Conversation,
    fields: MessageFields,
    payloadFields?: PayloadFields,
  ): Promise<boolean> {
    const isImmediateReply = fields.direction !== 'note' && !fields.scheduled_for;
    const body = {
      ...fields,
      client_id: randomUUID(),
      is_claim: isImmediateReply && isUnclaimed(conversation),
    };
    const payload = { ...payloadFields, conversationId: conversation.id, body };
    return enqueueOperation({ type: 'sendMessage', payload });
  };
}

function isPendingClaim(item: QueueItem): boolean {
  const canClaim = item.type === 'sendMessage' || item.type === 'assignConversation';
  return canClaim && item.state !== 'failed' && item.payload.body.is_claim === true;
}
