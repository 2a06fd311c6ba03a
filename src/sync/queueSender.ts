import type { EventDispatcher } from './eventDispatcher';
import type { UploadMedia } from './media/attachments';
import type { ApiClient } from '../api/client';
import { getErrorMessage } from '../api/errorMessages';
import { isSessionError, isTransientError, ReplayedRequestError } from '../api/errors';
import type { ChangeEvent } from '../api/sync';
import { getRetryDelayMs } from '../lib/backoff';
import { createTimer } from '../lib/timer';
import type { Unsubscribe } from '../services/Services';
import type { OutboundQueue } from '../stores/outboundQueue';
import { isOnline, type SyncStatusStore } from '../stores/syncStatus';
import {
  findBlockingItem,
  getDefinition,
  type Operation,
  type QueueItem,
} from './operations/operations';

type Options = {
  queue: OutboundQueue<Operation>;
  syncStatus: SyncStatusStore;
  dispatcher: EventDispatcher;
  signal: AbortSignal;
  createClient: (idempotencyKey: string) => ApiClient;
  uploadMedia: UploadMedia;
  catchUp: () => Promise<boolean>;
};

type RefusalListener = (item: QueueItem, reason: string) => void;

export type QueueSender = ReturnType<typeof createQueueSender>;

export function createQueueSender(options: Options) {
  const { queue, syncStatus, dispatcher, signal } = options;
  const busyPartitions = new Set<string>();
  const backoffPartitions = new Set<string>();
  const refusalListeners = new Set<RefusalListener>();
  const retryTimer = createTimer(retryNow, signal);

  /** Resolves once the operation is stored on the phone, without waiting for the network. */
  async function enqueueOperation(operation: Operation): Promise<void> {
    await queue.addItem(operation, getDefinition(operation).getPartition(operation.payload));
    drainQueue();
  }

  async function retryItem(item: QueueItem): Promise<void> {
    if (item.state === 'failed') {
      const payload = getDefinition(item).prepareRetry?.(item.payload) ?? item.payload;
      const update = { payload, state: 'queued', attemptCount: 0, failureReason: undefined };
      await queue.updateItem(item.id, update as Partial<QueueItem>);
    }
    retryNow();
    if (!isOnline(syncStatus.getState())) await options.catchUp();
  }

  function retryNow(): void {
    backoffPartitions.clear();
    drainQueue();
  }

  function drainQueue(): void {
    if (signal.aborted || !isOnline(syncStatus.getState())) return;
    const { items } = queue.store.getState();
    for (const item of items) {
      const isBlocked =
        busyPartitions.has(item.partition) ||
        backoffPartitions.has(item.partition) ||
        findBlockingItem(item, items) !== undefined;
      if (item.state === 'queued' && !isBlocked) void processItem(item);
    }
  }

  async function processItem(item: QueueItem): Promise<void> {
    busyPartitions.add(item.partition);
    await queue.updateItem(item.id, { state: 'sending', attemptCount: item.attemptCount + 1 });
    try {
      const events = await dispatcher.applyResponse(sendItem(item), (events) => events ?? []);
      // The item supplies its optimistic state, so it stays until the cache holds the real one.
      if (events || (await options.catchUp())) await removeAnsweredItem(item);
      else await postponeItem(item);
    } catch (error) {
      if (isTransientError(error) || isSessionError(error)) await postponeItem(item);
      else await refuseItem(item, getErrorMessage(error));
    }
    busyPartitions.delete(item.partition);
    drainQueue();
  }

  async function sendItem(item: QueueItem): Promise<ChangeEvent[] | void> {
    try {
      const client = options.createClient(item.id);
      return await getDefinition(item).send(client, item.payload, options.uploadMedia);
    } catch (error) {
      if (!(error instanceof ReplayedRequestError)) throw error;
    }
  }

  async function postponeItem(item: QueueItem): Promise<void> {
    // An item whose upload the user cancelled has already been failed or removed.
    if (signal.aborted || queue.getItem(item.id)?.state !== 'sending') return;
    backoffPartitions.add(item.partition);
    retryTimer.start(getRetryDelayMs(item.attemptCount + 1));
    await queue.updateItem(item.id, { state: 'queued' });
  }

  async function refuseItem(item: QueueItem, failureReason: string): Promise<void> {
    if (signal.aborted) return;
    if (getDefinition(item).getTypedText) {
      await queue.updateItem(item.id, { state: 'failed', failureReason });
    } else {
      await removeAnsweredItem(item);
    }
    for (const listener of refusalListeners) listener(item, failureReason);
  }

  /** If its entry cannot be deleted, the next launch repeats the request with the same key. */
  function removeAnsweredItem(item: QueueItem): Promise<void> {
    return queue.removeItem(item.id).catch(() => undefined);
  }

  function subscribeToRefusals(listener: RefusalListener): Unsubscribe {
    refusalListeners.add(listener);
    return () => void refusalListeners.delete(listener);
  }

  syncStatus.subscribe((status, previousStatus) => {
    if (isOnline(status) && !isOnline(previousStatus)) retryNow();
  });

  // Deleting a failed item releases the items that wait for it.
  queue.store.subscribe(({ items }, previous) => {
    if (items.length < previous.items.length) drainQueue();
  });

  return { enqueueOperation, retryItem, drainQueue, subscribeToRefusals };
}
