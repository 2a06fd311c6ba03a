import { useEffect, useId } from 'react';
import { create } from 'zustand';

type Entry = { id: string; depth: number };

const useQueueStore = create<{ entries: Entry[] }>(() => ({ entries: [] }));

/**
 * Queues an overlay while `isQueued`, and returns whether it is the first at its nesting `depth`.
 * iOS ignores a request to present a modal while a sibling is presented or being dismissed.
 */
export function useOverlayQueue(isQueued: boolean, depth: number): boolean {
  const id = useId();

  useEffect(() => {
    if (!isQueued) return;
    useQueueStore.setState(({ entries }) => ({ entries: [...entries, { id, depth }] }));
    return () => {
      useQueueStore.setState(({ entries }) => ({
        entries: entries.filter((entry) => entry.id !== id),
      }));
    };
  }, [isQueued, id, depth]);

  return useQueueStore(({ entries }) => entries.find((entry) => entry.depth === depth)?.id === id);
}
