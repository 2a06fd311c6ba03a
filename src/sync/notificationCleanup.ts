import type { QueryClient } from '@tanstack/react-query';

import { queryKeys } from '../api/queryKeys';
import { type ChangeEvent, getRemovedId } from '../api/sync';
import type { TeamChannelSummary } from '../api/teamChat';
import type { PushService } from '../services/PushService';

/** Removes the notifications of what was read elsewhere. Call it once `events` are in the cache. */
export function dismissObsoleteNotifications(
  push: PushService,
  queryClient: QueryClient,
  events: ChangeEvent[],
): void {
  const tagPrefixes = events.flatMap((event) => getObsoleteTagPrefix(queryClient, event) ?? []);
  if (tagPrefixes.length > 0) void push.dismissNotifications(tagPrefixes);
}

function getObsoleteTagPrefix(queryClient: QueryClient, event: ChangeEvent): string | undefined {
  // Assignments, mentions and failed sends do not count as unread, so their notifications stay.
  if (event.type === 'conversation.updated' && event.data.unread === 0) {
    return `${event.data.id}/message`;
  }
  if (event.type === 'team.read' && isChannelRead(queryClient, event.data.channel_key)) {
    return `${event.data.channel_key}/`;
  }
  const removedId = getRemovedId(event, 'conversation.updated');
  return removedId && `${removedId}/`;
}

function isChannelRead(queryClient: QueryClient, channelKey: string): boolean {
  const summaries = queryClient.getQueryData<TeamChannelSummary[]>(queryKeys.teamChannels);
  return summaries?.find(({ key }) => key === channelKey)?.unread_sequence_numbers.length === 0;
}
