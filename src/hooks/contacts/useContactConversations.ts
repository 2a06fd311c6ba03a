import { useInfiniteQuery } from '@tanstack/react-query';

import { getConversationListQuery } from '../../api/conversations';
import { sortConversations } from '../../api/inboxQuery';
import { flattenPages } from '../../api/pages';
import { getCachedConversations } from '../../sync/cachedRecords';
import { useRuntime } from '../session/useRuntime';

export function useContactConversations(contactId: string) {
  const { client, queryClient } = useRuntime();
  const inboxQuery = { contact_id: contactId };
  const query = useInfiniteQuery(getConversationListQuery(client, inboxQuery));
  const conversations = query.data
    ? flattenPages(query.data)
    : getCachedConversations(queryClient).filter(({ contact }) => contact.id === contactId);
  return { conversations: sortConversations(conversations, inboxQuery), query };
}
