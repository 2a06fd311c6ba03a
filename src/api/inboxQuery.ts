// The server's rules for GET /conversations, so that a changed conversation moves between cached
// lists without a request.

import type { Conversation, InboxCounts, InboxQuery, InboxTab } from './conversations';
import type { User } from './users';

/** The server stops counting a tab's conversations at one more than this. */
export const MAX_EXACT_TAB_COUNT = 999;

/** Search and the status, agent and resolution filters ignore `tab`. */
export function getEffectiveTab(query: InboxQuery): InboxQuery['tab'] {
  const { q, status, assignee_id, resolved_since } = query;
  return q || status?.length || assignee_id?.length || resolved_since ? undefined : query.tab;
}

/** Checks everything except `q`. */
export function matchesInboxQuery(
  conversation: Conversation,
  query: InboxQuery,
  userId: string,
): boolean {
  return (
    isInTab(conversation, getEffectiveTab(query), userId) &&
    matchesAny(query.status, [conversation.status]) &&
    matchesAny(query.channel, [conversation.channel]) &&
    matchesAny(query.queue_id, [conversation.queue_id]) &&
    matchesAny(query.assignee_id, [conversation.assignee_id]) &&
    matchesAny(query.tag_id, conversation.tag_ids) &&
    (!query.contact_id || query.contact_id === conversation.contact_id) &&
    (!query.unread || conversation.unread > 0) &&
    (!query.unanswered || conversation.is_unanswered) &&
    (!query.without_queue || conversation.queue_id === null) &&
    (!query.resolved_since || isResolvedSince(conversation, query.resolved_since))
  );
}

export function sortConversations(
  conversations: Conversation[],
  query: InboxQuery,
): Conversation[] {
  const isLongestWaitFirst = getEffectiveTab(query) === 'queue';
  const getSortKey = ({ waiting_since, last_message_at }: Conversation) =>
    isLongestWaitFirst
      ? Date.parse(waiting_since ?? last_message_at)
      : -Date.parse(last_message_at);
  return [...conversations].sort((first, second) => getSortKey(first) - getSortKey(second));
}

/** The counts after one conversation has changed from `previous` to `current`. */
export function adjustInboxCounts(
  counts: InboxCounts,
  change: { previous: Conversation; current?: Conversation },
  userId: string,
): InboxCounts {
  function adjustCount(count: number, query: InboxQuery): number {
    const countMatch = (conversation?: Conversation) =>
      conversation && matchesInboxQuery(conversation, query, userId) ? 1 : 0;
    return Math.max(0, count - countMatch(change.previous) + countMatch(change.current));
  }

  function adjustTabCount(tab: InboxTab): number {
    return counts[tab] > MAX_EXACT_TAB_COUNT ? counts[tab] : adjustCount(counts[tab], { tab });
  }

  return {
    ...counts,
    mine: adjustTabCount('mine'),
    queue: adjustTabCount('queue'),
    all: adjustTabCount('all'),
    unread: adjustCount(counts.unread, { tab: 'mine', unread: true }),
  };
}

export function canSeeConversation(
  user: User,
  { assignee_id, queue_id }: Pick<Conversation, 'assignee_id' | 'queue_id'>,
): boolean {
  return (
    user.role !== 'agent' || assignee_id === user.id || user.queue_ids.some((id) => id === queue_id)
  );
}

function isInTab(conversation: Conversation, tab: InboxQuery['tab'], userId: string): boolean {
  switch (tab) {
    case 'mine':
      return conversation.status === 'open' && conversation.assignee_id === userId;
    case 'queue':
      return conversation.status === 'waiting';
    case 'all':
      return conversation.status !== 'resolved';
    default:
      return true;
  }
}

function isResolvedSince({ resolved_at }: Conversation, timestamp: string): boolean {
  return resolved_at !== null && Date.parse(resolved_at) >= Date.parse(timestamp);
}

function matchesAny(filterValues: string[] | undefined, values: (string | null)[]): boolean {
  return !filterValues?.length || filterValues.some((value) => values.includes(value));
}
