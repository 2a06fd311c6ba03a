import { fillQuickReply, findShortcutQuery, searchQuickReplies } from './quickReplies';

test.each([
  ['Marina Costa', 'Hi Marina, I’m Bea {{other}}'],
  ['$&a', 'Hi $&a, I’m Bea {{other}}'],
  ['+1 415-555-0142', 'Hi, I’m Bea {{other}}'],
])('fills in a contact named %s', (contactName, expected) => {
  const body = 'Hi {{contact}}, I’m {{ Agent }} {{other}}';

  expect(fillQuickReply(body, { contactName, agentName: 'Bea Novak' })).toBe(expected);
});

test('drops the comma after a leading name that is unknown', () => {
  const names = { contactName: '+1 415-555-0142', agentName: 'Bea Novak' };

  expect(fillQuickReply('{{contact}}, I’m on it', names)).toBe('I’m on it');
});

test.each([
  ['/', { query: '', startIndex: 0 }],
  ['Sure. /hou', { query: 'hou', startIndex: 6 }],
  ['https://lumen.example/hou', undefined],
  ['/hours and more', undefined],
])('finds the shortcut at the end of "%s"', (text, expected) => {
  expect(findShortcutQuery(text, text.length)).toEqual(expected);
});

test('ranks a shortcut match first, ignoring case and accents', () => {
  const textMatch = { shortcut: 'address', body: 'Beside the cafe' };
  const shortcutMatch = { shortcut: 'café', body: 'Downstairs' };
  const replies = [textMatch, { shortcut: 'hours', body: '8 to 18' }, shortcutMatch];

  expect(searchQuickReplies(replies, '/CAFE')).toEqual([shortcutMatch, textMatch]);
});
