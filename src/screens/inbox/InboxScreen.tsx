import { Screen } from '../../ui/Screen';
import { TabHeader } from '../../ui/TabHeader';

export function InboxScreen() {
  return (
    <Screen>
      <TabHeader title="Inbox" />
    </Screen>
  );
}
