import { groupSegmentsByDate } from './daySegments';

function listSegments(start, duration_min, timeZone = 'UTC') {
  return [...groupSegmentsByDate([{ start, duration_min }], timeZone)].map(([date, [segment]]) => [
    date,
    segment.startMinute,
    segment.endMinute,
  ]);
}

test('splits a period that crosses midnight', () => {
  expect(listSegments('2027-01-15T23:30:00Z', 75)).toEqual([
    ['2027-01-15', 1410, 1440],
    ['2027-01-16', 0, 45],
  ]);
});

test('keeps a period that ends at midnight on one day', () => {
  expect(listSegments('2027-01-15T23:30:00Z', 30)).toEqual([['2027-01-15', 1410, 1440]]);
});

test.each([
  ['2027-03-14', '2027-03-14T14:00:00Z'],
  ['2027-11-07', '2027-11-07T15:00:00Z'],
])('positions 10:00 by the wall clock on %s, when clocks change', (date, start) => {
  expect(listSegments(start, 60, 'America/New_York')).toEqual([[date, 600, 660]]);
});
