import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { View } from 'react-native';

import type { Conversation } from '../../api/conversations';
import { useUsers } from '../../hooks/directory/useDirectory';
import { controlSize } from '../../theme/tokens';
import { StatusLabel } from '../../ui/StatusLabel';
import { PersonAvatar } from '../common/PersonAvatar';

type Props = { conversation: Conversation };

/** The assignee or, if nobody is working on the conversation, its status. */
export function RowOwner({ conversation: { status, assignee_id: assigneeId } }: Props) {
  const assignee = useUsers().find(({ id }) => id === assigneeId);

  if (status === 'resolved') return <StatusLabel label="Resolved" icon={Check} hue="green" />;
  if (status === 'waiting') return <StatusLabel label="Waiting" icon={Hourglass} hue="gray" />;
  if (!assignee) return null;
  return (
    <View role="img" aria-label={`Assigned to ${assignee.name}`}>
      <PersonAvatar person={assignee} size={controlSize.badge} />
    </View>
  );
}
