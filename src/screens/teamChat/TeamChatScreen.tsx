import { Screen } from '../../ui/Screen';
import { TabHeader } from '../../ui/TabHeader';

export function TeamChatScreen() {
  return (
    <Screen>
      <TabHeader title="Team chat" />
    </Screen>
  );
}
