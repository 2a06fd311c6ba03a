import { getAxisMaximum } from './volumeAxes';

test.each([
  [0, 2],
  [3, 4],
  [20, 20],
  [21, 30],
  [47, 50],
  [1234, 1300],
])('rounds a maximum count of %p up to %p', (maxCount, expected) => {
  expect(getAxisMaximum(maxCount)).toBe(expected);
});
