import { addDays } from 'date-fns/addDays';
import { daysInWeek, minutesInHour } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

/** A calendar date without a time zone, as `yyyy-MM-dd`. String order is date order. */
export type LocalDate = string;
/** A wall-clock time without a time zone, as `HH:mm`. */
export type LocalTime = string;
export type LocalDateTime = { date: LocalDate; time: LocalTime };

export const LOCAL_DATE_PATTERN = 'yyyy-MM-dd';

export function formatLocalDate(date: LocalDate, pattern: string): string {
  return format(parseISO(date), pattern);
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return format(addDays(parseISO(date), dayCount), LOCAL_DATE_PATTERN);
}

export function isSameLocalYear(first: LocalDate, second: LocalDate): boolean {
  return first.slice(0, 4) === second.slice(0, 4);
}

/** Returns the Monday on or before `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  return format(startOfISOWeek(parseISO(date)), LOCAL_DATE_PATTERN);
}

export function listWeekDates(weekStart: LocalDate): LocalDate[] {
  return Array.from({ length: daysInWeek }, (_, index) => addLocalDays(weekStart, index));
}

export function getMinuteOfDay(time: LocalTime): number {
  return Number(time.slice(0, 2)) * minutesInHour + Number(time.slice(3));
}

export function formatMinuteOfDay(minute: number): LocalTime {
  return [Math.floor(minute / minutesInHour), minute % minutesInHour]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}
