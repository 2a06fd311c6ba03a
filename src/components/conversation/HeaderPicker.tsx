import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';

import { useIsNarrow } from '../../hooks/common/useIsNarrow';
import { COMPACT_FONT_SCALE, controlSize, getHitSlop, iconSize, spacing } from '../../theme/tokens';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';
import { Typography } from '../../ui/Typography';

type Props = {
  label: string;
  value: string;
  icon: LucideIcon;
  isReadOnly: boolean;
  onPress: () => void;
};

export function HeaderPicker({ label, value, icon, isReadOnly, onPress }: Props) {
  // On a narrow screen, the icons would truncate the values.
  const isNarrow = useIsNarrow();

  return (
    <Touchable
      aria-label={`${label}, ${value}`}
      isDisabled={isReadOnly}
      hitSlop={getHitSlop(controlSize.chip)}
      onPress={onPress}
      style={styles.picker}
    >
      {!isNarrow && <Icon icon={icon} size={iconSize.md} strokeWidth={1.8} />}
      <Typography
        variant="caption"
        weight="medium"
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.value}
      >
        {value}
      </Typography>
      {!isReadOnly && <Icon icon={ChevronDown} size={iconSize.xs} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // A read-only value is still information, so it is not dimmed.
  picker: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: controlSize.chip,
    opacity: 1,
  },
  value: { flexShrink: 1 },
});
