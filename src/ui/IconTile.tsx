import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import type { Hue } from '../theme/colors';
import { useColors } from '../theme/ThemeProvider';
import { controlSize, radius } from '../theme/tokens';

const MAX_ICON_SIZE = 26;

type Props = { icon: LucideIcon; hue?: Hue; size?: number; shape?: 'square' | 'circle' };

export function IconTile({
  icon,
  hue = 'blue',
  size = controlSize.action,
  shape = 'square',
}: Props) {
  const backgroundColor = useColors()[`${hue}Tint`];
  const borderRadius = shape === 'circle' ? radius.pill : Math.round(size * 0.315);

  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor }]}>
      <Icon icon={icon} size={Math.min(size / 2, MAX_ICON_SIZE)} color={hue} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
