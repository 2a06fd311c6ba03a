import { type QueryClient, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { type Conversation, getConversationQuery } from '../../api/conversations';
import { queryKeys } from '../../api/queryKeys';
import { getCachedRecords } from '../../sync/cachedRecords';
import { applyQueueToConversation } from '../../sync/optimistic/optimisticConversations';
import { useRuntime, useUserId } from '../session/useRuntime';
import { useQueueItems } from '../sync/useOutboundQueue';

export function useConversation(conversationId: string) {
  const { client, queryClient } = useRuntime();
  const userId = useUserId();
  const queueItems = useQueueItems(conversationId);
  return useQuery({
    ...getConversationQuery(client, conversationId),
    initialData: () => getCachedConversations(queryClient).find(({ id }) => id === conversationId),
    select: useCallback(
      (conversation: Conversation) => applyQueueToConversation(conversation, queueItems, userId),
      [queueItems, userId],
    ),
  });
}

/** The newest version of every conversation that is on this phone. */
export function getCachedConversations(queryClient: QueryClient): Conversation[] {
  return getCachedRecords(queryClient, queryKeys.conversation, queryKeys.conversationLists);
}
