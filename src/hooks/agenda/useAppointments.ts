import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import {
  type Appointment,
  type AppointmentFilter,
  getAppointmentsQuery,
  getWeekFilter,
  isAppointmentOpen,
  matchesFilter,
} from '../../api/appointments';
import { getEndMs, getStartMs } from '../../lib/agenda/periods';
import { getWeekStart, type LocalDate } from '../../lib/localDates';
import { applyQueueToAppointments } from '../../sync/optimistic/optimisticAppointments';
import { useNow } from '../common/useNow';
import { useCompany } from '../session/useCompany';
import { useApiClient } from '../session/useRuntime';
import { useQueueItems } from '../sync/useOutboundQueue';

export function useWeekAppointments(date: LocalDate) {
  const { timezone } = useCompany();
  const weekStart = getWeekStart(date);
  return useAppointments(useMemo(() => getWeekFilter(weekStart, timezone), [weekStart, timezone]));
}

/** `appointments` holds the upcoming ones, soonest first, then the others, latest first. */
export function useContactAppointments(contactId: string) {
  const nowMs = useNow();
  const filter = useMemo(() => ({ contact_id: contactId }), [contactId]);
  const { query, appointments } = useAppointments(filter);
  const upcoming = appointments.filter((item) => isAppointmentOpen(item) && getEndMs(item) > nowMs);
  const others = appointments.filter((item) => !upcoming.includes(item)).reverse();
  return { query, upcoming, appointments: [...upcoming, ...others] };
}

/** Earliest first. Until `query` has data, `appointments` holds only those with a queued change. */
function useAppointments(filter: AppointmentFilter) {
  const query = useQuery(getAppointmentsQuery(useApiClient(), filter));
  const queueItems = useQueueItems();
  const appointments = useMemo(
    () =>
      applyQueueToAppointments(query.data ?? [], queueItems)
        .filter((appointment) => matchesFilter(appointment, filter))
        .sort(compareByStart),
    [query.data, queueItems, filter],
  );
  return { query, appointments };
}

function compareByStart(first: Appointment, second: Appointment): number {
  return (
    getStartMs(first) - getStartMs(second) ||
    first.professional_name.localeCompare(second.professional_name) ||
    first.id.localeCompare(second.id)
  );
}
