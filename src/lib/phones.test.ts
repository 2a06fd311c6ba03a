import { isSamePhone, matchesPhone } from './phones';

const STORED_PHONE = '+5531987650142';

test.each(['+55 31 98765-0142', '(31) 98765-0142', '031 98765 0142', '0055 31987650142'])(
  'treats %p as the stored phone',
  (phone) => {
    expect(isSamePhone(STORED_PHONE, phone)).toBe(true);
  },
);

test.each(['(21) 98765-0142', '0142', null])('treats %p as another phone', (phone) => {
  expect(isSamePhone(STORED_PHONE, phone)).toBe(false);
});

test.each([
  ['(31) 98765-0142', true],
  ['031 98765 0142', true],
  ['142', false],
  ['invoice 98765', false],
])('phone query %j matches: %j', (query, expected) => {
  expect(matchesPhone(STORED_PHONE, query)).toBe(expected);
});
