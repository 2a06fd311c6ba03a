import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Star from 'lucide-react-native/icons/star';
import Tag from 'lucide-react-native/icons/tag';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ConversationEvent } from '../../api/messages';
import { useThreadContext } from '../../hooks/thread/useThreadContext';
import { formatTime } from '../../lib/formatTime';
import { iconSize, spacing } from '../../theme/tokens';
import { Icon } from '../../ui/Icon';
import { Typography } from '../../ui/Typography';

type Props = { event: ConversationEvent };

const eventTypes = {
  assigned: { icon: UserCheck, label: 'Assigned to' },
  unassigned: { icon: UserMinus, label: 'Returned to the queue' },
  transferred: { icon: ArrowRightLeft, label: 'Transferred to' },
  tagged: { icon: Tag, label: 'Tagged' },
  untagged: { icon: Tag, label: 'Untagged' },
  resolved: { icon: CircleCheck, label: 'Resolved' },
  reopened: { icon: RotateCcw, label: 'Reopened' },
  rated: { icon: Star, label: 'Rated' },
};

export const SystemEventRow = memo(function SystemEventRow({ event }: Props) {
  const { shortNames } = useThreadContext();
  const { icon, label } = eventTypes[event.type];
  const subject = event.rating ? `${event.rating} out of 5` : event.subject_name;
  const actorName = shortNames[event.actor_id ?? ''];
  const isClaim = event.type === 'assigned' && `${subject} `.startsWith(`${actorName} `);

  return (
    <View style={styles.row}>
      <Icon icon={icon} size={iconSize.sm} />
      <Typography variant="footnote" color="textHint" align="center" style={styles.text}>
        {label}
        {subject ? (
          <Typography variant="footnote" weight="semibold" color="textSecondary">
            {` ${isClaim ? actorName : subject}`}
          </Typography>
        ) : null}
        {actorName && !isClaim ? ` by ${actorName}` : null}
        {` · ${formatTime(event.created_at)}`}
      </Typography>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxl,
    paddingBottom: spacing.md,
  },
  text: { flexShrink: 1 },
});
