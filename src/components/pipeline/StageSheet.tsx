import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleX from 'lucide-react-native/icons/circle-x';
import Trophy from 'lucide-react-native/icons/trophy';

import type { Stage } from '../../api/stages';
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
  const option = { value: stage.id, label: stage.name, hue: getSwatchHue(stage.color) };
  if (stage.is_won) return { ...option, icon: Trophy, subtitle: 'Closes the deal' };
  if (stage.is_lost) return { ...option, icon: CircleX, subtitle: 'Closes the deal' };
  return { ...option, icon: CircleDot };
}
