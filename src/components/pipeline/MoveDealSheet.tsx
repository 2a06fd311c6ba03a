import { StageSheet } from './StageSheet';
import type { Deal } from '../../api/deals';
import { useMoveDeal } from '../../hooks/pipeline/useMoveDeal';

type Props = {
  /** The sheet is open while this is defined. */
  deal: Deal | undefined;
  onClose: () => void;
};

export function MoveDealSheet({ deal, onClose }: Props) {
  const moveDeal = useMoveDeal();
  return (
    <StageSheet
      isOpen={deal !== undefined}
      title="Move to"
      subtitle={deal?.title}
      stageId={deal?.stage_id}
      onSelect={(stage) => deal && void moveDeal(deal, stage)}
      onClose={onClose}
    />
  );
}
