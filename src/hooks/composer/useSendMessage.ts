import { type MessageFields, type PayloadFields, useEnqueueMessage } from './useEnqueueMessage';
import type { Conversation } from '../../api/conversations';
import { useRuntime } from '../session/useRuntime';

/** The function queues a message that quotes the draft's reply target, and clears that target. */
export function useSendMessage(conversation: Conversation) {
  const { drafts } = useRuntime();
  const enqueueMessage = useEnqueueMessage();

  return async function sendMessage(
    fields: MessageFields,
    payloadFields?: PayloadFields,
  ): Promise<boolean> {
    const target = drafts.store.getState()[conversation.id]?.replyTo;
    const replyTo =
      fields.direction === 'note' || target?.direction !== 'note' ? target : undefined;
    const isStored = await enqueueMessage(
      conversation,
      {
        ...fields,
        reply_to_id: replyTo?.id,
        last_seen_sequence_number: conversation.last_sequence_number,
      },
      { ...payloadFields, replyTo },
    );
    if (isStored && replyTo) drafts.updateDraft(conversation.id, { replyTo: undefined });
    return isStored;
  };
}
