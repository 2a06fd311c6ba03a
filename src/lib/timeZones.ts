import { TZDateMini } from '@date-fns/tz/date/mini';
import { tzOffset } from '@date-fns/tz/tzOffset';
import { addMinutes } from 'date-fns/addMinutes';

import type { LocalDate, LocalDateTime } from './localDates';

type Instant = Date | number | string;

/** Returns what a clock in `timeZone` shows at `instant`. */
export function convertToLocal(instant: Instant, timeZone: string): LocalDateTime {
  const date = new Date(instant);
  const isoText = addMinutes(date, getOffsetMinutes(timeZone, date)).toISOString();
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
}

/** A time that a daylight-saving change skips moves forward by the length of the gap. */
export function convertToInstant({ date, time }: LocalDateTime, timeZone: string): Date {
  const fields = new Date(`${date}T${time}:00Z`);
  if (Number.isNaN(tzOffset(timeZone, fields))) return new Date(`${date}T${time}:00`);
  const zonedDate = new TZDateMini(
    fields.getUTCFullYear(),
    fields.getUTCMonth(),
    fields.getUTCDate(),
    fields.getUTCHours(),
    fields.getUTCMinutes(),
    timeZone,
  );
  return new Date(zonedDate.getTime());
}

/** Returns the ISO timestamp at which `date` begins in `timeZone`. */
export function getDayStart(date: LocalDate, timeZone: string): string {
  return convertToInstant({ date, time: '00:00' }, timeZone).toISOString();
}

/** Returns whether clocks in `timeZone` skip `local` at a daylight-saving change. */
export function isSkippedTime(local: LocalDateTime, timeZone: string): boolean {
  return convertToLocal(convertToInstant(local, timeZone), timeZone).time !== local.time;
}

/** Returns a label such as "New York time", or null if the phone's clock agrees at `instant`. */
export function getTimeZoneLabel(timeZone: string, instant: Instant): string | null {
  const date = new Date(instant);
  if (getOffsetMinutes(timeZone, date) === -date.getTimezoneOffset()) return null;
  return `${timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ')} time`;
}

/** A phone with an old time zone database lacks names such as Europe/Kyiv, and uses its own zone. */
function getOffsetMinutes(timeZone: string, date: Date): number {
  const offsetMinutes = tzOffset(timeZone, date);
  return Number.isNaN(offsetMinutes) ? -date.getTimezoneOffset() : offsetMinutes;
}
