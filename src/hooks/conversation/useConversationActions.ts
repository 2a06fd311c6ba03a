import type { Conversation } from '../../api/conversations';
import { canDeleteItem } from '../../stores/outboundQueue';
import { useIsSupervisor } from '../session/useCurrentUser';
import { useRuntime, useUserId } from '../session/useRuntime';
import { useEnqueueOperation } from '../sync/useOutboundQueue';

/** Each action is queued, and resolves to whether it was stored on the phone. */
export function useConversationActions(conversation: Conversation) {
  const { queue } = useRuntime();
  const enqueueOperation = useEnqueueOperation();
  const userId = useUserId();
  const isSupervisor = useIsSupervisor();
  const conversationId = conversation.id;
  const isOpen = conversation.status === 'open';
  const isMine = isOpen && conversation.assignee_id === userId;
  const belongsToColleague = isOpen && !isMine;
  const lastSeen = { last_seen_sequence_number: conversation.last_sequence_number };

  /** Null returns the conversation to its queue. */
  function assignConversation(assigneeId: string | null): Promise<boolean> {
    // The user saw no assignee, so a colleague who has claimed it in the meantime keeps it.
    const body = { assignee_id: assigneeId, is_claim: !isOpen };
    return enqueueOperation({ type: 'assignConversation', payload: { conversationId, body } });
  }

  /** Also reopens a resolved conversation, and cancels its resolve if that has not been sent. */
  async function claimConversation(): Promise<boolean> {
    for (const item of queue.store.getState().items) {
      const isResolve = item.type === 'resolveConversation' && item.partition === conversationId;
      if (isResolve && canDeleteItem(item)) await queue.removeItem(item.id);
    }
    return assignConversation(userId);
  }

  function transferConversation(queueId: string): Promise<boolean> {
    const body = { queue_id: queueId };
    return enqueueOperation({ type: 'transferConversation', payload: { conversationId, body } });
  }

  function setTag(tagId: string, isApplied: boolean): Promise<boolean> {
    const body = isApplied ? { added_ids: [tagId] } : { removed_ids: [tagId] };
    return enqueueOperation({ type: 'updateTags', payload: { conversationId, body } });
  }

  function resolveConversation({ requestRating = true } = {}): Promise<boolean> {
    const body = {
      ...lastSeen,
      request_rating: requestRating,
      require_unclaimed: !belongsToColleague,
    };
    return enqueueOperation({ type: 'resolveConversation', payload: { conversationId, body } });
  }

  /** The unread count belongs to the assignee, so this does nothing for anyone else. */
  async function markRead(): Promise<boolean> {
    if (!isMine || conversation.unread === 0) return false;
    return enqueueOperation({ type: 'markRead', payload: { conversationId, body: lastSeen } });
  }

  function markUnread(): Promise<boolean> {
    return enqueueOperation({ type: 'markUnread', payload: { conversationId } });
  }

  return {
    isMine,
    canReassign: isSupervisor || !belongsToColleague,
    assignConversation,
    claimConversation,
    transferConversation,
    setTag,
    resolveConversation,
    markRead,
    markUnread,
  };
}
