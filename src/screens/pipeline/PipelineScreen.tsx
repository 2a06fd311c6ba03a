import { Screen } from '../../ui/Screen';
import { TabHeader } from '../../ui/TabHeader';

export function PipelineScreen() {
  return (
    <Screen>
      <TabHeader title="Pipeline" />
    </Screen>
  );
}
