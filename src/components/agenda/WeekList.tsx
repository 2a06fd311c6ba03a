import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { daysInWeek } from 'date-fns/constants';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppointmentBlock } from './AppointmentBlock';
import { WeekDayHeader } from './WeekDayHeader';
import type { Appointment } from '../../api/appointments';
import type { AgendaDay } from '../../hooks/agenda/useAgendaWeek';
import { useCompanyClock } from '../../hooks/session/useCompanyClock';
import { addLocalDays, getWeekStart, type LocalDate } from '../../lib/localDates';
import { spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';

type Row = { day: AgendaDay; appointment?: Appointment };

type Props = {
  days: readonly AgendaDay[];
  selectedDate: LocalDate;
  onDateChange: (date: LocalDate) => void;
  onAddPress: (date: LocalDate) => void;
  onAppointmentPress: (appointment: Appointment) => void;
};

export function WeekList({
  days,
  selectedDate,
  onDateChange,
  onAddPress,
  onAppointmentPress,
}: Props) {
  const listRef = useRef<FlashListRef<Row>>(null);
  const { timeZone, localNow } = useCompanyClock();
  const weekStart = getWeekStart(selectedDate);
  const rows = days.flatMap((day): Row[] => [
    { day },
    ...day.segments.map(({ item }) => ({ day, appointment: item })),
  ]);

  function scrollToSelectedDate() {
    const index = rows.findIndex(({ day }) => day.date === selectedDate);
    void listRef.current?.scrollToIndex({ index, animated: false });
  }

  const handleDateChange = useEffectEvent(scrollToSelectedDate);
  useEffect(() => handleDateChange(), [selectedDate]);

  function renderRow({ day, appointment }: Row) {
    if (appointment) {
      return (
        <View style={styles.block}>
          <AppointmentBlock
            appointment={appointment}
            timeZone={timeZone}
            onPress={onAppointmentPress}
          />
        </View>
      );
    }
    return (
      <WeekDayHeader
        date={day.date}
        isToday={day.date === localNow.date}
        appointmentCount={day.bookedCount}
        onAddPress={() => onAddPress(day.date)}
      />
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={({ day, appointment }) => `${day.date} ${appointment?.id}`}
      getItemType={({ appointment }) => (appointment ? 'appointment' : 'header')}
      renderItem={({ item }) => renderRow(item)}
      onLoad={scrollToSelectedDate}
      contentContainerStyle={styles.content}
      ListFooterComponent={
        <View style={styles.footer}>
          <Button
            label="Previous week"
            variant="neutral"
            size="pill"
            icon={ChevronLeft}
            onPress={() => onDateChange(addLocalDays(weekStart, -daysInWeek))}
          />
          <Button
            label="Next week"
            variant="neutral"
            size="pill"
            trailingIcon={ChevronRight}
            onPress={() => onDateChange(addLocalDays(weekStart, daysInWeek))}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  block: { paddingBottom: spacing.inline },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
  },
});
