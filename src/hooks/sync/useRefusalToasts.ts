import { useEffect } from 'react';

import { getFailureTitle } from './useOutboundQueue';
import { triggerHaptic } from '../../lib/haptics';
import { getDefinition } from '../../sync/operations/operations';
import { showToast } from '../../ui/toast';
import { useRuntime } from '../session/useRuntime';

/** A queued write can be refused long after the user has left the screen that made it. */
export function useRefusalToasts(): void {
  const { sender } = useRuntime();
  useEffect(
    () =>
      sender.subscribeToRefusals((item, reason) => {
        if (getDefinition(item).isSilent) return;
        triggerHaptic('error');
        showToast({ tone: 'error', title: getFailureTitle(item), detail: reason });
      }),
    [sender],
  );
}
