import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** The function opens a conversation directly above Inbox, wherever the user is. */
export function useOpenConversation(): (conversationId: string, messageId?: string) => void {
  const navigation = useNavigation();
  return useCallback(
    (conversationId, messageId) => {
      navigation.navigate('Tabs', { screen: 'Inbox' }, { pop: true });
      navigation.navigate('Conversation', { conversationId, messageId });
    },
    [navigation],
  );
}
