import { useConversationActions } from './useConversationActions';
import type { Conversation } from '../../api/conversations';
import { canSeeConversation } from '../../api/inboxQuery';
import { showToast } from '../../ui/toast';
import { useQueues, useUsers } from '../directory/useDirectory';
import { useCurrentUser } from '../session/useCurrentUser';

export type HandOverTarget = { assignee_id: string | null } | { queue_id: string };

/** The function assigns or transfers the conversation, confirms it and then calls `onQueued`. */
export function useHandOver(conversation: Conversation, onQueued: (hasAccess: boolean) => void) {
  const { assignConversation, transferConversation } = useConversationActions(conversation);
  const currentUser = useCurrentUser();
  const users = useUsers();
  const queues = useQueues();

  function formatConfirmation(target: HandOverTarget): string {
    if ('queue_id' in target) {
      const queue = queues.find(({ id }) => id === target.queue_id);
      return `Transferred to ${queue?.name ?? 'another queue'}`;
    }
    const assignee = users.find(({ id }) => id === target.assignee_id);
    if (!assignee) return 'Returned to the queue';
    return `Assigned to ${assignee.id === currentUser.id ? 'you' : assignee.name}`;
  }

  return async function handOverConversation(target: HandOverTarget): Promise<void> {
    const isQueued = await ('queue_id' in target
      ? transferConversation(target.queue_id)
      : assignConversation(target.assignee_id));
    if (!isQueued) return;
    const title = formatConfirmation(target);
    showToast({ tone: 'success', title, detail: conversation.contact.name });
    onQueued(canSeeConversation(currentUser, { ...conversation, assignee_id: null, ...target }));
  };
}
