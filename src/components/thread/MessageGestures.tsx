import Reply from 'lucide-react-native/icons/reply';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { triggerHaptic } from '../../lib/haptics';
import type { MenuAnchor } from '../../lib/menuPlacement';
import { controlSize, durationMs, spacing, springConfig } from '../../theme/tokens';
import { IconTile } from '../../ui/IconTile';

const SWIPE_START_DISTANCE = 20;
const SWIPE_COMMIT_DISTANCE = 40;
const SWIPE_MAX_DISTANCE = 56;
/** Left to the system's back gesture. */
const SCREEN_EDGE_WIDTH = 24;

type Props = {
  onLongPress: (anchor: MenuAnchor) => void;
  /** Without it, the row cannot be swiped. */
  onSwipe?: () => void;
  children: ReactNode;
};

/** Long-press and swipe-to-reply for a full-width row. Both also start on controls inside it. */
export function MessageGestures({ onLongPress, onSwipe, children }: Props) {
  const height = useSharedValue(0);
  const offset = useSharedValue(0);
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const arrowStyle = useAnimatedStyle(() => ({ opacity: offset.get() / SWIPE_COMMIT_DISTANCE }));

  const longPress = Gesture.LongPress()
    .minDuration(durationMs.longPress)
    .runOnJS(true)
    .onStart(({ absoluteY, y }) => {
      triggerHaptic('medium');
      onLongPress({ top: absoluteY - y, height: height.get() });
    });

  const swipe = Gesture.Pan()
    .enabled(onSwipe !== undefined)
    .hitSlop({ left: -SCREEN_EDGE_WIDTH })
    .activeOffsetX(SWIPE_START_DISTANCE)
    .failOffsetY([-spacing.md, spacing.md])
    .onUpdate(({ translationX }) => {
      if (translationX >= SWIPE_COMMIT_DISTANCE && offset.get() < SWIPE_COMMIT_DISTANCE) {
        scheduleOnRN(triggerHaptic, 'light');
      }
      offset.set(Math.min(Math.max(translationX, 0), SWIPE_MAX_DISTANCE));
    })
    .onEnd((_event, isCompleted) => {
      if (onSwipe && isCompleted && offset.get() >= SWIPE_COMMIT_DISTANCE) scheduleOnRN(onSwipe);
      offset.set(withSpring(0, { ...springConfig, overshootClamping: true }));
    });

  return (
    <GestureDetector gesture={Gesture.Race(swipe, longPress)} touchAction="pan-y">
      <View collapsable={false} onLayout={(event) => height.set(event.nativeEvent.layout.height)}>
        <Animated.View style={[styles.arrow, arrowStyle]}>
          <IconTile icon={Reply} size={controlSize.pill} shape="circle" />
        </Animated.View>
        <Animated.View style={rowStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  arrow: { position: 'absolute', top: 0, bottom: 0, left: spacing.md, justifyContent: 'center' },
});
