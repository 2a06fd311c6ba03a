import { millisecondsInMinute } from 'date-fns/constants';
import { isSameDay } from 'date-fns/isSameDay';

const MAX_RUN_GAP_MS = 5 * millisecondsInMinute;

export type ThreadEntry<Item> = {
  id: string;
  time: string;
  /** Adjacent entries with the same key form a run. An entry without one stands alone. */
  senderKey?: string;
  /** Counted by the unread divider and the jump-to-latest button. */
  isIncoming?: boolean;
  item: Item;
};

export type RunPosition = { isFirstInRun: boolean; isLastInRun: boolean };
type UnreadRange = { firstId: string; count: number };

export type ThreadRow<Item> =
  | { type: 'day'; key: string; time: string }
  | { type: 'unread'; key: string; count: number }
  | { type: 'entry'; key: string; item: Item; position: RunPosition };

/** `entries` are oldest first. */
export function buildThreadRows<Item>(
  entries: ThreadEntry<Item>[],
  { unread, hasOlderEntries }: { unread?: UnreadRange; hasOlderEntries?: boolean } = {},
): ThreadRow<Item>[] {
  const isJoined = (first?: ThreadEntry<Item>, second?: ThreadEntry<Item>) =>
    Boolean(first && second && second.id !== unread?.firstId && isSameRun(first, second));

  return entries.flatMap((entry, index) => {
    const { id, time, item } = entry;
    const previous = entries[index - 1];
    const rows: ThreadRow<Item>[] = [];
    // The first entry's day may begin on an older page, and a separator that moved would move the list.
    if (previous ? !isSameDay(previous.time, time) : !hasOlderEntries) {
      rows.push({ type: 'day', key: `day-${id}`, time });
    }
    if (id === unread?.firstId) rows.push({ type: 'unread', key: 'unread', count: unread.count });
    const position = {
      isFirstInRun: !isJoined(previous, entry),
      isLastInRun: !isJoined(entry, entries[index + 1]),
    };
    return [...rows, { type: 'entry', key: id, item, position }];
  });
}

export function findUnreadRange(
  entries: ThreadEntry<unknown>[],
  count: number,
): UnreadRange | undefined {
  const [first] = count > 0 ? entries.filter((entry) => entry.isIncoming).slice(-count) : [];
  return first && { firstId: first.id, count };
}

function isSameRun(first: ThreadEntry<unknown>, second: ThreadEntry<unknown>): boolean {
  return (
    first.senderKey !== undefined &&
    first.senderKey === second.senderKey &&
    Math.abs(Date.parse(second.time) - Date.parse(first.time)) <= MAX_RUN_GAP_MS &&
    isSameDay(first.time, second.time)
  );
}
