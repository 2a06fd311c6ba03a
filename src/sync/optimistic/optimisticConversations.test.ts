import { applyQueueToConversation } from './optimisticConversations';
import { buildConversation, USER_ID } from '../../../test/factories';
import type { QueueItem } from '../operations/operations';

const conversation = buildConversation({ unread: 1, last_inbound_sequence_number: 5 });

describe.each(['resolveConversation', 'markRead'])('a queued %s', (type) => {
  function applyItem(lastSeenNumber: number) {
    const body = { last_seen_sequence_number: lastSeenNumber };
    const item = { type, partition: conversation.id, payload: { body } } as QueueItem;
    return applyQueueToConversation(conversation, [item], USER_ID);
  }

  test('clears the unread count', () => {
    expect(applyItem(5).unread).toBe(0);
  });

  test('does not hide a message that the customer wrote after it', () => {
    expect(applyItem(4)).toMatchObject({ status: 'open', unread: 1 });
  });
});
