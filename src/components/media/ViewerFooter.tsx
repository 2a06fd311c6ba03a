import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { OverlayButton } from './OverlayButton';
import { spacing } from '../../theme/tokens';
import { Typography } from '../../ui/Typography';

// A fixed height keeps the pages in place when the caption changes.
const FOOTER_MIN_HEIGHT = 88;

type Props = {
  caption: string;
  index: number;
  itemCount: number;
  onIndexChange: (index: number) => void;
};

export function ViewerFooter({ caption, index, itemCount, onIndexChange }: Props) {
  const hasPages = itemCount > 1;
  return (
    <View style={styles.footer}>
      {hasPages && (
        <OverlayButton
          icon={ChevronLeft}
          label="Previous"
          isDisabled={index === 0}
          onPress={() => onIndexChange(index - 1)}
        />
      )}
      <View style={styles.text}>
        {caption ? (
          <Typography color="onPrimary" align="center" numberOfLines={2}>
            {caption}
          </Typography>
        ) : null}
        {hasPages && (
          <Typography variant="caption" color="offline" align="center" isTabular>
            {index + 1} of {itemCount}
          </Typography>
        )}
      </View>
      {hasPages && (
        <OverlayButton
          icon={ChevronRight}
          label="Next"
          isDisabled={index === itemCount - 1}
          onPress={() => onIndexChange(index + 1)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    minHeight: FOOTER_MIN_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  text: { flex: 1, gap: spacing.xs },
});
