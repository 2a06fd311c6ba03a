import { StyleSheet, View } from 'react-native';

import { PLOT_HEIGHT, VolumeBars } from './VolumeBars';
import { formatInteger } from '../../lib/formatInteger';
import {
  formatBucket,
  getAxisMaximum,
  getTickLabel,
  type VolumeBucket,
} from '../../lib/reports/volumeAxes';
import { COMPACT_FONT_SCALE, spacing } from '../../theme/tokens';
import { textStyles } from '../../theme/typography';
import { Typography } from '../../ui/Typography';

const TICK_WIDTH = 56;
const TICK_HEIGHT = textStyles.micro.lineHeight;
const tickProps = {
  variant: 'micro',
  color: 'textHint',
  maxFontSizeMultiplier: COMPACT_FONT_SCALE,
} as const;

type Props = { buckets: VolumeBucket[] };

export function VolumeChart({ buckets }: Props) {
  const peak = buckets.reduce((max, item) => (item.opened_count > max.opened_count ? item : max));
  const axisMaximum = getAxisMaximum(peak.opened_count);
  const gridCounts = [axisMaximum, axisMaximum / 2, 0];
  const title = `Opened per ${peak.local_hour === null ? 'day' : 'hour'}`;
  const descriptions = buckets
    .filter((bucket) => bucket.opened_count > 0)
    .map((bucket) => `${formatBucket(bucket, 'EEEE d MMMM')}: ${bucket.opened_count}`);

  function renderTick(bucket: VolumeBucket, index: number) {
    const label = getTickLabel(bucket, buckets.length);
    if (!label) return null;
    const left = `${((index + 0.5) / buckets.length) * 100}%` as const;
    return (
      <Typography key={index} {...tickProps} align="center" style={[styles.tick, { left }]}>
        {label}
      </Typography>
    );
  }

  return (
    <View accessible role="img" aria-label={`${title}. ${descriptions.join(', ')}`}>
      <View style={styles.header}>
        <Typography variant="caption" weight="semibold" color="textSecondary">
          {title}
        </Typography>
        <Typography variant="caption" color="textHint">
          {`Peak ${formatInteger(peak.opened_count)} · ${formatBucket(peak)}`}
        </Typography>
      </View>
      <View style={styles.chart}>
        <View style={styles.countAxis}>
          {gridCounts.map((count) => (
            <Typography key={count} {...tickProps} align="right" isTabular>
              {formatInteger(count)}
            </Typography>
          ))}
        </View>
        <View style={styles.plot}>
          <VolumeBars
            counts={buckets.map((bucket) => bucket.opened_count)}
            gridCounts={gridCounts}
          />
          {buckets.map(renderTick)}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingBottom: spacing.lg,
  },
  chart: { flexDirection: 'row', gap: spacing.sm, height: PLOT_HEIGHT + spacing.xl },
  countAxis: {
    justifyContent: 'space-between',
    height: PLOT_HEIGHT + TICK_HEIGHT,
    marginTop: -TICK_HEIGHT / 2,
  },
  plot: { flex: 1 },
  tick: { position: 'absolute', bottom: 0, width: TICK_WIDTH, marginLeft: -TICK_WIDTH / 2 },
});
