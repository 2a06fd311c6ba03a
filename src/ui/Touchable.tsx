import { type Ref, useState } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';
import Animated from 'react-native-reanimated';

import { durationMs, opacity } from '../theme/tokens';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const transition = { transitionProperty: 'opacity', transitionDuration: durationMs.press } as const;

export type TouchableProps = Omit<PressableProps, 'style' | 'disabled'> & {
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Replaces the default pressed opacity. */
  pressedStyle?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
};

export function Touchable({
  isDisabled,
  style,
  pressedStyle = styles.pressed,
  onPressIn,
  onPressOut,
  ...pressableProps
}: TouchableProps) {
  // Undefined until the first press, so that the many untouched controls register no transition.
  const [isPressed, setIsPressed] = useState<boolean>();

  return (
    <AnimatedPressable
      role="button"
      disabled={isDisabled}
      {...pressableProps}
      onPressIn={(event) => {
        setIsPressed(true);
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        setIsPressed(false);
        onPressOut?.(event);
      }}
      style={[
        isPressed !== undefined && transition,
        isDisabled && styles.disabled,
        style,
        isPressed && pressedStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
