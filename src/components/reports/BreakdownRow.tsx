import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';

import { durationMetrics } from './durationMetrics';
import type { InboxFilters } from '../../api/conversations';
import type { Metrics } from '../../api/reports';
import { useOpenInbox } from '../../hooks/reports/useOpenInbox';
import { formatInteger } from '../../lib/formatInteger';
import { formatAverageDuration, formatRating } from '../../lib/reports/figures';
import { COMPACT_FONT_SCALE, iconSize, spacing } from '../../theme/tokens';
import { CardRow } from '../../ui/CardRow';
import { Icon } from '../../ui/Icon';
import type { ListRowProps } from '../../ui/ListRow';
import { Typography } from '../../ui/Typography';

type Props = Pick<ListRowProps, 'title' | 'icon' | 'hue' | 'leading' | 'hasDivider'> & {
  metrics: Metrics;
  periodStart: string;
  /** Undefined when the Inbox has no filter for this row. */
  filters: InboxFilters | undefined;
};

export function BreakdownRow({ metrics, periodStart, filters, ...rowProps }: Props) {
  const openInbox = useOpenInbox();
  const resolvedSince = metrics.resolved_count > 0 ? periodStart : undefined;
  const averages = [
    ...durationMetrics.map(({ title, icon, hue, averageKey, countKey }) => {
      const value = formatAverageDuration(metrics[averageKey]);
      return { title, icon, color: hue, value, suffix: '', sampleCount: metrics[countKey] };
    }),
    {
      title: 'Rating',
      icon: Star,
      color: 'rating' as const,
      value: formatRating(metrics.average_rating),
      suffix: metrics.rating_count > 0 ? ` (${formatInteger(metrics.rating_count)})` : '',
      sampleCount: metrics.rating_count,
    },
  ];

  return (
    <CardRow
      {...rowProps}
      titleAccessory={
        <Typography
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.count}
        >
          {metrics.resolved_count === 0 && metrics.opened_count > 0
            ? `${formatInteger(metrics.opened_count)} opened`
            : `${formatInteger(metrics.resolved_count)} resolved`}
        </Typography>
      }
      onPress={
        filters && (() => openInbox({ tab: 'all', ...filters, resolved_since: resolvedSince }))
      }
    >
      <View style={styles.averages}>
        {averages.map(({ title, icon, color, value, suffix, sampleCount }) => (
          <View
            key={title}
            accessible
            role="group"
            aria-label={`${title}: ${sampleCount > 0 ? `${value}, average of ${sampleCount}` : 'no data'}`}
            style={styles.average}
          >
            <Icon icon={icon} size={iconSize.xs} color={color} />
            <Typography variant="footnote" weight="medium" color="textSecondary">
              {value + suffix}
            </Typography>
          </View>
        ))}
      </View>
    </CardRow>
  );
}

const styles = StyleSheet.create({
  count: { flexShrink: 0, marginLeft: 'auto' },
  averages: { flexDirection: 'row', flexWrap: 'wrap', paddingTop: spacing.xs },
  average: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minWidth: '31%',
    paddingRight: spacing.xs,
  },
});
