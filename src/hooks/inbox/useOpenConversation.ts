import { useCallback } from 'react';

import { useOpenAboveTab } from '../common/useOpenAboveTab';

/** The function opens a conversation directly above Inbox, wherever the user is. */
export function useOpenConversation(): (conversationId: string, messageId?: string) => void {
  const openAboveTab = useOpenAboveTab();
  return useCallback(
    (conversationId, messageId) =>
      openAboveTab('Inbox', 'Conversation', { conversationId, messageId }),
    [openAboveTab],
  );
}
