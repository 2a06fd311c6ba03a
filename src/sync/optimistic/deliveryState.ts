import type { ThreadMessage } from './optimisticMessages';
import type { Message } from '../../api/messages';
import type { QueueMetadata } from '../../stores/outboundQueue';

export type DeliveryState = Exclude<Message['status'], 'received' | 'cancelled'> | 'retrying';

/** 'queued' means waiting for a connection, and 'retrying' that an attempt got no answer. */
export function getQueueItemState(
  item: QueueMetadata,
  isOnline: boolean,
): QueueMetadata['state'] | 'retrying' {
  if (item.state === 'failed') return 'failed';
  const unansweredCount = item.attemptCount - (item.state === 'sending' ? 1 : 0);
  if (unansweredCount > 0) return 'retrying';
  return isOnline ? 'sending' : 'queued';
}

/** Undefined for an inbound message and for a stored note. */
export function getDeliveryState(
  { queueItem, direction, status }: ThreadMessage,
  isOnline: boolean,
): DeliveryState | undefined {
  if (queueItem) return getQueueItemState(queueItem, isOnline);
  if (direction !== 'out' || status === 'received' || status === 'cancelled') return undefined;
  return status === 'queued' && isOnline ? 'sending' : status;
}

export function isPendingState(state: DeliveryState | undefined): boolean {
  return state !== undefined && !['sent', 'delivered', 'read'].includes(state);
}
