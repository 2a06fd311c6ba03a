import { flattenPages } from '../../api/pages';
import { getTeamThreadQuery } from '../../api/teamChat';
import type { TeamThreadMessage } from '../../sync/optimistic/optimisticTeamChat';
import { useShortNames } from '../directory/useShortNames';
import { useOpenViewer } from '../media/useOpenViewer';
import { useRuntime, useUserId } from '../session/useRuntime';

export function useOpenTeamMedia(message: TeamThreadMessage): () => void {
  const { openMessage } = useOpenViewer();
  const { client, queryClient } = useRuntime();
  const senderNames = { ...useShortNames(), [useUserId()]: 'You' };

  return function openMedia() {
    const { queryKey } = getTeamThreadQuery(client, message.channel_key);
    const thread = queryClient.getQueryData(queryKey);
    openMessage(
      message,
      thread ? flattenPages(thread) : [],
      (item) => senderNames[item.author_id] ?? '',
    );
  };
}
