import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { BubbleFrame, type BubbleFrameProps } from './BubbleFrame';
import { BubbleText } from './BubbleText';
import { FramelessBubble } from './FramelessBubble';
import { isEmojiOnly } from '../../lib/emoji';
import { COMPACT_FONT_SCALE } from '../../theme/tokens';
import { Typography } from '../../ui/Typography';

type Props = ComponentProps<typeof BubbleText> & { frame: BubbleFrameProps };

export function TextBubble({ frame, ...textProps }: Props) {
  if (!frame.header && isEmojiOnly(textProps.text)) {
    return (
      <FramelessBubble frame={frame} footer={textProps.footer}>
        <Typography maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.emoji}>
          {textProps.text}
        </Typography>
      </FramelessBubble>
    );
  }

  return (
    <BubbleFrame {...frame}>
      <BubbleText {...textProps} />
    </BubbleFrame>
  );
}

const styles = StyleSheet.create({
  emoji: { fontSize: 44, lineHeight: 56 },
});
