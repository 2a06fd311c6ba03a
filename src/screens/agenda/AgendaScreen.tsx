import { Screen } from '../../ui/Screen';
import { TabHeader } from '../../ui/TabHeader';

export function AgendaScreen() {
  return (
    <Screen>
      <TabHeader title="Agenda" />
    </Screen>
  );
}
