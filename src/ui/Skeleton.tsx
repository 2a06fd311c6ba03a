import { type DimensionValue, type StyleProp, View, type ViewStyle } from 'react-native';

import { useInsetColor } from './useInsetColor';
import { radius } from '../theme/tokens';

type Props = {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
  style?: StyleProp<ViewStyle>;
};

/** One static block. The enclosing SkeletonGroup animates all its blocks together. */
export function Skeleton({ width, height = 12, borderRadius = radius.pill, style }: Props) {
  const backgroundColor = useInsetColor();
  return <View style={[{ width, height, borderRadius, backgroundColor }, style]} />;
}
