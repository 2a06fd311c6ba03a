import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { Contact } from '../api/contacts';
import type { Conversation } from '../api/conversations';
import type { Deal } from '../api/deals';
import { flattenPages, type Pages } from '../api/pages';
import { queryKeys } from '../api/queryKeys';
import type { Entity } from '../lib/records';

/** The newest version of each record in the detail queries and paged lists under the two keys. */
function getCachedRecords<Item extends Entity>(
  queryClient: QueryClient,
  detailKey: QueryKey,
  listKey: QueryKey,
): Item[] {
  const openedRecords = queryClient
    .getQueriesData<Item>({ queryKey: detailKey })
    .flatMap(([, record]) => (record ? [record] : []));
  const listPages = queryClient
    .getQueriesData<Pages<Item>>({ queryKey: listKey })
    .flatMap(([, data]) => data?.pages ?? []);
  const pages = [{ items: openedRecords, next_cursor: null }, ...listPages];
  return flattenPages({ pages, pageParams: [] });
}

export function getCachedConversations(queryClient: QueryClient): Conversation[] {
  return getCachedRecords(queryClient, queryKeys.conversation, queryKeys.conversationLists);
}

export function findCachedConversation(
  queryClient: QueryClient,
  conversationId: string,
): Conversation | undefined {
  return getCachedConversations(queryClient).find(({ id }) => id === conversationId);
}

export function getCachedContacts(queryClient: QueryClient): Contact[] {
  return getCachedRecords(queryClient, queryKeys.contact, queryKeys.contactLists);
}

export function getCachedDeals(queryClient: QueryClient): Deal[] {
  return getCachedRecords(queryClient, queryKeys.deal, queryKeys.dealLists);
}
