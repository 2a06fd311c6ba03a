import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { flattenPages } from '../../api/pages';
import { getTeamThreadQuery } from '../../api/teamChat';
import type { ThreadEntry } from '../../lib/threadRows';
import {
  applyQueueToTeamMessages,
  type TeamThreadMessage,
} from '../../sync/optimistic/optimisticTeamChat';
import { useRuntime } from '../session/useRuntime';
import { useQueueItems } from '../sync/useOutboundQueue';

export function useTeamThread(channelKey: string) {
  const { client, session } = useRuntime();
  const query = useInfiniteQuery(getTeamThreadQuery(client, channelKey));
  const queueItems = useQueueItems(channelKey);
  const { data: thread } = query;
  const { user } = session;

  const entries = useMemo(
    (): ThreadEntry<TeamThreadMessage>[] =>
      applyQueueToTeamMessages(thread ? flattenPages(thread) : [], queueItems, user).map(
        (message) => ({
          id: message.id,
          time: message.created_at,
          senderKey: message.queueItem?.state === 'failed' ? undefined : message.author_id,
          isIncoming: message.author_id !== user.id,
          item: message,
        }),
      ),
    [thread, queueItems, user],
  );

  return { query, entries };
}
