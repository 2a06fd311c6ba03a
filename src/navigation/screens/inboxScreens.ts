import { ForwardConversationScreen } from '../../screens/inbox/ForwardConversationScreen';
import { modalOptions } from '../screenOptions';

export const inboxScreens = {
  ForwardConversation: { screen: ForwardConversationScreen, options: modalOptions },
};
