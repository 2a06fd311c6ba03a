import { type InfiniteData, infiniteQueryOptions } from '@tanstack/react-query';

import { type ApiClient, unwrapResponse } from './client';
import { getConversationParams } from './conversations';
import { cursorPagination } from './pages';
import { queryKeys, transientQueryOptions } from './queryKeys';
import type { Schemas } from './types';

export type Message = Schemas['MessageRead'];
export type MessagePreview = Schemas['MessagePreview'];
export type ConversationEvent = Schemas['ConversationEventRead'];
export type Thread = InfiniteData<Schemas['ThreadPage']>;

/** The latest messages or, with anchorMessageId, a window that pages both ways from that message. */
export function getThreadQuery(
  client: ApiClient,
  conversationId: string,
  anchorMessageId?: string,
) {
  return infiniteQueryOptions({
    queryKey: [...queryKeys.thread, conversationId, anchorMessageId ?? 'latest'],
    queryFn: async ({ pageParam: cursor, signal }): Promise<Schemas['ThreadPage']> =>
      unwrapResponse(
        await client.GET('/conversations/{conversation_id}/messages', {
          params: {
            ...getConversationParams(conversationId),
            query: { cursor, around: anchorMessageId },
          },
          signal,
        }),
      ),
    ...cursorPagination,
    getPreviousPageParam: (page) => page.previous_cursor,
    ...(anchorMessageId && transientQueryOptions),
  });
}

export function getMessageParams(messageId: string) {
  return { path: { message_id: messageId } };
}

export function buildMessagePreview(message: Message): MessagePreview {
  return {
    id: message.id,
    direction: message.direction,
    type: message.type,
    status: message.status,
    author_id: message.author_id,
    body: message.body,
    file_name: message.media?.file_name ?? null,
    duration_ms: message.media?.duration_ms ?? null,
    is_deleted: message.deleted_at !== null,
  };
}
