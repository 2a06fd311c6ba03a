import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScheduleSheet } from './ScheduleSheet';
import { ScheduleStrip } from './ScheduleStrip';
import type { Conversation } from '../../api/conversations';
import type { Message } from '../../api/messages';
import { radius } from '../../theme/tokens';
import { Button } from '../../ui/Button';

type Props = {
  conversation: Conversation;
  messageType: Message['type'];
  /** Null sends at once. */
  value: string | null;
  isInvalid: boolean;
  onChange: (scheduledFor: string | null) => void;
};

export function SendTimeField({ value, isInvalid, onChange, ...sheetProps }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = () => setIsOpen(true);

  function selectTime(scheduledFor: string): void {
    onChange(scheduledFor);
    setIsOpen(false);
  }

  return (
    <View style={styles.field}>
      {value ? (
        <ScheduleStrip
          scheduledFor={value}
          isInvalid={isInvalid}
          onPress={openSheet}
          onClear={() => onChange(null)}
        />
      ) : (
        <Button
          label="Send later"
          icon={Clock}
          variant="plain"
          hue="indigo"
          size="medium"
          onPress={openSheet}
        />
      )}
      <ScheduleSheet
        {...sheetProps}
        isOpen={isOpen}
        value={value}
        onSubmit={selectTime}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { overflow: 'hidden', borderRadius: radius.md },
});
