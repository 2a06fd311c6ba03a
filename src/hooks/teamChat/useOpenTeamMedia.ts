import { useNavigation } from '@react-navigation/native';

import { flattenPages } from '../../api/pages';
import { getTeamThreadQuery } from '../../api/teamChat';
import type { TeamThreadMessage } from '../../sync/optimistic/optimisticTeamChat';
import { useShortNames } from '../directory/useShortNames';
import { useRuntime, useUserId } from '../session/useRuntime';

/** The viewer pages through the loaded photos and videos. An unsent one is shown alone. */
export function useOpenTeamMedia(message: TeamThreadMessage): () => void {
  const navigation = useNavigation();
  const { client, queryClient } = useRuntime();
  const senderNames = { ...useShortNames(), [useUserId()]: 'You' };

  return function openMedia() {
    const { queryKey } = getTeamThreadQuery(client, message.channel_key);
    const thread = queryClient.getQueryData(queryKey);
    const items = (thread && !message.queueItem ? flattenPages(thread) : [message])
      .sort((first, second) => first.sequence_number - second.sequence_number)
      .flatMap(({ id, media, body: caption, created_at: sentAt, author_id }) =>
        media?.type === 'image' || media?.type === 'video'
          ? { id, media, caption, sentAt, senderName: senderNames[author_id] ?? '' }
          : [],
      );
    const initialIndex = items.findIndex(({ id }) => id === message.id);
    navigation.navigate('MediaViewer', { items, initialIndex });
  };
}
