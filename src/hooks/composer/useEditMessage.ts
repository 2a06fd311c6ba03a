import { findEditableItem } from './findEditableItem';
import { type Capabilities, isEditLocal } from '../../api/messageRules';
import type { Message } from '../../api/messages';
import { useRuntime } from '../session/useRuntime';
import { useEnqueueOperation } from '../sync/useOutboundQueue';

type EditFields = { body: string; mention_ids?: string[] };

/** The function resolves to whether the edit was stored on the phone. */
export function useEditMessage(capabilities: Capabilities | undefined) {
  const { queue } = useRuntime();
  const enqueueOperation = useEnqueueOperation();

  return async function editMessage(message: Message, body: EditFields): Promise<boolean> {
    if (body.body === message.body) return true;

    const unsentItem = findEditableItem(queue.store.getState().items, message.id);
    if (unsentItem) {
      const { id, payload } = unsentItem;
      await queue.updateItem(id, { payload: { ...payload, body: { ...payload.body, ...body } } });
      return true;
    }

    const target = { conversationId: message.conversation_id, messageId: message.id };
    const isLocal = isEditLocal(message, capabilities, Date.now());
    return enqueueOperation({ type: 'editMessage', payload: { ...target, body, isLocal } });
  };
}
