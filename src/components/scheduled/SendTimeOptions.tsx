import Calendar from 'lucide-react-native/icons/calendar';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { StyleSheet, View } from 'react-native';

import type { SendTime } from '../../hooks/scheduled/useSendTime';
import { formatDayAndTime } from '../../lib/agenda/periods';
import { convertToLocal } from '../../lib/timeZones';
import { spacing } from '../../theme/tokens';
import { ListRow } from '../../ui/ListRow';
import { OptionRow } from '../../ui/OptionRow';
import { Typography } from '../../ui/Typography';
import { TimeZoneHint } from '../dateTime/TimeZoneHint';

const presetIcons = { hour: Clock, tomorrow: Sunrise, monday: Calendar };

type Props = { sendTime: SendTime; closingTimeMs: number };

export function SendTimeOptions({ sendTime, closingTimeMs }: Props) {
  const { timeZone, today, presets, presetId, setSelection } = sendTime;

  function renderSubtitle(instant: Date) {
    const { date, time } = convertToLocal(instant, timeZone);
    return (
      <>
        {date === today ? `Today, ${time}` : formatDayAndTime(instant, timeZone)}
        {instant.getTime() > closingTimeMs && (
          <Typography variant="caption" weight="medium" color="orange">
            {' · window closes first'}
          </Typography>
        )}
      </>
    );
  }

  return (
    <View>
      {presets.map(({ id, label, instant }, index) => (
        <OptionRow
          key={id}
          type="radio"
          option={{
            value: id,
            label,
            subtitle: renderSubtitle(instant),
            icon: presetIcons[id],
            hue: 'indigo',
          }}
          isChecked={id === presetId}
          hasDivider={index > 0}
          onPress={() => setSelection({ presetId: id })}
        />
      ))}
      <ListRow
        title="Pick a date and time"
        icon={CalendarClock}
        hue="gray"
        gutter={spacing.xl}
        hasChevron
        hasDivider
        onPress={() => setSelection({ customTime: convertToLocal(sendTime.instant, timeZone) })}
      />
      <TimeZoneHint date={today} style={styles.hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.xl },
});
