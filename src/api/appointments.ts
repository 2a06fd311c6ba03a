import { queryOptions } from '@tanstack/react-query';
import { daysInWeek } from 'date-fns/constants';

import { type ApiClient, unwrapResponse } from './client';
import type { Page } from './pages';
import { queryKeys } from './queryKeys';
import type { Schemas } from './types';
import { getEndMs, getStartMs } from '../lib/agenda/periods';
import { addLocalDays, getWeekStart, type LocalDate } from '../lib/localDates';
import { getDayStart } from '../lib/timeZones';

const PAGE_SIZE = 100;

export type Appointment = Schemas['AppointmentRead'];
export type ConfirmationTiming = NonNullable<Schemas['ConfirmationRequestCreate']['timing']>;
export type AppointmentFilter =
  { contact_id: string } | { ends_after: string; starts_before: string };

/** Loads every page: a partial day would show booked time as free. */
export function getAppointmentsQuery(client: ApiClient, filter: AppointmentFilter) {
  return queryOptions({
    queryKey: [...queryKeys.appointments, filter],
    queryFn: async ({ signal }) => {
      const appointmentsById = new Map<string, Appointment>();
      let cursor: string | null = null;
      do {
        const page: Page<Appointment> = unwrapResponse(
          await client.GET('/appointments', {
            params: { query: { ...filter, cursor, limit: PAGE_SIZE } },
            signal,
          }),
        );
        for (const appointment of page.items) appointmentsById.set(appointment.id, appointment);
        cursor = page.next_cursor;
      } while (cursor);
      return [...appointmentsById.values()];
    },
  });
}

export function getWeekFilter(date: LocalDate, timeZone: string): AppointmentFilter {
  const weekStart = getWeekStart(date);
  return {
    ends_after: getDayStart(weekStart, timeZone),
    starts_before: getDayStart(addLocalDays(weekStart, daysInWeek), timeZone),
  };
}

export function matchesFilter(appointment: Appointment, filter: AppointmentFilter): boolean {
  if ('contact_id' in filter) return appointment.contact_id === filter.contact_id;
  return (
    getEndMs(appointment) > Date.parse(filter.ends_after) &&
    getStartMs(appointment) < Date.parse(filter.starts_before)
  );
}

export function isAppointmentOpen({ status }: Appointment): boolean {
  return status !== 'cancelled' && status !== 'done';
}
