import { filterBySearch } from './filterBySearch';
import { getFirstName } from './getFirstName';
import { fillPlaceholders } from './placeholders';
import { normalizeSearchText } from './searchText';

const CONTACT_PLACEHOLDER = /^\{\{ *contact *\}\}[,!:]? *|,? *\{\{ *contact *\}\}/gim;

type Names = { contactName: string; agentName: string };

/** A contact who is known only by a phone number is not addressed by name. */
export function fillQuickReply(body: string, { contactName, agentName }: Names): string {
  const hasName = /\p{L}/u.test(contactName);
  const names = new Map([
    ['contact', getFirstName(contactName)],
    ['agent', getFirstName(agentName)],
  ]);
  const text = hasName ? body : body.replace(CONTACT_PLACEHOLDER, '');
  return fillPlaceholders(text, (name) => names.get(name.toLowerCase()));
}

/** The "/shortcut" that ends at the cursor. A slash inside a word, as in a link, starts none. */
export function findShortcutQuery(text: string, cursorIndex: number) {
  const query = /(?:^|\s)\/([^\s/]*)$/.exec(text.slice(0, cursorIndex))?.[1];
  return query === undefined ? undefined : { query, startIndex: cursorIndex - query.length - 1 };
}

/** Replies whose shortcut starts with `search` come first. */
export function searchQuickReplies<Reply extends { shortcut: string; body: string }>(
  replies: Reply[],
  search: string,
): Reply[] {
  const term = normalizeSearchText(search).replace(/^\//, '');
  const getRank = ({ shortcut }: Reply) => (normalizeSearchText(shortcut).startsWith(term) ? 0 : 1);
  return filterBySearch(replies, term, ({ shortcut, body }) => `${shortcut} ${body}`).sort(
    (first, second) =>
      getRank(first) - getRank(second) || first.shortcut.localeCompare(second.shortcut),
  );
}
