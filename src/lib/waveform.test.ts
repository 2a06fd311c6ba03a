import { convertDecibelsToLevel, resampleLevels } from './waveform';

test.each([
  [[10, 90, 30, 20], 2, [90, 30]],
  [[10, 90], 4, [10, 10, 90, 90]],
  [[], 2, [0, 0]],
])('resamples %j to %i bars', (levels, barCount, expectedLevels) => {
  expect(resampleLevels(levels, barCount)).toEqual(expectedLevels);
});

test.each([
  [0, 100],
  [-25, 50],
  [-160, 0],
  [undefined, 0],
])('converts %s dB to level %i', (decibels, expectedLevel) => {
  expect(convertDecibelsToLevel(decibels)).toBe(expectedLevel);
});
