import { formatContactCount } from './formatContactCount';

test.each([
  [1, '1 person'],
  [9999, '9,999 people'],
  [10_000, '9,999+ people'],
])('formats a count of %d as "%s"', (count, expectedText) => {
  expect(formatContactCount(count)).toBe(expectedText);
});
