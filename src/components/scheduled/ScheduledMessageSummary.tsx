import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { buildMessagePreview } from '../../api/messages';
import type { ScheduledMessage } from '../../api/scheduledMessages';
import { useShortNames } from '../../hooks/directory/useShortNames';
import { useClosingTime } from '../../hooks/scheduled/useClosingTime';
import { useCompany } from '../../hooks/session/useCompany';
import { removeFormatting } from '../../lib/richText';
import { convertToLocal } from '../../lib/timeZones';
import { iconSize, spacing } from '../../theme/tokens';
import { Icon } from '../../ui/Icon';
import { StatusLabel } from '../../ui/StatusLabel';
import { Typography } from '../../ui/Typography';
import { formatMessagePreview } from '../common/messagePreview';

export function ScheduledMessageSummary({ message }: { message: ScheduledMessage }) {
  const { timezone } = useCompany();
  const authorName = useShortNames()[message.author_id ?? ''];
  const closingTimeMs = useClosingTime(message.conversation, message.type);

  return (
    <View style={styles.summary}>
      <View style={styles.heading}>
        <View style={styles.names}>
          <Typography variant="label" numberOfLines={1}>
            {message.conversation.contact.name}
          </Typography>
          <Typography variant="caption" color="textHint">
            {message.is_automatic ? 'automatic' : authorName && `by ${authorName}`}
          </Typography>
        </View>
        <Icon icon={Clock} size={iconSize.sm} color="indigo" />
        <Typography variant="secondary" weight="semibold" color="indigo">
          {convertToLocal(message.scheduled_for, timezone).time}
        </Typography>
      </View>
      <Typography variant="secondary" color="textSecondary" numberOfLines={2}>
        {removeFormatting(formatMessagePreview(buildMessagePreview(message)))}
      </Typography>
      {Date.parse(message.scheduled_for) > closingTimeMs && (
        <StatusLabel
          hue="orange"
          icon={TriangleAlert}
          label="The window closes before this sends"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, gap: spacing.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  names: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.inline,
  },
});
