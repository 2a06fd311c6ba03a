import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import Layers from 'lucide-react-native/icons/layers';

import { AdminList } from './AdminList';
import { type AdminListProps, adminTabs } from './adminTabs';
import { MemberAvatars } from './MemberAvatars';
import { getQueuesQuery, type Queue } from '../../api/queues';
import { useConnections, useUsers } from '../../hooks/directory/useDirectory';
import { useApiClient } from '../../hooks/session/useRuntime';
import { formatCount } from '../../lib/formatCount';
import { sortByName } from '../../lib/sortByName';
import { CardRow } from '../../ui/CardRow';
import { CardSection } from '../common/CardSection';

export function QueueList({ search }: AdminListProps) {
  const navigation = useNavigation();
  const query = useQuery({ ...getQueuesQuery(useApiClient()), select: sortByName });
  const users = useUsers();
  const connections = useConnections();

  function renderQueue(queue: Queue, index: number) {
    const members = users.filter((user) => user.active && user.queue_ids.includes(queue.id));
    const channelCount = connections.filter(
      (connection) => connection.default_queue_id === queue.id,
    ).length;
    const memberText = members.length > 0 ? formatCount(members.length, 'member') : 'No members';

    return (
      <CardRow
        key={queue.id}
        icon={Layers}
        hue="blue"
        title={queue.name}
        subtitle={
          channelCount > 0 ? `${memberText} · ${formatCount(channelCount, 'channel')}` : memberText
        }
        trailing={<MemberAvatars members={members} />}
        hasChevron
        hasDivider={index > 0}
        onPress={() => navigation.navigate('QueueForm', { queue })}
      />
    );
  }

  return (
    <AdminList tab="queues" query={query} search={search}>
      {(queues) => (
        <CardSection
          title={formatCount(queues.length, 'queue')}
          hint={adminTabs.queues.description}
        >
          {queues.map(renderQueue)}
        </CardSection>
      )}
    </AdminList>
  );
}
