import Layers from 'lucide-react-native/icons/layers';

import type { Conversation } from '../../api/conversations';
import type { User } from '../../api/users';
import { useQueues, useUsers } from '../../hooks/directory/useDirectory';
import { useUserId } from '../../hooks/session/useRuntime';
import { capitalizeText } from '../../lib/capitalizeText';
import type { Option } from '../../ui/OptionRow';
import { PersonAvatar } from '../common/PersonAvatar';
import { roleLabels } from '../common/roles';

/** The signed-in user, then the members of the conversation's queue, then everyone else. */
export function useAssigneeOptions(conversation: Conversation): Option<string>[] {
  const userId = useUserId();
  const queue = useQueues().find(({ id }) => id === conversation.queue_id);
  const isMember = (user: User) => !queue || user.queue_ids.includes(queue.id);
  const getRank = (user: User) => (user.id === userId ? 2 : Number(isMember(user)));

  return useUsers()
    .filter((user) => user.active)
    .sort((first, second) => getRank(second) - getRank(first))
    .map((user) => ({
      value: user.id,
      label: user.name,
      subtitle: [
        user.id === userId ? 'You' : roleLabels[user.role],
        capitalizeText(user.availability),
        ...(isMember(user) ? [] : [`Not in ${queue?.name}`]),
      ].join(' · '),
      leading: <PersonAvatar person={user} presence={user.availability} />,
    }));
}

export function useQueueOptions(): Option<string>[] {
  const onlineUsers = useUsers().filter((user) => user.active && user.availability === 'online');

  return useQueues().map(({ id, name }) => {
    const onlineCount = onlineUsers.filter((user) => user.queue_ids.includes(id)).length;
    const subtitle = `${onlineCount || 'Nobody'} online`;
    return { value: id, label: name, subtitle, icon: Layers, hue: 'indigo' };
  });
}
