import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { addLocalDays, formatLocalDate, getWeekStart, type LocalDate } from './localDates';
import { convertToInstant, convertToLocal } from './timeZones';

const MIN_DELAY_MS = 2 * millisecondsInMinute;
const MORNING_TIME = '09:00';
const UNAMBIGUOUS_WEEKDAY_COUNT = 6;

export const TOO_SOON_MESSAGE = 'Pick a time at least 2 minutes from now.';

export type SchedulePreset = { id: 'hour' | 'tomorrow' | 'monday'; label: string; instant: Date };

export function listSchedulePresets(nowMs: number, timeZone: string): SchedulePreset[] {
  const today = convertToLocal(nowMs, timeZone).date;
  const tomorrow = addLocalDays(today, 1);
  const monday = addLocalDays(getWeekStart(today), 7);
  const getMorning = (date: LocalDate) => convertToInstant({ date, time: MORNING_TIME }, timeZone);
  const presets: SchedulePreset[] = [
    { id: 'hour', label: 'In 1 hour', instant: getDefaultSendTime(nowMs) },
    { id: 'tomorrow', label: 'Tomorrow morning', instant: getMorning(tomorrow) },
  ];
  if (monday === tomorrow) return presets;
  return [...presets, { id: 'monday', label: 'Monday morning', instant: getMorning(monday) }];
}

/** One hour after the start of the current minute. */
export function getDefaultSendTime(nowMs: number): Date {
  return new Date(nowMs - (nowMs % millisecondsInMinute) + millisecondsInHour);
}

export function isTooSoon(instant: Date | string, nowMs: number): boolean {
  return new Date(instant).getTime() < nowMs + MIN_DELAY_MS;
}

/** Returns "Thu 09:00" within the coming week, and otherwise "28 Jan 09:00". */
export function formatSendTime(instant: Date | string, timeZone: string): string {
  const { date, time } = convertToLocal(instant, timeZone);
  const today = convertToLocal(Date.now(), timeZone).date;
  const isThisWeek = date >= today && date <= addLocalDays(today, UNAMBIGUOUS_WEEKDAY_COUNT);
  return `${formatLocalDate(date, isThisWeek ? 'EEE' : 'd MMM')} ${time}`;
}

export function formatUpcomingDay(date: LocalDate, today: LocalDate): string {
  if (date === today) return 'Today';
  return date === addLocalDays(today, 1) ? 'Tomorrow' : formatLocalDate(date, 'EEEE');
}
