import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { useBubbleColors } from './bubbleTones';
import { useColors } from '../../theme/ThemeProvider';
import { controlSize, radius, spacing } from '../../theme/tokens';
import { Icon } from '../../ui/Icon';
import { TextButton } from '../../ui/TextButton';
import { Typography } from '../../ui/Typography';

type Props = {
  icon: LucideIcon;
  title: string;
  subtitle?: string | null;
  links?: { label: string; onPress: () => void }[];
};

export function BubbleTileRow({ icon, title, subtitle, links = [] }: Props) {
  const { inset, accent, text, hint } = useBubbleColors();
  return (
    <View style={styles.row}>
      <View style={[styles.tile, { backgroundColor: useColors()[inset] }]}>
        <Icon icon={icon} color={accent} />
      </View>
      <View style={styles.text}>
        <Typography variant="label" color={text}>
          {title}
        </Typography>
        {subtitle ? (
          <Typography variant="caption" color={hint}>
            {subtitle}
          </Typography>
        ) : null}
        {links.map((link, index) => (
          <TextButton key={index} {...link} color={accent} />
        ))}
      </View>
    </View>
  );
}

export const tileFooterStyle = {
  alignSelf: 'flex-end',
  marginTop: -spacing.sm,
  marginRight: spacing.cardGap,
  marginBottom: spacing.inline,
} as const;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.cardGap, width: 258, padding: spacing.sm },
  tile: {
    width: controlSize.touchTarget,
    height: controlSize.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
  },
  text: { flex: 1, justifyContent: 'center', gap: spacing.xxs },
});
