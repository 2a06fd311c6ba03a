import { TeamThreadScreen } from '../../screens/teamChat/TeamThreadScreen';

export const teamChatScreens = {
  TeamThread: TeamThreadScreen,
};
