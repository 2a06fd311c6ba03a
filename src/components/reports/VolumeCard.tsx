import { StyleSheet, View } from 'react-native';

import { ComparisonLabel } from './ComparisonLabel';
import { VolumeChart } from './VolumeChart';
import type { Report } from '../../api/reports';
import { useIsNarrow } from '../../hooks/common/useIsNarrow';
import { formatInteger } from '../../lib/formatInteger';
import { compareCounts } from '../../lib/reports/comparisons';
import { spacing } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { Typography } from '../../ui/Typography';

const totals = [
  { title: 'Opened', countKey: 'opened_count' },
  { title: 'Resolved', countKey: 'resolved_count' },
] as const;

type Props = { report: Report };

export function VolumeCard({ report }: Props) {
  const isNarrow = useIsNarrow();
  return (
    <Card style={styles.card}>
      <View style={styles.totals}>
        {totals.map(({ title, countKey }) => (
          <View key={countKey} accessible style={styles.total}>
            <Typography variant="caption" weight="semibold" color="textSecondary">
              {title}
            </Typography>
            <View style={!isNarrow && styles.figure}>
              <Typography variant="heading">{formatInteger(report[countKey])}</Typography>
              <ComparisonLabel
                comparison={compareCounts(report[countKey], report.previous[countKey])}
              />
            </View>
          </View>
        ))}
      </View>
      <Divider />
      {report.opened_count > 0 ? (
        <VolumeChart buckets={report.volume} />
      ) : (
        <Typography variant="secondary" color="textHint">
          No conversations were opened in this period. The chart fills in as customers write.
        </Typography>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  totals: { flexDirection: 'row', gap: spacing.cardGap },
  total: { flex: 1, gap: spacing.xxs },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
