import { randomUUID } from 'expo-crypto';
import Hash from 'lucide-react-native/icons/hash';

import { useTeamChannels } from './useTeamChannels';
import { filterBySearch } from '../../lib/filterBySearch';
import { useConversation } from '../conversation/useConversation';
import type { ForwardedContent } from '../forwarding/forwardedContent';
import type { ForwardTarget } from '../forwarding/forwardTarget';
import { useEnqueueOperation } from '../sync/useOutboundQueue';

/** Leaves room on screen for the conversations below. A search finds the other channels. */
const RECENT_CHANNEL_COUNT = 3;

export function useTeamForwardTargets(content: ForwardedContent, search: string): ForwardTarget[] {
  const { messageId, conversationId, direction, text, media } = content;
  const { channels = [] } = useTeamChannels();
  const contact = useConversation(conversationId).data?.contact;
  const enqueueOperation = useEnqueueOperation();

  function sendCopy(channelKey: string): Promise<boolean> {
    const body = { client_id: randomUUID(), body: text, forwarded_message_id: messageId };
    const source = contact && {
      message_id: messageId,
      conversation_id: conversationId,
      contact_name: contact.name,
      direction,
    };
    const payload = { channelKey, body, source, media: media ?? undefined };
    return enqueueOperation({ type: 'sendTeamMessage', payload });
  }

  const openChannels = channels.filter(({ isClosed }) => !isClosed);
  const listedChannels = search.trim()
    ? filterBySearch(openChannels, search, ({ name }) => name)
    : openChannels.slice(0, RECENT_CHANNEL_COUNT);

  return listedChannels.map(({ key, name, hue, colleague }) => ({
    id: key,
    name,
    subtitle: colleague ? 'Direct message' : 'Team channel',
    person: colleague,
    icon: colleague ? undefined : Hash,
    hue,
    sendCopy: () => sendCopy(key),
  }));
}
