import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../lib/formatCount';
import { formatLocalDate, type LocalDate } from '../../lib/localDates';
import { controlSize, iconSize, spacing } from '../../theme/tokens';
import { IconButton } from '../../ui/IconButton';
import { Typography } from '../../ui/Typography';

type Props = {
  date: LocalDate;
  isToday: boolean;
  appointmentCount: number;
  onAddPress: () => void;
};

export function WeekDayHeader({ date, isToday, appointmentCount, onAddPress }: Props) {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <Typography role="heading" variant="label" weight="bold" color={isToday ? 'blue' : 'text'}>
          {formatLocalDate(date, isToday ? "'Today', d MMM" : 'EEEE d MMM')}
        </Typography>
        <Typography variant="caption" color="textHint">
          {appointmentCount > 0 ? formatCount(appointmentCount, 'appointment') : 'Nothing booked'}
        </Typography>
      </View>
      <IconButton
        icon={Plus}
        label={`Book on ${formatLocalDate(date, 'EEEE d MMMM')}`}
        size={controlSize.pill}
        iconSize={iconSize.md}
        onPress={onAddPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
