import { differenceInDays } from 'date-fns/differenceInDays';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Deal } from '../../api/deals';
import { useNow } from '../../hooks/common/useNow';
import { useCompany } from '../../hooks/session/useCompany';
import { formatMoney } from '../../lib/money';
import { COMPACT_FONT_SCALE, spacing } from '../../theme/tokens';
import { MaxFontScaleContext } from '../../ui/MaxFontScaleContext';
import { Typography } from '../../ui/Typography';
import { PersonAvatar } from '../common/PersonAvatar';

type Props = { deal: Deal; action?: ReactNode };

/** Only `action` receives touches. The card's button, behind it, has the accessible name. */
export function DealCardContent({ deal, action }: Props) {
  const { currency } = useCompany();
  const dayCount = differenceInDays(useNow(), deal.stage_entered_at);
  return (
    <View style={styles.content}>
      <View aria-hidden style={styles.titleLine}>
        <Typography variant="label" numberOfLines={2} style={styles.title}>
          {deal.title}
        </Typography>
        <Typography variant="name" weight="bold">
          {formatMoney(deal.value, currency)}
        </Typography>
      </View>
      <View style={styles.footer}>
        <MaxFontScaleContext value={COMPACT_FONT_SCALE}>
          <View aria-hidden style={styles.contact}>
            <PersonAvatar person={deal.contact} size={28} />
            <Typography
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              style={styles.name}
            >
              {deal.contact.name}
            </Typography>
            <Typography variant="caption" color="textHint" style={styles.age}>
              {`· ${dayCount > 0 ? `${dayCount}d` : '<1d'}`}
            </Typography>
          </View>
          {action}
        </MaxFontScaleContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.cardGap, padding: spacing.md, pointerEvents: 'box-none' },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: spacing.sm,
    pointerEvents: 'none',
  },
  title: { flexGrow: 1, flexBasis: '45%' },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  contact: { flex: 1, flexDirection: 'row', alignItems: 'center', pointerEvents: 'none' },
  name: { flexShrink: 1, marginLeft: spacing.sm },
  age: { flexShrink: 0, marginLeft: spacing.xs },
});
