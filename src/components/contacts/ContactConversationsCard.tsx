import { useNavigation } from '@react-navigation/native';

import { ContactSection } from './ContactSection';
import type { Conversation } from '../../api/conversations';
import { useNow } from '../../hooks/common/useNow';
import { useContactConversations } from '../../hooks/contacts/useContactConversations';
import { useQueues } from '../../hooks/directory/useDirectory';
import { formatListTime } from '../../lib/formatListTime';
import { CardRow } from '../../ui/CardRow';
import { ChannelIcon } from '../../ui/ChannelIcon';
import { StatusLabel } from '../../ui/StatusLabel';
import { channelKinds } from '../common/channels';
import { formatMessagePreview } from '../common/messagePreview';

type Props = { contactId: string };

const statuses = {
  waiting: { label: 'Waiting', hue: 'orange' },
  open: { label: 'Open', hue: 'blue' },
  resolved: { label: 'Resolved', hue: 'gray' },
} as const;

export function ContactConversationsCard({ contactId }: Props) {
  const navigation = useNavigation();
  const queues = useQueues();
  const nowMs = useNow();
  const { conversations, query } = useContactConversations(contactId);

  function renderRow(conversation: Conversation, index: number) {
    const { id, channel, last_message: lastMessage } = conversation;
    const queue = queues.find((item) => item.id === conversation.queue_id);
    const time = formatListTime(conversation.last_message_at, nowMs);
    return (
      <CardRow
        key={id}
        title={lastMessage ? formatMessagePreview(lastMessage) : 'No messages yet'}
        subtitle={[time, queue?.name].filter(Boolean).join(' · ')}
        leading={<ChannelIcon channel={channelKinds[channel]} variant="tile" size={36} />}
        trailing={<StatusLabel {...statuses[conversation.status]} isPill />}
        hasDivider={index > 0}
        onPress={() => navigation.navigate('Conversation', { conversationId: id })}
      />
    );
  }

  return (
    <ContactSection
      title="Conversations"
      items={conversations}
      query={query}
      emptyMessage="No conversations to show"
      renderRow={renderRow}
    />
  );
}
