import { StyleSheet } from 'react-native';

import type { QuickAction } from '../../hooks/conversation/useQuickActions';
import { useColors } from '../../theme/ThemeProvider';
import { COMPACT_FONT_SCALE, spacing } from '../../theme/tokens';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';
import { Typography } from '../../ui/Typography';

export function SwipeAction({ label, icon, hue, onPress }: QuickAction) {
  const backgroundColor = useColors()[`${hue}Tint`];
  return (
    <Touchable onPress={onPress} style={[styles.action, { backgroundColor }]}>
      <Icon icon={icon} color={hue} />
      <Typography
        variant="footnote"
        weight="semibold"
        color={hue}
        align="center"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.inline },
});
