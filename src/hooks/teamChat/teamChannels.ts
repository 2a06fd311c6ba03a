import type { Queue } from '../../api/queues';
import {
  buildDirectKey,
  buildQueueKey,
  GENERAL_KEY,
  isChannelMember,
  type TeamChannelSummary,
} from '../../api/teamChat';
import type { User } from '../../api/users';
import { sortByName } from '../../lib/sortByName';
import type { QueueItem } from '../../sync/operations/operations';
import {
  applyQueueToSummary,
  applyQueueToTeamMessages,
  type TeamThreadMessage,
} from '../../sync/optimistic/optimisticTeamChat';
import type { Hue } from '../../theme/colors';

const QUEUE_HUES: Hue[] = ['indigo', 'green', 'orange', 'cyan'];

type ChannelIdentity = {
  key: string;
  name: string;
  hue?: Hue;
  /** The other member of a direct message. */
  colleague?: User;
  /** The queue was deleted or the colleague disabled, so only the history remains. */
  isClosed?: boolean;
};

export type TeamChannel = ChannelIdentity & {
  lastMessage?: TeamThreadMessage;
  failedMessage?: TeamThreadMessage;
  unreadCount: number;
  hasMention: boolean;
};

type Sources = {
  user: User;
  users: User[];
  queues: Queue[];
  summaries: TeamChannelSummary[];
  queueItems: QueueItem[];
};

/** Every channel that the user can open, with or without messages, most recently used first. */
export function buildTeamChannels(sources: Sources): TeamChannel[] {
  const getTime = ({ lastMessage }: TeamChannel) =>
    lastMessage ? Date.parse(lastMessage.created_at) : 0;
  return listIdentities(sources)
    .filter(({ key }) => isChannelMember(sources.user, key))
    .map((identity) => addActivity(identity, sources))
    .filter(({ isClosed, lastMessage }) => !isClosed || lastMessage)
    .sort((first, second) => getTime(second) - getTime(first));
}

function listIdentities({ user, users, queues, summaries }: Sources): ChannelIdentity[] {
  const queueChannels = sortByName(queues).map(({ id, name }, index) => ({
    key: buildQueueKey(id),
    name,
    hue: QUEUE_HUES[index % QUEUE_HUES.length],
  }));
  const closedChannels = summaries.flatMap(({ key, queue_name: name }): ChannelIdentity[] =>
    name && !queueChannels.some((channel) => channel.key === key)
      ? [{ key, name, hue: 'gray', isClosed: true }]
      : [],
  );
  const directChannels = sortByName(users)
    .filter(({ id }) => id !== user.id)
    .map((colleague) => ({
      key: buildDirectKey(user.id, colleague.id),
      name: colleague.name,
      colleague,
      isClosed: !colleague.active,
    }));
  const general = { key: GENERAL_KEY, name: 'General' };
  return [general, ...queueChannels, ...closedChannels, ...directChannels];
}

function addActivity(identity: ChannelIdentity, sources: Sources): TeamChannel {
  const items = sources.queueItems.filter(({ partition }) => partition === identity.key);
  const storedSummary = sources.summaries.find(({ key }) => key === identity.key);
  const summary = storedSummary && applyQueueToSummary(storedSummary, items);
  const storedMessages = summary ? [summary.last_message] : [];
  const messages = applyQueueToTeamMessages(storedMessages, items, sources.user);
  return {
    ...identity,
    lastMessage: messages.at(-1),
    failedMessage: messages.find(({ queueItem }) => queueItem?.state === 'failed'),
    unreadCount: summary?.unread_sequence_numbers.length ?? 0,
    hasMention: summary ? summary.mention_sequence_number > summary.read_sequence_number : false,
  };
}
