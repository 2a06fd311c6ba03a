import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { type Conversation, getConversationQuery } from '../../api/conversations';
import { findCachedConversation } from '../../sync/cachedRecords';
import { applyQueueToConversation } from '../../sync/optimistic/optimisticConversations';
import { useRuntime, useUserId } from '../session/useRuntime';
import { useQueueItems } from '../sync/useOutboundQueue';

export function useConversation(conversationId: string) {
  const { client, queryClient } = useRuntime();
  const userId = useUserId();
  const queueItems = useQueueItems();
  return useQuery({
    ...getConversationQuery(client, conversationId),
    initialData: () => findCachedConversation(queryClient, conversationId),
    // The list that supplied initialData may itself have been due for a refresh.
    refetchOnMount: ({ state }) => (state.dataUpdateCount === 0 ? 'always' : true),
    select: useCallback(
      (conversation: Conversation) => applyQueueToConversation(conversation, queueItems, userId),
      [queueItems, userId],
    ),
  });
}
