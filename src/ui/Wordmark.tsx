import { StyleSheet, View } from 'react-native';

import { LogoMark } from './LogoMark';
import { Typography } from './Typography';
import type { ColorName } from '../theme/colors';

type Props = { size: number; color?: ColorName };

export function Wordmark({ size, color }: Props) {
  const fontSize = size * 0.9;
  return (
    <View style={[styles.row, { gap: size * 0.28 }]}>
      <LogoMark size={size} color={color} />
      <Typography
        weight="bold"
        color={color}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: size * 1.2, letterSpacing: fontSize * -0.04 }}
      >
        Ansero
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});
