import { formatListTime } from './formatListTime';

test.each([
  ['2027-01-13T00:05', '00:05'],
  ['2027-01-12T23:55', 'Yesterday'],
  ['2027-01-07T12:00', 'Thu'],
  ['2027-01-06T12:00', '6 Jan'],
  ['2026-12-28T12:00', '28 Dec 2026'],
])('formats %s as %s', (date, expected) => {
  expect(formatListTime(date, Date.parse('2027-01-13T10:42'))).toBe(expected);
});
