import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

import { formatTime } from './formatTime';

/** "10:40", "Yesterday", "Mon", "3 Jan" or "3 Jan 2025". */
export function formatListTime(date: string, now: number = Date.now()): string {
  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount <= 0) return formatTime(date);
  if (dayCount === 1) return 'Yesterday';
  if (dayCount < 7) return format(date, 'EEE');
  return format(date, isSameYear(date, now) ? 'd MMM' : 'd MMM yyyy');
}
