import { ConversationScreen } from '../../screens/conversation/ConversationScreen';

export const conversationScreens = { Conversation: ConversationScreen };
