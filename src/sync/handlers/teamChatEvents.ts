import { flattenPages, type Pages, upsertInPages } from '../../api/pages';
import { queryKeys } from '../../api/queryKeys';
import { type ChangeEvent, getRemovedId } from '../../api/sync';
import type { TeamChannelSummary, TeamMessage } from '../../api/teamChat';
import { isOlderVersion, mapChanged } from '../../lib/records';
import type { CacheWriter } from '../cacheWriter';

export function applyTeamChatEvent(cache: CacheWriter, event: ChangeEvent): void {
  if (event.type === 'team.message') {
    const message = event.data;
    cache.updateQueries<Pages<TeamMessage>>(
      [...queryKeys.teamThread, message.channel_key],
      (thread) => (isInLoadedRange(thread, message) ? upsertInPages(thread, message) : thread),
    );
    cache.updateQueries<TeamChannelSummary[]>(queryKeys.teamChannels, (summaries) =>
      summaries.some(({ key }) => key === message.channel_key)
        ? summaries
        : [...summaries, buildSummary(message)],
    );
    updateSummary(cache, message.channel_key, (summary) =>
      addUnreadMessage(setLastMessage(summary, message), message, cache.userId),
    );
  } else if (event.type === 'team.read') {
    const { channel_key, sequence_number } = event.data;
    updateSummary(cache, channel_key, (summary) => applyReadMark(summary, sequence_number));
  } else if (getRemovedId(event, 'queue.updated')) {
    // From now on only the summary has the queue's name.
    cache.refreshQueries(queryKeys.teamChannels);
  }
}

export function applyReadMark(
  summary: TeamChannelSummary,
  sequenceNumber: number,
): TeamChannelSummary {
  if (sequenceNumber <= summary.read_sequence_number) return summary;
  return {
    ...summary,
    read_sequence_number: sequenceNumber,
    unread_sequence_numbers: summary.unread_sequence_numbers.filter(
      (unreadNumber) => unreadNumber > sequenceNumber,
    ),
  };
}

function isInLoadedRange(thread: Pages<TeamMessage>, message: TeamMessage): boolean {
  return (
    !thread.pages.at(-1)?.next_cursor ||
    flattenPages(thread).some((item) => item.sequence_number <= message.sequence_number)
  );
}

function updateSummary(
  cache: CacheWriter,
  channelKey: string,
  update: (summary: TeamChannelSummary) => TeamChannelSummary,
): void {
  cache.updateQueries<TeamChannelSummary[]>(queryKeys.teamChannels, (summaries) =>
    mapChanged(summaries, (summary) => (summary.key === channelKey ? update(summary) : summary)),
  );
}

function buildSummary(message: TeamMessage): TeamChannelSummary {
  return {
    key: message.channel_key,
    queue_name: null,
    last_message: message,
    read_sequence_number: 0,
    unread_sequence_numbers: [],
    mention_sequence_number: 0,
  };
}

function setLastMessage(summary: TeamChannelSummary, message: TeamMessage): TeamChannelSummary {
  const current = summary.last_message;
  const isNewer =
    message.id === current.id
      ? isOlderVersion(current, message)
      : message.sequence_number > current.sequence_number;
  return isNewer ? { ...summary, last_message: message } : summary;
}

function addUnreadMessage(
  summary: TeamChannelSummary,
  { sequence_number: sequenceNumber, author_id, mention_ids }: TeamMessage,
  userId: string,
): TeamChannelSummary {
  const isUnread = author_id !== userId && sequenceNumber > summary.read_sequence_number;
  if (!isUnread || summary.unread_sequence_numbers.includes(sequenceNumber)) return summary;
  const mentionNumber = mention_ids.includes(userId) ? sequenceNumber : 0;
  return {
    ...summary,
    unread_sequence_numbers: [sequenceNumber, ...summary.unread_sequence_numbers],
    mention_sequence_number: Math.max(summary.mention_sequence_number, mentionNumber),
  };
}
