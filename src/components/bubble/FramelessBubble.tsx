import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BubbleFooter, type FooterContent } from './BubbleFooter';
import { BubbleFrame, type BubbleFrameProps } from './BubbleFrame';
import { spacing } from '../../theme/tokens';

type Props = { frame: BubbleFrameProps; footer?: FooterContent; children: ReactNode };

/** Large emoji and stickers have no background. Only their footer has the bubble's colors. */
export function FramelessBubble({ frame: { tone, side }, footer, children }: Props) {
  return (
    <View style={styles[side]}>
      {children}
      {footer && (
        <BubbleFrame tone={tone} side={side} style={styles.footer}>
          <BubbleFooter {...footer} />
        </BubbleFrame>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  left: { alignItems: 'flex-start' },
  right: { alignItems: 'flex-end' },
  footer: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
});
