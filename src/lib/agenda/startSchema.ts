import { z } from 'zod';

import type { LocalDateTime } from '../localDates';
import { isSkippedTime } from '../timeZones';

// Within the range that the server accepts, in every time zone.
const MIN_DATE = '2000-01-02';
const MAX_DATE = '2099-12-01';

export function createStartSchema(timeZone: string) {
  return z
    .custom<LocalDateTime>()
    .refine(({ date }) => date >= MIN_DATE && date <= MAX_DATE, 'Check the year of this date.')
    .refine(
      (start) => !isSkippedTime(start, timeZone),
      'The clocks go forward on this day and skip this time.',
    );
}
