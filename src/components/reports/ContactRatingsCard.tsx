import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { Stars } from './Stars';
import { getContactRatingsQuery, MAX_RATING } from '../../api/ratings';
import type { Schemas } from '../../api/types';
import { useNow } from '../../hooks/common/useNow';
import { useUsers } from '../../hooks/directory/useDirectory';
import { useApiClient } from '../../hooks/session/useRuntime';
import { formatListTime } from '../../lib/formatListTime';
import { controlSize } from '../../theme/tokens';
import { CardRow } from '../../ui/CardRow';
import { ChannelIcon } from '../../ui/ChannelIcon';
import { CardSection } from '../common/CardSection';
import { channelKinds } from '../common/channels';

type Props = { contactId: string };

/** Renders nothing until the contact has rated a conversation. */
export function ContactRatingsCard({ contactId }: Props) {
  const navigation = useNavigation();
  const users = useUsers();
  const nowMs = useNow();
  const { data: ratings } = useQuery(getContactRatingsQuery(useApiClient(), contactId));
  if (!ratings?.length) return null;

  function renderRow(item: Schemas['RatingRead'], index: number) {
    const assignee = users.find((user) => user.id === item.assignee_id);
    const channel = channelKinds[item.channel];
    return (
      <CardRow
        key={item.id}
        title={`${item.rating} out of ${MAX_RATING}`}
        subtitle={[formatListTime(item.rated_at, nowMs), assignee?.name]
          .filter(Boolean)
          .join(' · ')}
        leading={<ChannelIcon channel={channel} variant="tile" size={controlSize.action} />}
        trailing={<Stars rating={item.rating} />}
        hasDivider={index > 0}
        onPress={() =>
          navigation.navigate('Conversation', { conversationId: item.conversation_id })
        }
      />
    );
  }

  return <CardSection title="Latest ratings">{ratings.map(renderRow)}</CardSection>;
}
