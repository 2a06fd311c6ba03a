import { minutesInDay } from 'date-fns/constants';

import { getEndMs, type Period } from './periods';
import { addLocalDays, getMinuteOfDay, type LocalDate } from '../localDates';
import { convertToLocal } from '../timeZones';

/** The part of `item` that falls on one day, in wall-clock minutes since midnight. */
export type DaySegment<Item> = { item: Item; startMinute: number; endMinute: number };

/** An item that crosses midnight has a segment on each of its days. */
export function groupSegmentsByDate<Item extends Period>(
  items: readonly Item[],
  timeZone: string,
): Map<LocalDate, DaySegment<Item>[]> {
  const segmentsByDate = new Map<LocalDate, DaySegment<Item>[]>();
  for (const item of items) {
    const start = convertToLocal(item.start, timeZone);
    const lastMinute = convertToLocal(getEndMs(item) - 1, timeZone);
    for (let date = start.date; ; date = addLocalDays(date, 1)) {
      const isLastDate = date >= lastMinute.date;
      const segments = segmentsByDate.get(date) ?? [];
      segments.push({
        item,
        startMinute: date === start.date ? getMinuteOfDay(start.time) : 0,
        endMinute: isLastDate ? getMinuteOfDay(lastMinute.time) + 1 : minutesInDay,
      });
      segmentsByDate.set(date, segments);
      if (isLastDate) break;
    }
  }
  return segmentsByDate;
}
