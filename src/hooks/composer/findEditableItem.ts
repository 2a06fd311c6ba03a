import { canDeleteItem } from '../../stores/outboundQueue';
import type { QueueItem } from '../../sync/operations/operations';

/** The message's queue item, if the server cannot have the message yet or has refused it. */
export function findEditableItem(
  items: QueueItem[],
  messageId: string,
): QueueItem<'sendMessage'> | undefined {
  return items
    .filter((item) => item.type === 'sendMessage')
    .find((item) => item.payload.body.client_id === messageId && canDeleteItem(item));
}
