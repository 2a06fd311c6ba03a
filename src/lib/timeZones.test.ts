import fc from 'fast-check';

import { convertToInstant, convertToLocal, getTimeZoneLabel, isSkippedTime } from './timeZones';

const NEW_YORK = 'America/New_York';

test('converts an instant to the date and time of the zone', () => {
  expect(convertToLocal('2027-01-15T18:45:00Z', 'Asia/Kolkata')).toEqual({
    date: '2027-01-16',
    time: '00:15',
  });
});

test.each([
  ['2027-03-13', '2027-03-13T15:00:00.000Z'],
  ['2027-03-14', '2027-03-14T14:00:00.000Z'],
])('uses the offset of %s around a daylight-saving change', (date, expected) => {
  expect(convertToInstant({ date, time: '10:00' }, NEW_YORK).toISOString()).toBe(expected);
});

test.each([
  ['01:59', false],
  ['02:30', true],
  ['03:00', false],
])('reports whether the spring change skips %s', (time, expected) => {
  expect(isSkippedTime({ date: '2027-03-14', time }, NEW_YORK)).toBe(expected);
});

test('every local time survives a round trip', () => {
  const instants = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2030, 0) });
  const zones = fc.constantFrom('UTC', NEW_YORK, 'America/Santiago', 'Australia/Lord_Howe');
  const property = fc.property(instants, zones, (instant, timeZone) => {
    const local = convertToLocal(instant, timeZone);
    expect(convertToLocal(convertToInstant(local, timeZone), timeZone)).toEqual(local);
  });
  fc.assert(property, { seed: 1 });
});

test("labels a zone that differs from the phone's", () => {
  expect(getTimeZoneLabel('Pacific/Pago_Pago', '2027-01-15T12:00:00Z')).toBe('Pago Pago time');
});

test("has no label for the phone's own zone", () => {
  const phoneTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  expect(getTimeZoneLabel(phoneTimeZone, '2027-01-15T12:00:00Z')).toBeNull();
});

describe('a time zone that the phone does not know', () => {
  const local = { date: '2027-01-15', time: '14:30' };
  const instant = new Date(2027, 0, 15, 14, 30);

  test('shows an instant in the zone of the phone', () => {
    expect(convertToLocal(instant, 'Europe/Unknown')).toEqual(local);
  });

  test('reads a wall-clock time in the zone of the phone', () => {
    expect(convertToInstant(local, 'Europe/Unknown')).toEqual(instant);
  });
});
