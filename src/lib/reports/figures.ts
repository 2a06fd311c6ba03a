import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants';

import { formatLocalDate, type LocalDate } from '../localDates';

const NO_DATA = '—';
const RATING_DECIMAL_COUNT = 1;

const durationUnits = [
  { suffix: 'd', seconds: secondsInDay, minorSuffix: 'h', minorSeconds: secondsInHour },
  { suffix: 'h', seconds: secondsInHour, minorSuffix: 'm', minorSeconds: secondsInMinute },
  { suffix: 'm', seconds: secondsInMinute, minorSuffix: 's', minorSeconds: 1 },
];

/** "42s", "4m 12s", "1h 38m" or "2d 3h". */
export function formatAverageDuration(averageSeconds: number | null): string {
  if (averageSeconds === null) return NO_DATA;
  const seconds = Math.round(averageSeconds);
  const unit = durationUnits.find((candidate) => seconds >= candidate.seconds);
  if (!unit) return `${seconds}s`;
  const majorPart = `${Math.floor(seconds / unit.seconds)}${unit.suffix}`;
  const minorCount = Math.floor((seconds % unit.seconds) / unit.minorSeconds);
  return minorCount === 0 ? majorPart : `${majorPart} ${minorCount}${unit.minorSuffix}`;
}

export function roundRating(rating: number): number {
  const scale = 10 ** RATING_DECIMAL_COUNT;
  return Math.round(rating * scale) / scale;
}

export function formatRating(rating: number | null): string {
  return rating === null ? NO_DATA : roundRating(rating).toFixed(RATING_DECIMAL_COUNT);
}

/** "Wed 13 Jan", "7–13 Jan" or "15 Dec–13 Jan". */
export function formatDateRange(firstDate: LocalDate, lastDate: LocalDate): string {
  if (firstDate === lastDate) return formatLocalDate(lastDate, 'EEE d MMM');
  const isSameMonth = firstDate.slice(0, 7) === lastDate.slice(0, 7);
  const start = formatLocalDate(firstDate, isSameMonth ? 'd' : 'd MMM');
  return `${start}–${formatLocalDate(lastDate, 'd MMM')}`;
}
