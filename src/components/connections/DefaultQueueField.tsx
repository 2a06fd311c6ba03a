import Layers from 'lucide-react-native/icons/layers';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useQueues } from '../../hooks/directory/useDirectory';
import { spacing } from '../../theme/tokens';
import { Notice } from '../../ui/Notice';
import { OptionSheet } from '../../ui/OptionSheet';
import { SelectField } from '../../ui/SelectField';
import { Hint } from '../common/Hint';

export const NO_QUEUE_WARNING = 'Only supervisors and administrators will see new conversations.';

type Props = { value: string | null; onChange: (queueId: string | null) => void };

export function DefaultQueueField({ value, onChange }: Props) {
  const queues = useQueues();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = [
    ...queues.map(({ id, name }) => ({ value: id, label: name })),
    { value: null, label: 'No queue' },
  ];

  return (
    <View>
      <SelectField
        label="Default queue"
        icon={Layers}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      {value === null ? (
        <Notice
          hue="orange"
          icon={TriangleAlert}
          message={NO_QUEUE_WARNING}
          style={styles.warning}
        />
      ) : (
        <Hint text="New conversations wait here for an agent." />
      )}
      <OptionSheet
        isOpen={isSheetOpen}
        title="Default queue"
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  warning: { marginTop: spacing.sm },
});
