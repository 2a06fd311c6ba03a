import { StyleSheet, View } from 'react-native';

import { ProportionBar } from './ProportionBar';
import type { Report } from '../../api/reports';
import { formatCount } from '../../lib/formatCount';
import { formatInteger } from '../../lib/formatInteger';
import { spacing } from '../../theme/tokens';
import { Typography } from '../../ui/Typography';

const DIGIT_WIDTH = 8;

type Props = { report: Report };

export function RatingChart({ report }: Props) {
  const rows = [...report.rating_distribution].reverse();
  const descriptions = rows.map(({ rating, count }) => `${formatCount(rating, 'star')}: ${count}`);
  const countWidth = formatInteger(report.rating_count).length * DIGIT_WIDTH;

  return (
    <View
      accessible
      role="img"
      aria-label={`Ratings. ${descriptions.join(', ')}`}
      style={styles.chart}
    >
      {rows.map(({ rating, count }) => (
        <View key={rating} style={styles.row}>
          <Typography variant="footnote" weight="semibold" color="textSecondary" isTabular>
            {rating}
          </Typography>
          <ProportionBar count={count} totalCount={report.rating_count} color="rating" />
          <Typography
            variant="footnote"
            color="textSecondary"
            align="right"
            isTabular
            style={{ minWidth: countWidth }}
          >
            {formatInteger(count)}
          </Typography>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flex: 1, justifyContent: 'space-between', gap: spacing.inline },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
