import { View } from 'react-native';

import { radius } from '../theme/tokens';

type Props = { color: string; size?: number };

export function Dot({ color, size = 8 }: Props) {
  return (
    <View
      style={{ width: size, height: size, borderRadius: radius.pill, backgroundColor: color }}
    />
  );
}
