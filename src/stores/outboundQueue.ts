import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';

import type { EntryStorage } from './entryStorage';

export type QueueMetadata = {
  /** Sent as the Idempotency-Key. */
  id: string;
  /** Items of one partition are sent one at a time, in order. Partitions do not wait for each other. */
  partition: string;
  position: number;
  createdAt: string;
  state: 'queued' | 'sending' | 'failed';
  /** Above zero, the server may have applied the item even though no response arrived. */
  attemptCount: number;
  failureReason?: string;
};

type QueueUpdate<Item> = Partial<QueueMetadata> | Partial<Item>;

export type OutboundQueue<Operation> = Awaited<ReturnType<typeof loadOutboundQueue<Operation>>>;

export async function loadOutboundQueue<Operation>(
  storage: EntryStorage<Operation & QueueMetadata>,
) {
  type Item = Operation & QueueMetadata;

  const storedItems = (await storage.readEntries())
    .map(({ value }): Item => (value.state === 'sending' ? { ...value, state: 'queued' } : value))
    .sort((first, second) => first.position - second.position);
  const store = createStore(() => ({ items: storedItems }));
  let lastPosition = storedItems.at(-1)?.position ?? 0;

  const getItem = (id: string) => store.getState().items.find((item) => item.id === id);

  /** The item is stored before it becomes visible. Rejects if it cannot be stored. */
  async function addItem(operation: Operation, partition: string): Promise<void> {
    lastPosition += 1;
    const item: Item = {
      ...operation,
      id: randomUUID(),
      partition,
      position: lastPosition,
      createdAt: new Date().toISOString(),
      state: 'queued',
      attemptCount: 0,
    };
    await storage.writeEntry(item.id, item);
    store.setState(({ items }) => ({ items: [...items, item] }));
  }

  async function updateItem(id: string, update: QueueUpdate<Item>): Promise<void> {
    const currentItem = getItem(id);
    if (!currentItem) return;
    const updatedItem = { ...currentItem, ...update };
    store.setState(({ items }) => ({
      items: items.map((item) => (item === currentItem ? updatedItem : item)),
    }));
    // If this fails, the earlier entry remains, and sending that again is safe.
    await storage.writeEntry(id, updatedItem).catch(() => undefined);
  }

  async function removeItem(id: string): Promise<void> {
    store.setState(({ items }) => ({ items: items.filter((item) => item.id !== id) }));
    await storage.removeEntry(id);
  }

  return { store, getItem, addItem, updateItem, removeItem };
}

export function canDeleteItem(item: QueueMetadata): boolean {
  return item.state === 'failed' || item.attemptCount === 0;
}
