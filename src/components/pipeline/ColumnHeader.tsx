import { StyleSheet, View } from 'react-native';

import type { Stage } from '../../api/stages';
import type { DealTotal } from '../../hooks/pipeline/useDealTotal';
import { useCompany } from '../../hooks/session/useCompany';
import { formatCount } from '../../lib/formatCount';
import { formatInteger } from '../../lib/formatInteger';
import { formatMoney } from '../../lib/money';
import { COMPACT_FONT_SCALE, spacing } from '../../theme/tokens';
import { Dot } from '../../ui/Dot';
import { Typography } from '../../ui/Typography';

type Props = { stage: Stage; total: DealTotal | undefined };

export function ColumnHeader({ stage, total }: Props) {
  const { currency } = useCompany();
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE };
  return (
    <View style={styles.header}>
      <Dot color={stage.color} size={10} />
      <Typography role="heading" variant="label" {...textProps} style={styles.name}>
        {stage.name}
      </Typography>
      {total && (
        <>
          <Typography
            aria-label={formatCount(total.dealCount, 'deal')}
            variant="secondary"
            color="textHint"
            {...textProps}
            style={styles.count}
          >
            {formatInteger(total.dealCount)}
          </Typography>
          <Typography
            variant="secondary"
            weight="semibold"
            color="textSecondary"
            {...textProps}
            style={styles.value}
          >
            {formatMoney(total.value, currency)}
          </Typography>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: spacing.lg,
  },
  name: { flexShrink: 1 },
  count: { flexGrow: 1, flexShrink: 0 },
  value: { flexShrink: 0 },
});
