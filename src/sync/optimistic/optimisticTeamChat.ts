import type { TeamChannelSummary, TeamMessage } from '../../api/teamChat';
import { applyReadMark } from '../handlers/teamChatEvents';
import type { QueueItem } from '../operations/operations';

export type TeamThreadMessage = TeamMessage & {
  /** Set while the message exists only on this phone. */
  queueItem?: QueueItem<'sendTeamMessage'>;
};

/** Stored messages in the server's order, then unsent ones. `items` are the channel's queue items. */
export function applyQueueToTeamMessages(
  storedMessages: TeamMessage[],
  items: QueueItem[],
  author: { id: string; company_id: string },
): TeamThreadMessage[] {
  const unsentMessages = items
    .filter((item) => item.type === 'sendTeamMessage')
    .filter(({ payload }) => !storedMessages.some(({ id }) => id === payload.body.client_id))
    .map((item): TeamThreadMessage => {
      const { channelKey, body, media, source } = item.payload;
      return {
        id: body.client_id,
        version: 0,
        company_id: author.company_id,
        channel_key: channelKey,
        sequence_number: 0,
        author_id: author.id,
        created_at: item.createdAt,
        body: body.body || null,
        media_url: null,
        media: media ?? null,
        mention_ids: body.mention_ids ?? [],
        source: source ?? null,
        is_erased: false,
        queueItem: item,
      };
    });
  return [...storedMessages]
    .sort((first, second) => first.sequence_number - second.sequence_number)
    .concat(unsentMessages);
}

export function applyQueueToSummary(
  summary: TeamChannelSummary,
  items: QueueItem[],
): TeamChannelSummary {
  const readNumbers = items
    .filter((item) => item.type === 'markTeamChannelRead')
    .filter(({ partition }) => partition === summary.key)
    .map(({ payload }) => payload.sequenceNumber);
  return applyReadMark(summary, Math.max(0, ...readNumbers));
}
