import { type QueryClient, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { type Conversation, getConversationQuery } from '../../api/conversations';
import { flattenPages, type Pages } from '../../api/pages';
import { queryKeys } from '../../api/queryKeys';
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
  const openedConversations = queryClient
    .getQueriesData<Conversation>({ queryKey: queryKeys.conversation })
    .flatMap(([, conversation]) => conversation ?? []);
  const listPages = queryClient
    .getQueriesData<Pages<Conversation>>({ queryKey: queryKeys.conversationLists })
    .flatMap(([, data]) => data?.pages ?? []);
  const pages = [{ items: openedConversations, next_cursor: null }, ...listPages];
  return flattenPages({ pages, pageParams: [] });
}
