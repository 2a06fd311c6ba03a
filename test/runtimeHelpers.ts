import { randomUUID } from 'node:crypto';

import { getThreadQuery, type Message } from '../src/api/messages';
import { flattenPages } from '../src/api/pages';
import type { Runtime } from '../src/sync/runtime';

export function enqueueMessage(runtime: Runtime, conversationId: string, body: string) {
  return runtime.sender.enqueueOperation({
    type: 'sendMessage',
    payload: { conversationId, body: { client_id: randomUUID(), body } },
  });
}

export async function openThread({ client, queryClient }: Runtime, conversationId: string) {
  await queryClient.fetchInfiniteQuery(getThreadQuery(client, conversationId));
}

/** Oldest first, or undefined if the thread is not on the phone. */
export function getCachedMessages(runtime: Runtime, conversationId: string): Message[] | undefined {
  const { queryKey } = getThreadQuery(runtime.client, conversationId);
  const thread = runtime.queryClient.getQueryData(queryKey);
  const getPosition = (message: Message) => message.sequence_number ?? 0;
  return (
    thread && flattenPages(thread).sort((first, second) => getPosition(first) - getPosition(second))
  );
}

export function getBodies(messages: Message[] = []): (string | null)[] {
  return messages.map((message) => message.body);
}
