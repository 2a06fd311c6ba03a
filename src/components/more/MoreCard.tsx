import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Hue } from '../../theme/colors';
import { controlSize, MAX_FONT_SCALE, spacing } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { Typography } from '../../ui/Typography';

// Fits the longest word of a title. With large text, each card takes a row.
const MIN_WIDTH = 112;

type Props = {
  icon: LucideIcon;
  hue: Hue;
  title: string;
  /** A live figure such as "4 to send". Undefined until it has loaded. */
  figure?: string;
  isAlert?: boolean;
  onPress: () => void;
};

export function MoreCard({ icon, hue, title, figure, isAlert, onPress }: Props) {
  const minWidth = MIN_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    <Card
      aria-label={figure ? `${title}, ${figure}` : title}
      onPress={onPress}
      style={[styles.card, { minWidth }]}
    >
      <IconTile icon={icon} hue={hue} size={controlSize.touchTarget} />
      <View>
        <Typography variant="name">{title}</Typography>
        <Typography variant="caption" color={isAlert ? 'red' : 'textHint'}>
          {figure ?? '—'}
        </Typography>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexBasis: '40%', flexGrow: 1, gap: spacing.xl },
});
