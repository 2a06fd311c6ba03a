import { useNavigation } from '@react-navigation/native';

import type { Schemas } from '../../api/types';

export function useOpenSource(): (source: Schemas['ForwardSource']) => void {
  const navigation = useNavigation();
  return ({ conversation_id: conversationId, message_id: messageId }) =>
    navigation.navigate('Conversation', { conversationId, messageId });
}
