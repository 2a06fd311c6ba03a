import { useNavigation } from '@react-navigation/native';

import type { AppNotification } from '../../api/notifications';
import { useOpenConversation } from '../inbox/useOpenConversation';

export function useOpenNotification(): (notification: AppNotification) => void {
  const navigation = useNavigation();
  const openConversation = useOpenConversation();

  return ({ conversation_id, message_id, connection_id, channel_key }) => {
    if (conversation_id) {
      openConversation(conversation_id, message_id ?? undefined);
    } else if (connection_id) {
      navigation.navigate('Tabs', { screen: 'More' }, { pop: true });
      navigation.navigate('Connection', { connectionId: connection_id });
    } else if (channel_key) {
      navigation.navigate('Tabs', { screen: 'TeamChat' }, { pop: true });
      navigation.navigate('TeamThread', { channelKey: channel_key });
    }
  };
}
