import { StyleSheet, View } from 'react-native';

import { isOpenStage } from '../../api/stages';
import { useDealTotal } from '../../hooks/pipeline/useDealTotal';
import { useStages } from '../../hooks/pipeline/useStages';
import { useCompany } from '../../hooks/session/useCompany';
import { formatCount } from '../../lib/formatCount';
import { formatMoney } from '../../lib/money';
import { COMPACT_FONT_SCALE, spacing } from '../../theme/tokens';
import { textStyles } from '../../theme/typography';
import { Typography } from '../../ui/Typography';

type Props = { ownerId: string | undefined };

export function OpenDealsSummary({ ownerId }: Props) {
  const { currency } = useCompany();
  const total = useDealTotal(useStages().filter(isOpenStage), ownerId);
  return (
    <View style={styles.line}>
      {total && (
        <Typography
          variant="secondary"
          color="textSecondary"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          <Typography variant="secondary" weight="bold" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {formatMoney(total.value, currency)}
          </Typography>
          {` in ${formatCount(total.dealCount, 'open deal')}`}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: textStyles.secondary.lineHeight,
    marginTop: -spacing.xs,
    marginBottom: spacing.inline,
    paddingHorizontal: spacing.lg,
  },
});
