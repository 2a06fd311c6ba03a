import { formatTimeSpan } from './formatTimeSpan';

test.each([
  [-1, '1m'],
  [9.9, '9m'],
  [60, '1h'],
  [80, '1h 20m'],
  [25.5 * 60, '25h'],
  [50 * 60, '2d'],
])('formats %d minutes as %s', (minuteCount, expected) => {
  expect(formatTimeSpan(minuteCount * 60_000)).toBe(expected);
});
