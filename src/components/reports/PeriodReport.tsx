import { StyleSheet, View } from 'react-native';

import { Breakdowns } from './Breakdowns';
import { DurationCard } from './DurationCard';
import { durationMetrics } from './durationMetrics';
import { RatingCard } from './RatingCard';
import { VolumeCard } from './VolumeCard';
import type { Report } from '../../api/reports';
import { formatDateRange } from '../../lib/reports/figures';
import { opacity, spacing } from '../../theme/tokens';
import { Hint } from '../common/Hint';
import { TimeZoneHint } from '../dateTime/TimeZoneHint';

type Props = {
  report: Report;
  /** True while `report` stands in for another period that is loading. */
  isPlaceholder: boolean;
};

export function PeriodReport({ report, isPlaceholder }: Props) {
  const previousRange = formatDateRange(report.previous.first_date, report.previous.last_date);

  return (
    <View aria-busy={isPlaceholder} style={[styles.cards, isPlaceholder && styles.placeholder]}>
      <View style={styles.durations}>
        {durationMetrics.map((metric) => (
          <DurationCard key={metric.title} metric={metric} report={report} />
        ))}
      </View>
      <RatingCard report={report} />
      <View>
        <VolumeCard report={report} />
        <Hint text={`Compared with ${previousRange}, up to the same time.`} />
      </View>
      <TimeZoneHint date={report.last_date} />
      <Breakdowns report={report} />
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.cardGap },
  placeholder: { opacity: opacity.disabled },
  durations: { flexDirection: 'row', gap: spacing.cardGap },
});
