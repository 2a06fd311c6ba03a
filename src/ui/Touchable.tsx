import type { Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';

import { opacity } from '../theme/tokens';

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
  ...pressableProps
}: TouchableProps) {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      {...pressableProps}
      style={({ pressed }) => [isDisabled && styles.disabled, style, pressed && pressedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
