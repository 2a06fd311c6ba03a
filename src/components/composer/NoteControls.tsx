import Lock from 'lucide-react-native/icons/lock';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE, controlSize, getHitSlop, iconSize, spacing } from '../../theme/tokens';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Touchable } from '../../ui/Touchable';
import { Typography } from '../../ui/Typography';

export function NoteButton({ hasLabel, onPress }: { hasLabel: boolean; onPress: () => void }) {
  return (
    <Touchable
      aria-label="Note"
      hitSlop={getHitSlop(controlSize.search)}
      onPress={onPress}
      style={styles.button}
    >
      <Icon icon={NotebookPen} color="textSecondary" />
      {hasLabel && (
        <Typography
          variant="secondary"
          weight="medium"
          color="textSecondary"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          Note
        </Typography>
      )}
    </Touchable>
  );
}

export function NoteHeading({ onClose }: { onClose: () => void }) {
  return (
    <View style={styles.heading}>
      <Icon icon={Lock} size={iconSize.sm} color="yellow" />
      <Typography aria-live="polite" variant="footnote" color="yellow" style={styles.title}>
        <Typography variant="footnote" weight="semibold" color="yellow">
          Internal note
        </Typography>
        {' · only your team sees this'}
      </Typography>
      <IconButton
        icon={X}
        label="Leave note mode"
        variant="plain"
        hue="yellow"
        size={controlSize.pill}
        iconSize={iconSize.lg}
        onPress={onClose}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.inline,
    height: controlSize.search,
    paddingHorizontal: spacing.cardGap,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.inline,
    marginBottom: -spacing.xs,
    paddingTop: spacing.xs,
    paddingLeft: spacing.card,
    paddingRight: spacing.sm,
  },
  title: { flex: 1, marginRight: -spacing.md },
});
