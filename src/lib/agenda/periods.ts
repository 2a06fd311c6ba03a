import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';

import { formatLocalDate, isSameLocalYear, type LocalDate } from '../localDates';
import { convertToLocal } from '../timeZones';

export type Period = { start: string; duration_min: number };

export function getStartMs(period: Period): number {
  return Date.parse(period.start);
}

export function getEndMs(period: Period): number {
  return getStartMs(period) + period.duration_min * millisecondsInMinute;
}

/** Back-to-back periods do not overlap. */
export function arePeriodsOverlapping(first: Period, second: Period): boolean {
  return getStartMs(first) < getEndMs(second) && getStartMs(second) < getEndMs(first);
}

/** Returns "Fri 15 Jan, 14:30". */
export function formatDayAndTime(instant: string | Date, timeZone: string): string {
  const { date, time } = convertToLocal(instant, timeZone);
  return `${formatLocalDate(date, 'EEE d MMM')}, ${time}`;
}

/** Like formatDayAndTime, but "25 Nov 2026, 16:00" in another year than that of `today`. */
export function formatDatedTime(instant: string, timeZone: string, today: LocalDate): string {
  const { date, time } = convertToLocal(instant, timeZone);
  if (isSameLocalYear(date, today)) return formatDayAndTime(instant, timeZone);
  return `${formatLocalDate(date, 'd MMM yyyy')}, ${time}`;
}

/** Returns "09:00–09:45", or "Fri 23:30–Sat 00:30" across midnight. */
export function formatTimeRange(period: Period, timeZone: string): string {
  const start = convertToLocal(period.start, timeZone);
  const end = convertToLocal(getEndMs(period), timeZone);
  if (start.date === end.date) return `${start.time}–${end.time}`;
  if (end.time === '00:00') return `${start.time}–24:00`;
  return [start, end].map(({ date, time }) => `${formatLocalDate(date, 'EEE')} ${time}`).join('–');
}

/** Returns "45 min", "2 h" or "1 h 30 min". */
export function formatMinutes(minuteCount: number): string {
  const hours = Math.floor(minuteCount / minutesInHour);
  const minutes = minuteCount % minutesInHour;
  return [hours && `${hours} h`, minutes && `${minutes} min`].filter(Boolean).join(' ');
}
