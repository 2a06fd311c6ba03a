import CheckCheck from 'lucide-react-native/icons/check-check';
import Zap from 'lucide-react-native/icons/zap';

export const durationMetrics = [
  {
    title: 'First response',
    icon: Zap,
    hue: 'blue',
    averageKey: 'average_first_response_seconds',
    countKey: 'first_response_count',
  },
  {
    title: 'Resolution',
    icon: CheckCheck,
    hue: 'green',
    averageKey: 'average_resolution_seconds',
    countKey: 'resolution_count',
  },
] as const;

export type DurationMetric = (typeof durationMetrics)[number];
