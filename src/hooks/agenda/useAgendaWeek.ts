import { useMemo } from 'react';

import { useWeekAppointments } from './useAppointments';
import type { Appointment } from '../../api/appointments';
import { type DaySegment, groupSegmentsByDate } from '../../lib/agenda/daySegments';
import { getWeekStart, listWeekDates, type LocalDate } from '../../lib/localDates';
import { useCompany } from '../session/useCompany';

export type AgendaDay = {
  date: LocalDate;
  segments: DaySegment<Appointment>[];
  /** Excludes cancelled appointments. */
  bookedCount: number;
};

/** The seven days of the week of `selectedDate`, for one professional or for all. */
export function useAgendaWeek(selectedDate: LocalDate, professionalId: string | undefined) {
  const { timezone } = useCompany();
  const weekStart = getWeekStart(selectedDate);
  const { query, appointments } = useWeekAppointments(weekStart);

  const days = useMemo(() => {
    const segmentsByDate = groupSegmentsByDate(
      appointments.filter((item) => !professionalId || item.professional_id === professionalId),
      timezone,
    );
    return listWeekDates(weekStart).map((date): AgendaDay => {
      const segments = segmentsByDate.get(date) ?? [];
      const bookedCount = segments.filter(({ item }) => item.status !== 'cancelled').length;
      return { date, segments, bookedCount };
    });
  }, [appointments, professionalId, timezone, weekStart]);

  return { query, appointments, days };
}
