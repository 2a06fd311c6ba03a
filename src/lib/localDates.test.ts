import { addLocalDays, formatMinuteOfDay, getMinuteOfDay, getWeekStart } from './localDates';

test('adds days across the end of a year', () => {
  expect(addLocalDays('2026-12-31', 2)).toBe('2027-01-02');
});

test.each(['2027-01-11', '2027-01-13', '2027-01-17'])('starts the week of %s on Monday', (date) => {
  expect(getWeekStart(date)).toBe('2027-01-11');
});

test.each([
  ['00:00', 0],
  ['09:05', 545],
  ['23:59', 1439],
])('converts %s to and from minute %d', (time, minute) => {
  expect([getMinuteOfDay(time), formatMinuteOfDay(minute)]).toEqual([minute, time]);
});
