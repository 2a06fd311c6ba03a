import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { MainTabs } from './MainTabs';
import { modalOptions } from './screenOptions';
import { adminScreens } from './screens/adminScreens';
import { agendaScreens } from './screens/agendaScreens';
import { composeScreens } from './screens/composeScreens';
import { connectionScreens } from './screens/connectionScreens';
import { conversationScreens } from './screens/conversationScreens';
import { crmScreens } from './screens/crmScreens';
import { inboxScreens } from './screens/inboxScreens';
import { mediaScreens } from './screens/mediaScreens';
import { reportScreens } from './screens/reportScreens';
import { teamChatScreens } from './screens/teamChatScreens';
import { SignedInLayout } from './SignedInLayout';
import { UnsentScreen } from '../screens/sync/UnsentScreen';

export const SignedInStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  layout: SignedInLayout,
  screens: {
    Tabs: MainTabs,
    Unsent: { screen: UnsentScreen, options: modalOptions },
    ...adminScreens,
    ...agendaScreens,
    ...composeScreens,
    ...connectionScreens,
    ...conversationScreens,
    ...crmScreens,
    ...inboxScreens,
    ...mediaScreens,
    ...reportScreens,
    ...teamChatScreens,
  },
});
