import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { useBubbleColors } from './bubbleTones';
import { iconSize, spacing } from '../../theme/tokens';
import { Icon } from '../../ui/Icon';
import { Typography } from '../../ui/Typography';

type Props = { label: string; icon?: LucideIcon };

export function BubbleLabel({ label, icon }: Props) {
  const { hint } = useBubbleColors();
  return (
    <View style={styles.row}>
      {icon && <Icon icon={icon} size={iconSize.xs} color={hint} strokeWidth={2.4} />}
      <Typography variant="footnote" weight="semibold" color={hint} style={styles.label}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    // Takes back most of the top padding of the part that follows.
    marginBottom: -spacing.inline,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  label: { flexShrink: 1 },
});
