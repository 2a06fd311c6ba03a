import { useWeekAppointments } from './useAppointments';
import type { Appointment } from '../../api/appointments';
import { arePeriodsOverlapping, getEndMs, type Period } from '../../lib/agenda/periods';
import { convertToLocal } from '../../lib/timeZones';
import { useCompany } from '../session/useCompany';

type Candidate = Period & Partial<Appointment>;

/** The professional's other appointments during `candidate`. It reads the cache, so it works offline. */
export function useOverlaps(candidate: Candidate): Appointment[] {
  const { timezone } = useCompany();
  const startWeek = useWeekAppointments(convertToLocal(candidate.start, timezone).date);
  const endWeek = useWeekAppointments(convertToLocal(getEndMs(candidate), timezone).date);
  if (candidate.status === 'cancelled') return [];
  const appointmentsById = new Map(
    [...startWeek.appointments, ...endWeek.appointments].map((item) => [item.id, item]),
  );
  return [...appointmentsById.values()].filter(
    (other) =>
      other.id !== candidate.id &&
      other.professional_id === candidate.professional_id &&
      other.status !== 'cancelled' &&
      arePeriodsOverlapping(other, candidate),
  );
}
