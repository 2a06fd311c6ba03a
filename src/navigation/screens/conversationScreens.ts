import { ConversationScreen } from '../../screens/conversation/ConversationScreen';

export const conversationScreens = {
  // From iOS 26 a swipe anywhere on the screen goes back, which would override swipe-to-reply.
  Conversation: { screen: ConversationScreen, options: { fullScreenGestureEnabled: false } },
};
