import type { AppNotification } from '../../api/notifications';
import { useOpenAboveTab } from '../common/useOpenAboveTab';
import { useOpenConversation } from '../inbox/useOpenConversation';

export function useOpenNotification(): (notification: AppNotification) => void {
  const openAboveTab = useOpenAboveTab();
  const openConversation = useOpenConversation();

  return ({ conversation_id, message_id, connection_id, channel_key }) => {
    if (conversation_id) openConversation(conversation_id, message_id ?? undefined);
    else if (connection_id) openAboveTab('More', 'Connection', { connectionId: connection_id });
    else if (channel_key) openAboveTab('TeamChat', 'TeamThread', { channelKey: channel_key });
  };
}
