import { useEffect } from 'react';

import { getFailureTitle } from './useOutboundQueue';
import { triggerHaptic } from '../../lib/haptics';
import { findCachedConversation } from '../../sync/cachedRecords';
import { getDefinition } from '../../sync/operations/operations';
import { showToast } from '../../ui/toast';
import { useRuntime } from '../session/useRuntime';

/** A queued write can be refused long after the user has left the screen that made it. */
export function useRefusalToasts(): void {
  const { sender, queryClient } = useRuntime();
  useEffect(
    () =>
      sender.subscribeToRefusals((item, reason) => {
        if (getDefinition(item).isSilent) return;
        triggerHaptic('error');
        const contact = findCachedConversation(queryClient, item.partition)?.contact;
        const detail = contact ? `${contact.name}: ${reason}` : reason;
        showToast({ tone: 'error', title: getFailureTitle(item), detail });
      }),
    [sender, queryClient],
  );
}
