import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { type ApiClient, unwrapResponse } from './client';
import { cursorPagination } from './pages';
import { queryKeys } from './queryKeys';
import type { Schemas } from './types';
import type { User } from './users';

export type TeamMessage = Schemas['TeamMessageRead'];
export type TeamChannelSummary = Schemas['TeamChannelRead'];

export const GENERAL_KEY = 'general';
/** The server counts no further. It is also the page size, so one page holds the unread messages. */
export const MAX_UNREAD_COUNT = 100;

const QUEUE_PREFIX = 'queue:';

export function getTeamChannelsQuery(client: ApiClient) {
  return queryOptions({
    queryKey: queryKeys.teamChannels,
    queryFn: async ({ signal }) =>
      unwrapResponse(await client.GET('/team-channels', { signal })).items,
  });
}

export function getTeamThreadQuery(client: ApiClient, channelKey: string) {
  return infiniteQueryOptions({
    queryKey: [...queryKeys.teamThread, channelKey],
    queryFn: async ({ pageParam: cursor, signal }): Promise<Schemas['Page_TeamMessageRead_']> =>
      unwrapResponse(
        await client.GET('/team-channels/{channel_key}/messages', {
          params: { path: { channel_key: channelKey }, query: { cursor, limit: MAX_UNREAD_COUNT } },
          signal,
        }),
      ),
    ...cursorPagination,
  });
}

export function buildQueueKey(queueId: string): string {
  return QUEUE_PREFIX + queueId;
}

export function buildDirectKey(firstUserId: string, secondUserId: string): string {
  return ['direct', ...[firstUserId, secondUserId].sort()].join(':');
}

export function isChannelMember(user: User, channelKey: string): boolean {
  if (!channelKey.startsWith(QUEUE_PREFIX)) {
    return channelKey === GENERAL_KEY || channelKey.includes(user.id);
  }
  return user.role !== 'agent' || user.queue_ids.map(buildQueueKey).includes(channelKey);
}
