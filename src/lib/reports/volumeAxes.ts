import { daysInWeek, minutesInHour } from 'date-fns/constants';

import { formatLocalDate, formatMinuteOfDay, type LocalDate } from '../localDates';

const HOUR_TICK_INTERVAL = 6;
const FIRST_HOUR_TICK = 3;

export type VolumeBucket = {
  local_date: LocalDate;
  local_hour: number | null;
  opened_count: number;
};

/** The smallest round number of at least maxCount whose half is an integer. */
export function getAxisMaximum(maxCount: number): number {
  const half = Math.max(1, maxCount / 2);
  const step = Math.ceil(10 ** Math.floor(Math.log10(half)) / 2);
  return 2 * Math.ceil(half / step) * step;
}

export function formatBucket(bucket: VolumeBucket, datePattern = 'EEE d MMM'): string {
  return bucket.local_hour === null
    ? formatLocalDate(bucket.local_date, datePattern)
    : formatMinuteOfDay(bucket.local_hour * minutesInHour);
}

/** Every sixth hour, each day of a week, or each Monday of a longer period. */
export function getTickLabel(bucket: VolumeBucket, bucketCount: number): string | undefined {
  if (bucket.local_hour !== null) {
    const isTick = bucket.local_hour % HOUR_TICK_INTERVAL === FIRST_HOUR_TICK;
    return isTick ? formatBucket(bucket) : undefined;
  }
  const weekday = formatBucket(bucket, 'EEE');
  if (bucketCount <= daysInWeek) return weekday;
  return weekday === 'Mon' ? formatBucket(bucket, 'd MMM') : undefined;
}
