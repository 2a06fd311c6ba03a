import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatCount } from '../../lib/formatCount';
import { useColors } from '../../theme/ThemeProvider';
import { controlSize, durationMs, shadow, spacing } from '../../theme/tokens';
import { CountBadge } from '../../ui/CountBadge';
import { IconButton } from '../../ui/IconButton';

// The delay keeps the button from flashing while the list scrolls itself to a new message.
const enteringAnimation = FadeIn.delay(durationMs.fade).duration(durationMs.fade);

type Props = { newCount: number; onPress: () => void };

export function JumpToLatestButton({ newCount, onPress }: Props) {
  // The ring separates the blue disc from a blue bubble behind it.
  const ringStyle = { borderWidth: 2, borderColor: useColors().wallpaper };
  const insets = useSafeAreaInsets();
  const countLabel = newCount > 0 ? `, ${formatCount(newCount, 'new message')}` : '';

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }} style={styles.container}>
      <Animated.View entering={enteringAnimation}>
        <IconButton
          icon={ChevronDown}
          label={`Jump to latest${countLabel}`}
          variant="primary"
          size={controlSize.touchTarget}
          onPress={onPress}
          style={[styles.button, ringStyle]}
        />
        <CountBadge count={newCount} style={[styles.badge, ringStyle]} />
      </Animated.View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', right: spacing.lg, bottom: spacing.md },
  button: { boxShadow: shadow.floating },
  badge: {
    position: 'absolute',
    top: -spacing.sm,
    right: -spacing.xs,
    pointerEvents: 'none',
  },
});
