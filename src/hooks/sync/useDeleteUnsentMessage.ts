import { useCallback } from 'react';

import { canDeleteItem } from '../../stores/outboundQueue';
import { showToast } from '../../ui/toast';
import { useRuntime } from '../session/useRuntime';

export function useDeleteUnsentMessage(): (queueItemId: string) => void {
  const { queue } = useRuntime();
  return useCallback(
    (queueItemId) => {
      // The connection may have returned while the user was confirming.
      const item = queue.getItem(queueItemId);
      if (item && canDeleteItem(item)) void queue.removeItem(item.id);
      else showToast({ tone: 'warning', title: 'This is already on its way' });
    },
    [queue],
  );
}
