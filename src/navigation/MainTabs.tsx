import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { TabBar } from './TabBar';
import { AgendaScreen } from '../screens/agenda/AgendaScreen';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { PipelineScreen } from '../screens/pipeline/PipelineScreen';
import { TeamChatScreen } from '../screens/teamChat/TeamChatScreen';

export const MainTabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: (props) => <TabBar {...props} />,
  screens: {
    Inbox: InboxScreen,
    Pipeline: PipelineScreen,
    Agenda: AgendaScreen,
    TeamChat: TeamChatScreen,
    More: MoreScreen,
  },
});
