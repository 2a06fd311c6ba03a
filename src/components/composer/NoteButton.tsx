import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { StyleSheet } from 'react-native';

import { COMPACT_FONT_SCALE, controlSize, getHitSlop, spacing } from '../../theme/tokens';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';
import { Typography } from '../../ui/Typography';

type Props = { hasLabel: boolean; onPress: () => void };

export function NoteButton({ hasLabel, onPress }: Props) {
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

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.inline,
    height: controlSize.search,
    paddingHorizontal: spacing.cardGap,
  },
});
