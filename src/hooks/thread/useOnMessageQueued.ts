import { useEffect, useEffectEvent } from 'react';

import type { OperationType } from '../../sync/operations/operations';
import { useRuntime } from '../session/useRuntime';

/** Calls `listener` when the user sends a message to the partition, from whichever screen. */
export function useOnMessageQueued(
  type: OperationType,
  partition: string,
  listener: () => void,
): void {
  const { queue } = useRuntime();
  const notifyListener = useEffectEvent(listener);

  useEffect(
    () =>
      queue.store.subscribe(({ items }, previousState) => {
        const addedItem = items[previousState.items.length];
        if (addedItem?.type === type && addedItem.partition === partition) notifyListener();
      }),
    [queue, type, partition],
  );
}
