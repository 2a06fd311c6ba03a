import { isSamePhone, matchesContactSearch } from './contactMatching';

const contact = { name: 'João Pereira', phone: '+5531987650142' };

test.each(['+55 31 98765-0142', '(31) 98765-0142', '031 98765 0142', '0055 31987650142'])(
  'treats %p as the stored phone',
  (phone) => {
    expect(isSamePhone(contact.phone, phone)).toBe(true);
  },
);

test.each(['(21) 98765-0142', '0142', null])('treats %p as another phone', (phone) => {
  expect(isSamePhone(contact.phone, phone)).toBe(false);
});

test.each([
  ['JOAO', true],
  ['(31) 98765', true],
  ['Joana', false],
  ['()', false],
])('search %p matches: %s', (searchText, expected) => {
  expect(matchesContactSearch(contact, searchText)).toBe(expected);
});
