import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { type ApiClient, unwrapResponse } from './client';
import { cursorPagination, type Page } from './pages';
import { queryKeys, transientQueryOptions } from './queryKeys';
import type { paths } from './schema';
import type { Schemas } from './types';

export type Conversation = Schemas['ConversationRead'];
export type InboxCounts = Schemas['InboxCounts'];
export type InboxTab = Schemas['InboxTab'];
export type InboxQuery = Omit<
  NonNullable<paths['/conversations']['get']['parameters']['query']>,
  'cursor' | 'limit'
>;
export type InboxFilters = Omit<InboxQuery, 'tab' | 'q' | 'contact_id'>;

export function getConversationListQuery(client: ApiClient, query: InboxQuery) {
  return infiniteQueryOptions({
    queryKey: [...queryKeys.conversationLists, query],
    queryFn: async ({ pageParam: cursor, signal }): Promise<Page<Conversation>> =>
      unwrapResponse(
        await client.GET('/conversations', { params: { query: { ...query, cursor } }, signal }),
      ),
    ...cursorPagination,
    ...(query.q && transientQueryOptions),
  });
}

export function getConversationQuery(client: ApiClient, conversationId: string) {
  return queryOptions({
    queryKey: [...queryKeys.conversation, conversationId],
    queryFn: async ({ signal }) =>
      unwrapResponse(
        await client.GET('/conversations/{conversation_id}', {
          params: getConversationParams(conversationId),
          signal,
        }),
      ),
  });
}

export function getInboxCountsQuery(client: ApiClient) {
  return queryOptions({
    queryKey: queryKeys.inboxCounts,
    queryFn: async ({ signal }) =>
      unwrapResponse(await client.GET('/conversations/counts', { signal })),
  });
}

export function getConversationParams(conversationId: string) {
  return { path: { conversation_id: conversationId } };
}
