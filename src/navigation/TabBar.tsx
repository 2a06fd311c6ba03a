import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Calendar from 'lucide-react-native/icons/calendar';
import Inbox from 'lucide-react-native/icons/inbox';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import { StyleSheet, View } from 'react-native';

import { TabBarButton } from './TabBarButton';
import { useInboxCounts } from '../hooks/inbox/useInboxCounts';
import { useUnreadTeamChannelCount } from '../hooks/teamChat/useTeamChannels';
import { useColors } from '../theme/ThemeProvider';

const tabs = {
  Inbox: { label: 'Inbox', icon: Inbox },
  Pipeline: { label: 'Pipeline', icon: SquareKanban },
  Agenda: { label: 'Agenda', icon: Calendar },
  TeamChat: { label: 'Team chat', icon: MessagesSquare },
  More: { label: 'More', icon: LayoutGrid },
};

type TabName = keyof typeof tabs;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { surface: backgroundColor, cardOutline: borderColor } = useColors();
  const unreadCounts: Partial<Record<TabName, number>> = {
    Inbox: useInboxCounts()?.unread,
    TeamChat: useUnreadTeamChannelCount(),
  };

  function selectTab({ key, name }: { key: string; name: string }): void {
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(name, undefined, { merge: true });
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { backgroundColor, borderColor, paddingBottom: insets.bottom }]}
    >
      {state.routes.map((route, index) => (
        <TabBarButton
          key={route.key}
          {...tabs[route.name as TabName]}
          unreadCount={unreadCounts[route.name as TabName]}
          isSelected={index === state.index}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
});
