import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { COMPACT_FONT_SCALE, spacing } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Typography } from '../../ui/Typography';

type Props = { icon: LucideIcon; label: string; onPress: () => void };

export function ContactActionTile({ icon, label, onPress }: Props) {
  return (
    <Card isFlush aria-label={label} onPress={onPress} style={styles.tile}>
      <Icon icon={icon} color="blue" />
      <Typography
        variant="caption"
        weight="semibold"
        color="blue"
        align="center"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {label}
      </Typography>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 62,
    padding: spacing.sm,
  },
});
