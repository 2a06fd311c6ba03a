import { formatAverageDuration, formatDateRange, formatRating } from './figures';

test.each([
  [null, '—'],
  [0.2, '0s'],
  [59.6, '1m'],
  [252, '4m 12s'],
  [3600, '1h'],
  [5910, '1h 38m'],
  [183_600, '2d 3h'],
])('formats %p seconds as %p', (seconds, expected) => {
  expect(formatAverageDuration(seconds)).toBe(expected);
});

test.each([
  [null, '—'],
  [5, '5.0'],
  [4.35, '4.4'],
])('formats rating %p as %p', (rating, expected) => {
  expect(formatRating(rating)).toBe(expected);
});

test.each([
  ['2027-01-13', 'Wed 13 Jan'],
  ['2027-01-07', '7–13 Jan'],
  ['2026-12-15', '15 Dec–13 Jan'],
])('formats the range from %s to 13 January as %p', (firstDate, expected) => {
  expect(formatDateRange(firstDate, '2027-01-13')).toBe(expected);
});
