import { StyleSheet, View } from 'react-native';

import type { SendTime } from '../../hooks/scheduled/useSendTime';
import type { LocalDateTime } from '../../lib/localDates';
import { convertToLocal } from '../../lib/timeZones';
import { spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { ChipGroup } from '../../ui/ChipGroup';
import { DateTimeFields } from '../dateTime/DateTimeFields';

type Props = { sendTime: SendTime; value: LocalDateTime };

export function CustomTimeFields({ sendTime, value }: Props) {
  const { timeZone, today, presets, error } = sendTime;
  const setValue = (customTime: LocalDateTime) => sendTime.setSelection({ customTime });

  return (
    <>
      <View style={styles.fields}>
        <DateTimeFields value={value} minimumDate={today} error={error} onChange={setValue} />
      </View>
      <View style={styles.presets}>
        <ChipGroup isScrollable>
          {presets.map(({ id, label, instant }) => (
            <Button
              key={id}
              label={label}
              variant="tint"
              hue="indigo"
              size="small"
              onPress={() => setValue(convertToLocal(instant, timeZone))}
            />
          ))}
        </ChipGroup>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { paddingVertical: spacing.sm, paddingHorizontal: spacing.xl },
  presets: { paddingLeft: spacing.xs },
});
