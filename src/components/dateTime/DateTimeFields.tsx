import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DateTimePicker } from './DateTimePicker';
import { TimeZoneHint } from './TimeZoneHint';
import { formatLocalDate, type LocalDate, type LocalDateTime } from '../../lib/localDates';
import { spacing } from '../../theme/tokens';
import { FieldError } from '../../ui/FieldError';
import { SelectField } from '../../ui/SelectField';

const MODES = ['date', 'time'] as const;
// The fields wrap onto two lines where they would cut off their text.
const DATE_FIELD_WIDTH = 200;
const TIME_FIELD_WIDTH = 110;

type Props = {
  /** In the company's time zone. */
  value: LocalDateTime;
  minimumDate?: LocalDate;
  error?: string;
  onChange: (value: LocalDateTime) => void;
};

export function DateTimeFields({ value, minimumDate, error, onChange }: Props) {
  const { fontScale } = useWindowDimensions();
  const [openMode, setOpenMode] = useState<keyof LocalDateTime>();

  return (
    <View>
      <View style={styles.row}>
        <SelectField
          label="Date"
          value={formatLocalDate(value.date, 'EEE d MMM yyyy')}
          onPress={() => setOpenMode('date')}
          style={[styles.field, { flexBasis: DATE_FIELD_WIDTH * fontScale }]}
        />
        <SelectField
          label="Time"
          value={value.time}
          onPress={() => setOpenMode('time')}
          style={[styles.field, { flexBasis: TIME_FIELD_WIDTH * fontScale }]}
        />
      </View>
      <FieldError message={error} />
      <TimeZoneHint date={value.date} style={styles.hint} />
      {MODES.map((mode) => (
        <DateTimePicker
          key={mode}
          isOpen={openMode === mode}
          title={`Pick a ${mode}`}
          mode={mode}
          value={value[mode]}
          minimumDate={minimumDate}
          onChange={(part) => onChange({ ...value, [mode]: part })}
          onClose={() => setOpenMode(undefined)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.cardGap },
  field: { flexGrow: 1, flexShrink: 1 },
  hint: { paddingTop: spacing.sm },
});
