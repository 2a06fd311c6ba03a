import { findMatchRange } from './searchText';

test.each([
  ['João Silva', 'joao', 'João'],
  ['Joa\u0303o Silva', 'JOÃ', 'Joa\u0303'],
  ['Joao', 'joão', 'Joao'],
  ['😀 Here’s the ﬁle', "here's the file", 'Here’s the ﬁle'],
  ['See  you\nFriday', ' you friday ', 'you\nFriday'],
  ['Price (with tax)?', '(with', '(with'],
  ['Marina Reis', 'r', 'R'],
  ['明日の予約', '予約', '予約'],
])('in %j, %j matches %j', (text, query, expected) => {
  expect(text.slice(...(findMatchRange(text, query) ?? [0, 0]))).toBe(expected);
});

test.each(['ri', 'marine', '  '])('%j does not match "Marina"', (query) => {
  expect(findMatchRange('Marina', query)).toBeUndefined();
});
