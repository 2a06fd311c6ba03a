import { useCallback } from 'react';

import type { Deal } from '../../api/deals';
import type { Stage } from '../../api/stages';
import { triggerHaptic } from '../../lib/haptics';
import { showToast } from '../../ui/toast';
import { useEnqueueOperation } from '../sync/useOutboundQueue';

export function useMoveDeal(): (deal: Deal, stage: Stage) => Promise<void> {
  const enqueueOperation = useEnqueueOperation();
  return useCallback(
    async (deal, stage) => {
      if (deal.stage_id === stage.id) return;
      if (!(await enqueueOperation({ type: 'moveDeal', payload: { deal, stage } }))) return;
      triggerHaptic(stage.is_won ? 'success' : 'light');
      showToast({ tone: 'success', title: `Moved to ${stage.name}`, detail: deal.title });
    },
    [enqueueOperation],
  );
}
