import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';

import type { MessagePreview } from '../../api/messages';
import { controlSize, iconSize, radius, spacing } from '../../theme/tokens';
import { IconButton } from '../../ui/IconButton';
import { useBubbleColors } from '../bubble/bubbleTones';
import { QuoteBox } from '../bubble/QuoteBox';

type Props = { title: string; message: MessagePreview; closeLabel: string; onClose: () => void };

/** The message that is being answered or edited. */
export function QuoteStrip({ title, message, closeLabel, onClose }: Props) {
  const { hint } = useBubbleColors();
  return (
    <QuoteBox
      title={title}
      message={message}
      style={styles.strip}
      trailing={
        <IconButton
          icon={X}
          label={closeLabel}
          variant="plain"
          iconColor={hint}
          size={controlSize.pill}
          iconSize={iconSize.lg}
          onPress={onClose}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  strip: {
    marginTop: spacing.inline,
    marginHorizontal: spacing.inline,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radius.xl,
  },
});
