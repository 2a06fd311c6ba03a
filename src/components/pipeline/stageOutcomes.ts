import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleX from 'lucide-react-native/icons/circle-x';
import Trophy from 'lucide-react-native/icons/trophy';

import type { Stage } from '../../api/stages';

export const STAGE_OUTCOMES = ['open', 'won', 'lost'] as const;

export const outcomeDetails = {
  open: {
    label: 'In progress',
    icon: CircleDashed,
    hue: 'blue',
    subtitle: 'Deals here are still open',
  },
  won: { label: 'Won', icon: Trophy, hue: 'green', subtitle: 'Closes deals as won' },
  lost: { label: 'Lost', icon: CircleX, hue: 'red', subtitle: 'Closes deals as lost' },
} as const;

export function getStageOutcome(stage: Stage): keyof typeof outcomeDetails {
  if (stage.is_won) return 'won';
  return stage.is_lost ? 'lost' : 'open';
}
