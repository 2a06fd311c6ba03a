import Ban from 'lucide-react-native/icons/ban';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { StyleSheet, View } from 'react-native';

import type { MessageContentProps } from './MessageContentProps';
import { iconSize, spacing } from '../../../theme/tokens';
import { italicFontFamily } from '../../../theme/typography';
import { Icon } from '../../../ui/Icon';
import { Typography } from '../../../ui/Typography';
import { BubbleFooter } from '../BubbleFooter';
import { BubbleFrame } from '../BubbleFrame';
import { BubbleText } from '../BubbleText';
import { useBubbleColors } from '../bubbleTones';

/** A deleted message, or one whose content the channel does not pass on. */
export function UnavailableContent({ message, frame, footer }: MessageContentProps) {
  const isDeleted = message.deleted_at !== null;
  const text = isDeleted ? null : message.body;
  return (
    <BubbleFrame {...frame}>
      <Explanation isDeleted={isDeleted} footer={text ? undefined : footer} />
      {text ? <BubbleText text={text} footer={footer} /> : null}
    </BubbleFrame>
  );
}

type ExplanationProps = Pick<MessageContentProps, 'footer'> & { isDeleted: boolean };

function Explanation({ isDeleted, footer }: ExplanationProps) {
  const { hint } = useBubbleColors();
  return (
    <View style={styles.row}>
      <Icon icon={isDeleted ? Ban : EyeOff} size={iconSize.md} color={hint} />
      <Typography color={hint} style={styles.text}>
        {isDeleted ? 'This message was deleted' : 'This message can’t be shown'}
      </Typography>
      {footer && <BubbleFooter {...footer} style={styles.footer} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flexShrink: 1, fontFamily: italicFontFamily.regular },
  footer: { alignSelf: 'flex-end', margin: -spacing.xxs },
});
