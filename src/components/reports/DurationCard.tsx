import { StyleSheet, View } from 'react-native';

import { ComparisonLabel } from './ComparisonLabel';
import type { DurationMetric } from './durationMetrics';
import type { Report } from '../../api/reports';
import { useIsNarrow } from '../../hooks/common/useIsNarrow';
import { formatInteger } from '../../lib/formatInteger';
import { compareDurations } from '../../lib/reports/comparisons';
import { formatAverageDuration } from '../../lib/reports/figures';
import { iconSize, spacing } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { Typography } from '../../ui/Typography';

type Props = { metric: DurationMetric; report: Report };

export function DurationCard({ metric, report }: Props) {
  const isNarrow = useIsNarrow();
  const { title, icon, hue, averageKey, countKey } = metric;
  const duration = formatAverageDuration(report[averageKey]);
  const sampleCount = report[countKey];
  const sampleLabel = sampleCount > 0 ? `Average of ${formatInteger(sampleCount)}` : 'No data';
  const comparison = compareDurations(report[averageKey], report.previous[averageKey]);
  const label = [title, duration, sampleLabel, comparison?.label].filter(Boolean).join(', ');

  return (
    <Card accessible role="group" aria-label={label} style={styles.card}>
      <View style={styles.header}>
        {!isNarrow && <IconTile icon={icon} hue={hue} size={iconSize.xxxl} />}
        <Typography variant="caption" weight="semibold" color="textSecondary" style={styles.title}>
          {title}
        </Typography>
      </View>
      <View>
        <Typography variant="heading" color={sampleCount > 0 ? 'text' : 'textHint'}>
          {duration}
        </Typography>
        <Typography variant="footnote" color="textHint">
          {sampleLabel}
        </Typography>
      </View>
      <ComparisonLabel comparison={comparison} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: spacing.inline },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
