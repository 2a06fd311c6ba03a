import { useEffect } from 'react';

import { useOpenConversation } from './useOpenConversation';
import { parseConversationLink } from '../../lib/conversationLink';
import { useServices } from '../session/useAppContext';

/** For one screen that stays mounted for the whole session. */
export function useConversationLinks(): void {
  const services = useServices();
  const openConversation = useOpenConversation();
  useEffect(
    () =>
      services.subscribeToLinks((url) => {
        const conversationId = parseConversationLink(url);
        if (conversationId) openConversation(conversationId);
      }),
    [services, openConversation],
  );
}
