import { minutesInHour } from 'date-fns/constants';
import { useWindowDimensions } from 'react-native';

import { COMPACT_FONT_SCALE } from '../../theme/tokens';

const HOUR_HEIGHT = 92;
const GUTTER_WIDTH = 60;
const BLOCK_TITLE_HEIGHT = 29;
const BLOCK_LINE_HEIGHT = 16;

/** The timeline grows with the system text size, so a block always fits the same lines. */
export function useTimelineMetrics() {
  const scale = Math.min(Math.max(useWindowDimensions().fontScale, 1), COMPACT_FONT_SCALE);
  return { minuteHeight: (scale * HOUR_HEIGHT) / minutesInHour, gutterWidth: scale * GUTTER_WIDTH };
}

export function countDetailLines(minuteCount: number): number {
  const height = (minuteCount * HOUR_HEIGHT) / minutesInHour;
  return Math.floor((height - BLOCK_TITLE_HEIGHT) / BLOCK_LINE_HEIGHT);
}
