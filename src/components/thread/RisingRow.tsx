import { type ReactNode, useLayoutEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { durationMs, spacing } from '../../theme/tokens';

const RISE_DISTANCE = spacing.sm;

type Props = { isNew: boolean; children: ReactNode };

/** The list recycles its rows instead of mounting them, so an `entering` animation would not run. */
export function RisingRow({ isNew, children }: Props) {
  const offset = useSharedValue(isNew ? RISE_DISTANCE : 0);
  const style = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useLayoutEffect(() => {
    if (!isNew) return;
    offset.set(RISE_DISTANCE);
    offset.set(withTiming(0, { duration: durationMs.fade }));
  }, [isNew, offset]);

  return <Animated.View style={style}>{children}</Animated.View>;
}
