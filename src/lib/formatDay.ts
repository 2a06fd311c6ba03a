import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

const relativeDays: Partial<Record<number, string>> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

export function formatDay(date: Date | string, now: Date | number): string {
  const pattern = isSameYear(date, now) ? 'EEEE d MMMM' : 'd MMMM yyyy';
  return relativeDays[differenceInCalendarDays(date, now)] ?? format(date, pattern);
}
