import type { Message } from '../../api/messages';
import { rescheduleMessage } from '../../api/scheduledMessages';
import { canDeleteItem } from '../../stores/outboundQueue';
import type { ThreadMessage } from '../../sync/optimistic/optimisticMessages';
import { findEditableItem } from '../composer/findEditableItem';
import { useRuntime } from '../session/useRuntime';
import { useQueueItems } from '../sync/useOutboundQueue';
import { useServerMutation } from '../sync/useServerMutation';

export function canRescheduleMessage({ status, scheduled_for, queueItem }: ThreadMessage): boolean {
  return queueItem ? scheduled_for !== null && canDeleteItem(queueItem) : status === 'scheduled';
}

/** A message that the server does not have yet, or has refused, is changed in the outbound queue. */
export function useReschedule(message: Message) {
  const { queue, sender } = useRuntime();
  const mutation = useServerMutation((client, scheduledFor: string) =>
    rescheduleMessage(client, message.id, scheduledFor),
  );
  const queueItem = findEditableItem(useQueueItems(message.conversation_id), message.id);

  async function saveTime(scheduledFor: string): Promise<void> {
    if (!queueItem) return mutation.mutateAsync(scheduledFor);
    const body = { ...queueItem.payload.body, scheduled_for: scheduledFor };
    const payload = { ...queueItem.payload, body };
    await queue.updateItem(queueItem.id, { payload });
    void sender.retryItem({ ...queueItem, payload });
  }

  return { saveTime, isSaving: mutation.isPending, isOnServer: !queueItem };
}
