import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BubbleFooter, type FooterContent } from './BubbleFooter';
import { useBubbleColors } from './bubbleTones';
import { useColors } from '../../theme/ThemeProvider';
import { controlSize, radius, spacing } from '../../theme/tokens';
import { Typography } from '../../ui/Typography';

type Props = { tile: ReactNode; title: string; detail: string; footer?: FooterContent };

export function BubbleTileRow({ tile, title, detail, footer }: Props) {
  const { inset, text, hint } = useBubbleColors();
  return (
    <View style={styles.row}>
      <View style={[styles.tile, { backgroundColor: useColors()[inset] }]}>{tile}</View>
      <View style={styles.text}>
        <Typography variant="label" color={text} numberOfLines={2}>
          {title}
        </Typography>
        <View style={styles.details}>
          <Typography variant="footnote" color={hint}>
            {detail}
          </Typography>
          {footer && <BubbleFooter {...footer} style={styles.footer} />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.cardGap, padding: spacing.sm },
  tile: {
    width: controlSize.touchTarget,
    height: controlSize.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
  },
  text: { flex: 1, gap: spacing.xxs },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  footer: { top: spacing.xs, marginLeft: 'auto', marginRight: spacing.xxs },
});
