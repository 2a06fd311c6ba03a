import { getInitials } from './initials';

test.each([
  ['Ana Reis', 'AR'],
  ['  élodie   de la Tour ', 'ÉT'],
  ['@marina.costa', 'M'],
  ['🌸 Mei', 'M'],
  ['+1 415 555 0142', ''],
])('the initials of "%s" are "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
