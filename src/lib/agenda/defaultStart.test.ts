import { getDefaultStart } from './defaultStart';

const TODAY = '2027-01-13';
const TOMORROW = '2027-01-14';

test.each([
  [TOMORROW, '10:42', { date: TOMORROW, time: '09:00' }],
  [TODAY, '07:10', { date: TODAY, time: '09:00' }],
  [TODAY, '10:42', { date: TODAY, time: '11:00' }],
  [TODAY, '23:40', { date: TOMORROW, time: '09:00' }],
])('offers a start on %s when it is %s today', (date, time, expected) => {
  expect(getDefaultStart(date, { date: TODAY, time })).toEqual(expected);
});
