import { StyleSheet, View } from 'react-native';

import { ComparisonLabel } from './ComparisonLabel';
import { RatingChart } from './RatingChart';
import { Stars } from './Stars';
import type { Report } from '../../api/reports';
import { formatCount } from '../../lib/formatCount';
import { compareRatings } from '../../lib/reports/comparisons';
import { formatRating } from '../../lib/reports/figures';
import { spacing } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { Typography } from '../../ui/Typography';

const TITLE = 'Customer rating';

type Props = { report: Report };

export function RatingCard({ report }: Props) {
  const { average_rating: average, rating_count: ratingCount } = report;
  const sampleLabel = ratingCount > 0 ? formatCount(ratingCount, 'rating') : 'No ratings';
  const comparison = compareRatings(average, report.previous.average_rating);
  const labelParts = [TITLE, formatRating(average), sampleLabel, comparison?.label];

  return (
    <Card style={styles.card}>
      <View
        accessible
        role="group"
        aria-label={labelParts.filter(Boolean).join(', ')}
        style={styles.summary}
      >
        <View>
          <Typography variant="caption" weight="semibold" color="textSecondary">
            {TITLE}
          </Typography>
          <Typography variant="display" color={ratingCount > 0 ? 'text' : 'textHint'}>
            {formatRating(average)}
          </Typography>
          <Stars rating={average} />
        </View>
        <Typography variant="footnote" color="textHint">
          {sampleLabel}
        </Typography>
        <ComparisonLabel comparison={comparison} />
      </View>
      <RatingChart report={report} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.xxl },
  summary: { maxWidth: '50%', gap: spacing.xs },
});
