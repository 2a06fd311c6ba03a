import { StyleSheet, View } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SampleBubbles } from './SampleBubbles';
import { radius, spacing } from '../../theme/tokens';
import { BrandPanel } from '../../ui/BrandPanel';
import { Wordmark } from '../../ui/Wordmark';

const ILLUSTRATION_HEIGHT = 186;

type Props = { hasIllustration: boolean };

/** Collapses to the wordmark as the keyboard opens. */
export function SignInBrandPanel({ hasIllustration }: Props) {
  const insets = useSafeAreaInsets();
  const { progress } = useReanimatedKeyboardAnimation();
  const wordmarkStyle = useAnimatedStyle(() => ({
    paddingVertical: spacing.sm + spacing.xxl * (1 - progress.value),
  }));
  const illustrationStyle = useAnimatedStyle(() => ({
    height: ILLUSTRATION_HEIGHT * (1 - progress.value),
    opacity: 1 - progress.value,
  }));

  return (
    <BrandPanel variant="hero" style={[styles.panel, { paddingTop: insets.top }]}>
      <Animated.View style={wordmarkStyle}>
        <Wordmark size={36} color="onPrimary" />
      </Animated.View>
      {hasIllustration && (
        <Animated.View style={[styles.illustration, illustrationStyle]}>
          <View style={styles.bubbles}>
            <SampleBubbles />
          </View>
        </Animated.View>
      )}
    </BrandPanel>
  );
}

const styles = StyleSheet.create({
  // The panel continues behind the rounded corners of the card below it.
  panel: { paddingHorizontal: spacing.xxl, paddingBottom: radius.xxl, marginBottom: -radius.xxl },
  illustration: { overflow: 'hidden' },
  bubbles: { paddingTop: spacing.cardGap },
});
