import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { getDefinition, type Operation, type QueueItem } from '../../sync/operations/operations';
import { showToast } from '../../ui/toast';
import { useRuntime } from '../session/useRuntime';

/** The function resolves to false, after telling the user, if the write could not be stored. */
export function useEnqueueOperation(): (operation: Operation) => Promise<boolean> {
  const { sender } = useRuntime();
  return useCallback(
    async (operation) => {
      try {
        await sender.enqueueOperation(operation);
        return true;
      } catch {
        const detail = 'Free up some space on this phone and try again.';
        showToast({ tone: 'error', title: getFailureTitle(operation), detail });
        return false;
      }
    },
    [sender],
  );
}

/** The whole queue or one partition, oldest first. */
export function useQueueItems(partition?: string): QueueItem[] {
  return useFilteredItems((item) => partition === undefined || item.partition === partition);
}

/** The writes that the user made and the server has not accepted yet. */
export function useUnsentItems(): QueueItem[] {
  return useFilteredItems((item) => !getDefinition(item).isSilent);
}

export function getFailureTitle(operation: Operation): string {
  return `Couldn’t ${getDefinition(operation).actionLabel}`;
}

function useFilteredItems(predicate: (item: QueueItem) => boolean): QueueItem[] {
  return useStore(
    useRuntime().queue.store,
    useShallow(({ items }) => items.filter(predicate)),
  );
}
