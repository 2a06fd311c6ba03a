import { queryOptions } from '@tanstack/react-query';

import { type ApiClient, unwrapResponse } from './client';
import { queryKeys } from './queryKeys';
import type { Schemas } from './types';

export type QuickReply = Schemas['QuickReplyRead'];

export function getQuickRepliesQuery(client: ApiClient) {
  return queryOptions({
    queryKey: queryKeys.quickReplies,
    queryFn: async ({ signal }) =>
      unwrapResponse(await client.GET('/quick-replies', { signal })).items,
  });
}

export async function saveQuickReply(
  client: ApiClient,
  id: string | undefined,
  body: Schemas['QuickReplyWrite'],
): Promise<void> {
  if (id) await client.PUT('/quick-replies/{quick_reply_id}', { params: getParams(id), body });
  else await client.POST('/quick-replies', { body });
}

export async function deleteQuickReply(client: ApiClient, id: string): Promise<void> {
  await client.DELETE('/quick-replies/{quick_reply_id}', { params: getParams(id) });
}

function getParams(id: string) {
  return { path: { quick_reply_id: id } };
}
