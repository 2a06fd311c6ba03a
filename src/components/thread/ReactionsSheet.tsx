import { StyleSheet } from 'react-native';

import type { Conversation } from '../../api/conversations';
import type { Message } from '../../api/messages';
import { useConnection } from '../../hooks/conversation/useConnection';
import { useUsers } from '../../hooks/directory/useDirectory';
import { useUserId } from '../../hooks/session/useRuntime';
import { spacing } from '../../theme/tokens';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { Typography } from '../../ui/Typography';
import { PersonAvatar } from '../common/PersonAvatar';
import { roleLabels } from '../common/roles';

type Props = {
  isOpen: boolean;
  conversation: Conversation;
  message: Message;
  onRemove: () => void;
  onClose: () => void;
};

export function ReactionsSheet({ isOpen, conversation, message, onRemove, onClose }: Props) {
  const users = useUsers();
  const userId = useUserId();
  const canChannelReact = useConnection(conversation)?.capabilities.can_react;
  const isInternal = message.direction === 'note' || !canChannelReact;

  return (
    <Sheet
      isFlush
      isOpen={isOpen}
      title="Reactions"
      subtitle={isInternal ? 'The customer doesn’t see your team’s reactions here' : undefined}
      onClose={onClose}
    >
      {message.reactions.map(({ emoji, user_id }) => {
        const user = users.find(({ id }) => id === user_id);
        const person = user_id ? user : conversation.contact;
        const role = user ? roleLabels[user.role] : 'Customer';
        const isOwn = user_id === userId;
        return (
          person && (
            <ListRow
              key={person.id}
              title={isOwn ? 'You' : person.name}
              subtitle={isOwn ? 'Tap to remove' : role}
              leading={<PersonAvatar person={person} />}
              trailing={<Typography style={styles.emoji}>{emoji}</Typography>}
              gutter={spacing.xl}
              onPress={isOwn ? onRemove : undefined}
            />
          )
        );
      })}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  emoji: { fontSize: 26, lineHeight: 34 },
});
