import { buildThreadRows, findUnreadRange, type ThreadEntry, type ThreadRow } from './threadRows';

function buildEntry(id: string, time: string, senderKey = 'customer'): ThreadEntry<string> {
  return { id, item: id, time: `2026-03-${time}`, senderKey, isIncoming: senderKey === 'customer' };
}

/** Brackets enclose each run. */
function formatRows(rows: ThreadRow<string>[]): string {
  const formatRow = (row: ThreadRow<string>) =>
    row.type === 'entry'
      ? `${row.position.isFirstInRun ? '[' : ''}${row.item}${row.position.isLastInRun ? ']' : ''}`
      : row.type;
  return rows.map(formatRow).join(' ');
}

const first = buildEntry('a', '10T23:50');

test.each([
  ['joins messages five minutes apart', buildEntry('b', '10T23:55'), 'day [a b]'],
  ['separates messages six minutes apart', buildEntry('b', '10T23:56'), 'day [a] [b]'],
  ['separates senders', buildEntry('b', '10T23:51', 'agent'), 'day [a] [b]'],
  ['separates days', buildEntry('b', '11T00:01'), 'day [a] day [b]'],
])('%s', (_title, second, expected) => {
  expect(formatRows(buildThreadRows([first, second]))).toBe(expected);
});

test('omits the first day separator while older entries may precede it', () => {
  expect(formatRows(buildThreadRows([first], { hasOlderEntries: true }))).toBe('[a]');
});

test('puts the unread divider before the oldest unread incoming entry', () => {
  const entries = [
    first,
    buildEntry('b', '10T23:51'),
    buildEntry('c', '10T23:52', 'agent'),
    buildEntry('d', '10T23:53'),
  ];
  const rows = buildThreadRows(entries, { unread: findUnreadRange(entries, 2) });
  expect(formatRows(rows)).toBe('day [a] unread [b] [c] [d]');
});

test('finds no unread range for a count of zero', () => {
  expect(findUnreadRange([first], 0)).toBeUndefined();
});
