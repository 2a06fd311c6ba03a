import Timer from 'lucide-react-native/icons/timer';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { StyleSheet, View } from 'react-native';

import type { Conversation } from '../../api/conversations';
import { useReplyWindow } from '../../hooks/conversation/useReplyWindow';
import { formatTimeSpan } from '../../lib/formatTimeSpan';
import { COMPACT_FONT_SCALE, iconSize, spacing } from '../../theme/tokens';
import { Icon } from '../../ui/Icon';
import { Typography } from '../../ui/Typography';

const appearances = {
  open: { icon: Timer, iconColor: 'green', color: 'textSecondary', weight: 'medium' },
  closing: { icon: Timer, iconColor: 'orange', color: 'orange', weight: 'semibold' },
  closed: { icon: TimerOff, iconColor: 'red', color: 'red', weight: 'semibold' },
} as const;

type Props = {
  conversation: Conversation;
  /** 'row' is smaller, and appears only once the window is closing. */
  variant: 'header' | 'row';
};

export function ReplyWindowLabel({ conversation, variant }: Props) {
  const { state, remainingMs } = useReplyWindow(conversation);
  if (state === 'unlimited' || (state === 'open' && variant === 'row')) return null;

  const { icon, iconColor, ...textProps } = appearances[state];
  const remainingTime = `${formatTimeSpan(remainingMs)} left`;
  return (
    <View style={styles.label}>
      <Icon icon={icon} size={iconSize.sm} color={iconColor} strokeWidth={2.2} />
      <Typography
        {...textProps}
        aria-label={`Reply window: ${state === 'closed' ? 'closed' : remainingTime}`}
        variant={variant === 'row' ? 'footnote' : 'caption'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {state === 'closed' ? 'Window closed' : remainingTime}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
