import { StyleSheet, View } from 'react-native';

import { useTimelineMetrics } from './timelineMetrics';
import { getMinuteOfDay, type LocalTime } from '../../lib/localDates';
import { useColors } from '../../theme/ThemeProvider';
import { COMPACT_FONT_SCALE, controlSize, radius, spacing } from '../../theme/tokens';
import { Typography } from '../../ui/Typography';

type Props = { time: LocalTime };

export function NowLine({ time }: Props) {
  const fill = { backgroundColor: useColors().destructive };
  const { minuteHeight } = useTimelineMetrics();

  return (
    <View style={[styles.row, { top: getMinuteOfDay(time) * minuteHeight }]}>
      <View style={[styles.pill, fill]}>
        <Typography
          aria-label={`Now, ${time}`}
          variant="micro"
          weight="bold"
          color="onPrimary"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {time}
        </Typography>
      </View>
      <View style={[styles.line, fill]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: spacing.cardGap,
    right: 0,
    flexDirection: 'row',
    height: controlSize.badge,
    marginTop: -controlSize.badge / 2,
    pointerEvents: 'none',
  },
  pill: { justifyContent: 'center', paddingHorizontal: spacing.sm, borderRadius: radius.pill },
  line: { flex: 1, alignSelf: 'center', height: 2 },
});
