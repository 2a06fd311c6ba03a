import { format } from 'date-fns/format';

export function formatTime(date: Date | string | number): string {
  return format(date, 'HH:mm');
}
