import CheckCheck from 'lucide-react-native/icons/check-check';
import { StyleSheet, View } from 'react-native';

import { lightColors } from '../../theme/colors';
import { iconSize, radius, spacing } from '../../theme/tokens';
import { ChannelIcon } from '../../ui/ChannelIcon';
import { Icon } from '../../ui/Icon';
import { Typography } from '../../ui/Typography';

const questions = [
  { channel: 'instagram', text: 'Are you open on Saturday?' },
  { channel: 'whatsapp', text: 'Can I book for Friday?' },
] as const;

const textProps = { variant: 'secondary', weight: 'medium', allowFontScaling: false } as const;

/** An illustration for the brand panel, which looks the same in both themes. */
export function SampleBubbles() {
  return (
    <View aria-hidden style={styles.list}>
      {questions.map(({ channel, text }) => (
        <View key={channel} style={[styles.bubble, styles.question]}>
          <ChannelIcon channel={channel} size={iconSize.xxl} />
          <Typography {...textProps} style={styles.questionText}>
            {text}
          </Typography>
        </View>
      ))}
      <View style={[styles.bubble, styles.answer]}>
        <Typography {...textProps} color="onPrimary">
          Of course. See you at 14:30!
        </Typography>
        <Icon icon={CheckCheck} size={iconSize.md} color="readTicks" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.cardGap },
  bubble: {
    height: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.card,
    borderRadius: radius.xl,
  },
  question: {
    alignSelf: 'flex-start',
    paddingLeft: spacing.sm,
    borderBottomLeftRadius: radius.xs,
    backgroundColor: lightColors.card,
  },
  questionText: { color: lightColors.text },
  answer: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: radius.xs,
    backgroundColor: lightColors.brandBubble,
  },
});
