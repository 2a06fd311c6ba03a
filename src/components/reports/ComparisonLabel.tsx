import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';

import type { Comparison } from '../../lib/reports/comparisons';
import { StatusLabel } from '../../ui/StatusLabel';

const directionIcons = { up: ArrowUpRight, down: ArrowDownRight };

type Props = { comparison: Comparison | undefined };

export function ComparisonLabel({ comparison }: Props) {
  if (!comparison) return null;
  const { label, direction, isImprovement } = comparison;
  const changeHue = isImprovement ? 'green' : 'orange';
  return (
    <StatusLabel
      label={label}
      hue={isImprovement === undefined ? 'gray' : changeHue}
      icon={direction && directionIcons[direction]}
    />
  );
}
