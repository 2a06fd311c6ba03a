import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { AgendaHeader, type AgendaView } from '../../components/agenda/AgendaHeader';
import { AppointmentSheet } from '../../components/agenda/AppointmentSheet';
import { DateStrip } from '../../components/agenda/DateStrip';
import { DayTimeline } from '../../components/agenda/DayTimeline';
import { ProfessionalFilter } from '../../components/agenda/ProfessionalFilter';
import { WeekFallback } from '../../components/agenda/WeekFallback';
import { WeekList } from '../../components/agenda/WeekList';
import { type AgendaFocus, useAgendaFocus } from '../../hooks/agenda/useAgendaFocus';
import { useAgendaWeek } from '../../hooks/agenda/useAgendaWeek';
import { useAppointmentSelection } from '../../hooks/agenda/useAppointmentSelection';
import { useProfessionalsQuery } from '../../hooks/agenda/useProfessionalsQuery';
import { getDefaultStart } from '../../lib/agenda/defaultStart';
import type { LocalDate, LocalTime } from '../../lib/localDates';
import { Screen } from '../../ui/Screen';

type Props = StaticScreenProps<AgendaFocus | undefined>;

export function AgendaScreen({ route }: Props) {
  const navigation = useNavigation();
  const { focus, localNow, setFocus, selectDate } = useAgendaFocus(route.params);
  const [view, setView] = useState<AgendaView>('day');
  const [professionalId, setProfessionalId] = useState<string>();
  const { data: professionals = [] } = useProfessionalsQuery();
  const professional = professionals.find(({ id }) => id === professionalId);
  const { query, appointments, days } = useAgendaWeek(focus.date, professional?.id);
  const { selectedAppointment, selectAppointment, clearSelection } =
    useAppointmentSelection(appointments);
  const today = localNow.date;

  function openForm(date: LocalDate, time?: LocalTime) {
    const start = time ? { date, time } : getDefaultStart(date, localNow);
    navigation.navigate('AppointmentForm', { start, professional, isFromAgenda: true });
  }

  return (
    <Screen>
      <AgendaHeader
        date={focus.date}
        today={today}
        view={view}
        onDateChange={selectDate}
        onViewChange={setView}
        onAddPress={() => openForm(focus.date)}
      >
        <DateStrip days={days} selectedDate={focus.date} today={today} onSelect={selectDate} />
        <ProfessionalFilter
          professionals={professionals}
          selectedId={professional?.id}
          onSelect={setProfessionalId}
          onTodayPress={focus.date === today ? undefined : () => selectDate(today)}
        />
      </AgendaHeader>
      <WeekFallback query={query} isEmpty={appointments.length === 0}>
        {view === 'day' ? (
          <DayTimeline
            date={focus.date}
            focusTime={focus.time}
            segments={days.find(({ date }) => date === focus.date)?.segments}
            onSlotPress={(time) => openForm(focus.date, time)}
            onAppointmentPress={selectAppointment}
          />
        ) : (
          <WeekList
            days={days}
            selectedDate={focus.date}
            onDateChange={selectDate}
            onAddPress={openForm}
            onAppointmentPress={selectAppointment}
          />
        )}
      </WeekFallback>
      <AppointmentSheet
        appointment={selectedAppointment}
        onClose={clearSelection}
        onMove={setFocus}
      />
    </Screen>
  );
}
