import { Screen } from '../../ui/Screen';
import { TabHeader } from '../../ui/TabHeader';

export function MoreScreen() {
  return (
    <Screen>
      <TabHeader title="More" />
    </Screen>
  );
}
