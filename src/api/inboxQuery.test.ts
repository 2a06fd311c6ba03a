import { adjustInboxCounts, matchesInboxQuery } from './inboxQuery';
import { buildConversation, USER_ID } from '../../test/factories';

test.each([
  ['2027-01-13T03:00:00Z', true],
  ['2027-01-13T02:59:59Z', false],
])('resolved_since 03:00 matches a conversation resolved at %s: %s', (resolvedAt, expected) => {
  const conversation = buildConversation({ status: 'resolved', resolved_at: resolvedAt });
  const query = { tab: 'all', resolved_since: '2027-01-13T03:00:00.000Z' };

  expect(matchesInboxQuery(conversation, query, USER_ID)).toBe(expected);
});

test.each([
  [null, true],
  ['reception', false],
])('without_queue matches a conversation with queue_id %s: %s', (queueId, expected) => {
  const conversation = buildConversation({ queue_id: queueId });

  expect(matchesInboxQuery(conversation, { without_queue: true }, USER_ID)).toBe(expected);
});

test.each([
  [999, 998],
  [1000, 1000],
])('a removal changes a queue count of %d to %d', (count, expectedCount) => {
  const counts = { mine: 0, queue: count, all: count, unread: 0, has_conversations: true };
  const previous = buildConversation({ status: 'waiting' });

  expect(adjustInboxCounts(counts, { previous }, USER_ID).queue).toBe(expectedCount);
});
