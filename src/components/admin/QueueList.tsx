import { useNavigation } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';

import { AdminCardList } from './AdminCardList';
import type { AdminListProps } from './adminTabs';
import { MemberAvatars } from './MemberAvatars';
import { type Queue } from '../../api/queues';
import { useIsNarrow } from '../../hooks/common/useIsNarrow';
import { useConnections, useQueuesQuery, useUsers } from '../../hooks/directory/useDirectory';
import { formatCount } from '../../lib/formatCount';
import { CardRow } from '../../ui/CardRow';

export function QueueList({ search }: AdminListProps) {
  const navigation = useNavigation();
  const query = useQueuesQuery();
  const isNarrow = useIsNarrow();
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
        trailing={!isNarrow && <MemberAvatars members={members} />}
        hasChevron
        hasDivider={index > 0}
        onPress={() => navigation.navigate('QueueForm', { queue })}
      />
    );
  }

  return <AdminCardList tab="queues" query={query} search={search} renderRow={renderQueue} />;
}
