import { useNow } from '../../hooks/common/useNow';
import { formatListTime } from '../../lib/formatListTime';
import { Typography } from '../../ui/Typography';

type Props = { time: string; isUnread: boolean };

export function LastMessageTime({ time, isUnread }: Props) {
  const nowMs = useNow();
  return (
    <Typography
      variant="footnote"
      weight={isUnread ? 'semibold' : 'regular'}
      color={isUnread ? 'blue' : 'textHint'}
    >
      {formatListTime(time, nowMs)}
    </Typography>
  );
}
