import { matchesContactSearch } from './contactMatching';

const contact = { name: 'João Pereira', phone: '+5531987650142' };

test.each([
  ['JOAO', true],
  ['(31) 98765', true],
  ['Joana', false],
  ['()', false],
])('search %p matches: %s', (searchText, expected) => {
  expect(matchesContactSearch(contact, searchText)).toBe(expected);
});
