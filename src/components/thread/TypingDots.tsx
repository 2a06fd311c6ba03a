import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useColors } from '../../theme/ThemeProvider';
import { Dot } from '../../ui/Dot';

const PULSE_DURATION_MS = 480;
const DOT_DELAYS_MS = [0, 160, 320];

export function TypingDots() {
  return (
    <View aria-hidden style={styles.row}>
      {DOT_DELAYS_MS.map((delayMs) => (
        <PulsingDot key={delayMs} delayMs={delayMs} />
      ))}
    </View>
  );
}

function PulsingDot({ delayMs }: { delayMs: number }) {
  const opacity = useSharedValue(0.3);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const pulse = withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1, true);
    opacity.set(withDelay(delayMs, pulse));
    return () => cancelAnimation(opacity);
  }, [delayMs, opacity]);

  return (
    <Animated.View style={pulseStyle}>
      <Dot color={useColors().textHint} size={4} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 3 },
});
