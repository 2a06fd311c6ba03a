import { formatSendTime, isTooSoon, listSchedulePresets } from './scheduling';

const WEDNESDAY_MS = Date.parse('2027-01-13T10:42:30Z');

test('places the mornings in the company’s time zone across a clock change', () => {
  const presets = listSchedulePresets(Date.parse('2027-03-13T02:30:10Z'), 'America/New_York');

  expect(presets.map(({ instant }) => instant.toISOString())).toEqual([
    '2027-03-13T03:30:00.000Z',
    '2027-03-13T14:00:00.000Z',
    '2027-03-15T13:00:00.000Z',
  ]);
});

test('omits Monday morning on a Sunday', () => {
  const presets = listSchedulePresets(Date.parse('2027-01-17T12:00:00Z'), 'UTC');

  expect(presets.map(({ id }) => id)).toEqual(['hour', 'tomorrow']);
});

test.each([
  [119_000, true],
  [120_000, false],
])('a delay of %i ms is too soon: %s', (delayMs, expected) => {
  expect(isTooSoon(new Date(WEDNESDAY_MS + delayMs), WEDNESDAY_MS)).toBe(expected);
});

test.each([
  ['2027-01-19T09:00:00Z', 'Tue 09:00'],
  ['2027-01-20T09:00:00Z', '20 Jan 09:00'],
])('formats %s as %s', (instant, expected) => {
  jest.setSystemTime(WEDNESDAY_MS);

  expect(formatSendTime(instant, 'UTC')).toBe(expected);
});
