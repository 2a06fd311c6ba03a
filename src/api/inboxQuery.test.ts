import { matchesInboxQuery } from './inboxQuery';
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
