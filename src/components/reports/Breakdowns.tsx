import Layers from 'lucide-react-native/icons/layers';
import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet, View } from 'react-native';

import { BreakdownRow } from './BreakdownRow';
import type { Report } from '../../api/reports';
import { useQueues, useUsers } from '../../hooks/directory/useDirectory';
import { useCompany } from '../../hooks/session/useCompany';
import { getDayStart } from '../../lib/timeZones';
import { controlSize, spacing } from '../../theme/tokens';
import { ChannelIcon } from '../../ui/ChannelIcon';
import { IconTile } from '../../ui/IconTile';
import { CardSection } from '../common/CardSection';
import { channelKinds } from '../common/channels';
import { PersonAvatar } from '../common/PersonAvatar';
import { channelDetails } from '../connections/channelDetails';

type Props = { report: Report };

export function Breakdowns({ report }: Props) {
  const users = useUsers();
  const queues = useQueues();
  const periodStart = getDayStart(report.first_date, useCompany().timezone);
  if (report.channels.length === 0) return null;

  function renderAvatar(userId: string | null) {
    const user = users.find(({ id }) => id === userId);
    if (!user) return <IconTile icon={UserRound} hue="gray" shape="circle" />;
    return <PersonAvatar person={user} size={controlSize.action} />;
  }

  function getQueueFilters(queueId: string | null) {
    const queue = queues.find(({ id }) => id === queueId);
    return queue && { queue_id: [queue.id] };
  }

  return (
    <View style={styles.sections}>
      <CardSection title="By agent">
        {report.agents.map((row, index) => (
          <BreakdownRow
            key={row.id ?? 'unassigned'}
            title={row.name ?? 'Unassigned'}
            leading={renderAvatar(row.id)}
            metrics={row}
            periodStart={periodStart}
            filters={row.id ? { assignee_id: [row.id] } : undefined}
            hasDivider={index > 0}
          />
        ))}
      </CardSection>
      <CardSection title="By queue">
        {report.queues.map((row, index) => (
          <BreakdownRow
            key={row.id ?? 'none'}
            title={row.name ?? 'No queue'}
            icon={Layers}
            hue={row.id ? 'indigo' : 'gray'}
            metrics={row}
            periodStart={periodStart}
            filters={getQueueFilters(row.id)}
            hasDivider={index > 0}
          />
        ))}
      </CardSection>
      <CardSection title="By channel">
        {report.channels.map((row, index) => (
          <BreakdownRow
            key={row.channel}
            title={channelDetails[row.channel].name}
            leading={
              <ChannelIcon
                channel={channelKinds[row.channel]}
                variant="tile"
                size={controlSize.action}
              />
            }
            metrics={row}
            periodStart={periodStart}
            filters={{ channel: [row.channel] }}
            hasDivider={index > 0}
          />
        ))}
      </CardSection>
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.lg, paddingTop: spacing.inline },
});
