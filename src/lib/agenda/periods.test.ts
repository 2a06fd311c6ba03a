import { arePeriodsOverlapping, formatDatedTime, formatMinutes, formatTimeRange } from './periods';

test.each([
  ['2027-01-15T09:29:00Z', true],
  ['2027-01-15T09:30:00Z', false],
  ['2027-01-15T08:30:00Z', false],
])('reports whether 30 minutes from %s overlap 09:00–09:30', (start, expected) => {
  const booked = { start: '2027-01-15T09:00:00Z', duration_min: 30 };

  expect(arePeriodsOverlapping(booked, { start, duration_min: 30 })).toBe(expected);
});

test.each([
  [15, '23:30–23:45'],
  [30, '23:30–24:00'],
  [60, 'Fri 23:30–Sat 00:30'],
])('formats %d minutes from 23:30 as %s', (duration_min, expected) => {
  expect(formatTimeRange({ start: '2027-01-15T23:30:00Z', duration_min }, 'UTC')).toBe(expected);
});

test.each([
  [45, '45 min'],
  [120, '2 h'],
  [90, '1 h 30 min'],
])('formats %d minutes as %s', (minuteCount, expected) => {
  expect(formatMinutes(minuteCount)).toBe(expected);
});

test.each([
  ['2027-01-15T14:30:00Z', 'Fri 15 Jan, 14:30'],
  ['2026-11-25T16:00:00Z', '25 Nov 2026, 16:00'],
])('names the year of %s only if it is not the current one', (instant, expected) => {
  expect(formatDatedTime(instant, 'UTC', '2027-01-13')).toBe(expected);
});
