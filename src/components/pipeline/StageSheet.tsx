import { getStageOutcome, outcomeDetails } from './stageOutcomes';
import { isOpenStage, type Stage } from '../../api/stages';
import { useStages } from '../../hooks/pipeline/useStages';
import { getSwatchHue } from '../../theme/swatches';
import type { Option } from '../../ui/OptionRow';
import { OptionSheet } from '../../ui/OptionSheet';
import type { SheetProps } from '../../ui/Sheet';

type Props = Pick<SheetProps, 'isOpen' | 'title' | 'subtitle' | 'onClose'> & {
  stageId: string | undefined;
  onSelect: (stage: Stage) => void;
};

export function StageSheet({ stageId, onSelect, ...sheetProps }: Props) {
  const stages = useStages();

  function selectStage(selectedId: string) {
    const stage = stages.find(({ id }) => id === selectedId);
    if (stage) onSelect(stage);
  }

  return (
    <OptionSheet
      {...sheetProps}
      options={stages.map(buildOption)}
      value={stageId}
      emptyMessage="An administrator needs to set up stages first."
      onSelect={selectStage}
    />
  );
}

function buildOption(stage: Stage): Option<string> {
  const { icon, subtitle } = outcomeDetails[getStageOutcome(stage)];
  return {
    value: stage.id,
    label: stage.name,
    subtitle: isOpenStage(stage) ? undefined : subtitle,
    icon,
    hue: getSwatchHue(stage.color),
  };
}
