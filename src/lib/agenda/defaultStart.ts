import { minutesInDay } from 'date-fns/constants';

import { SLOT_MINUTES } from './timelineLayout';
import {
  addLocalDays,
  formatMinuteOfDay,
  getMinuteOfDay,
  type LocalDate,
  type LocalDateTime,
} from '../localDates';

export const DEFAULT_START_TIME = '09:00';

/** Returns the start to offer for a new appointment on `date`. Today's is never in the past. */
export function getDefaultStart(date: LocalDate, now: LocalDateTime): LocalDateTime {
  if (date !== now.date || now.time < DEFAULT_START_TIME) return { date, time: DEFAULT_START_TIME };
  const nextSlotMinute = (Math.floor(getMinuteOfDay(now.time) / SLOT_MINUTES) + 1) * SLOT_MINUTES;
  return nextSlotMinute < minutesInDay
    ? { date, time: formatMinuteOfDay(nextSlotMinute) }
    : { date: addLocalDays(date, 1), time: DEFAULT_START_TIME };
}
