import { buildShortNames, findMentionQuery, findMentions, insertMention } from './mentions';

const shortNames = buildShortNames([
  { id: 'reis', name: 'Ana Reis' },
  { id: 'lima', name: 'Ana Lima' },
  { id: 'jose', name: 'José Cole' },
]);

test('uses the full name only where first names are shared', () => {
  expect(shortNames).toEqual({ reis: 'Ana Reis', lima: 'Ana Lima', jose: 'José' });
});

test.each([
  ['@José, @Ana Lima', ['jose', 'lima']],
  ['thanks @jose!', ['jose']],
  ['@Josefina', []],
  ['@Ana', []],
  ['mail@jose.example', []],
])('finds in %j the mentions %j', (text, userIds) => {
  const mentions = findMentions(text, Object.keys(shortNames), shortNames);
  expect(mentions.map(({ userId }) => userId)).toEqual(userIds);
});

test('completes the mention at the cursor and keeps the text after it', () => {
  const text = 'Ask @jo about it';
  expect(insertMention(text, findMentionQuery(text, 7)!, 'José')).toBe('Ask @José about it');
});

test.each(['mail@jo', '@José '])('finds no partial mention at the end of %j', (text) => {
  expect(findMentionQuery(text, text.length)).toBeUndefined();
});
