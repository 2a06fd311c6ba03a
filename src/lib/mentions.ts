import { getFirstName } from './getFirstName';
import { normalizeSearchText } from './searchText';

type Person = { id: string; name: string };

/** By user id: the first name, or the full name where two people share the first. */
export type ShortNames = Partial<Record<string, string>>;
export type Mention = { userId: string; start: number; end: number };
type MentionQuery = { query: string; start: number; end: number };

const MENTION_START_PATTERN = /(?<![\p{L}\p{N}])@/gu;
const MENTION_QUERY_PATTERN = /(?<![\p{L}\p{N}])@([^\s@]*)$/u;
const WORD_CHARACTER_PATTERN = /[\p{L}\p{N}]/u;

export function buildShortNames(people: Person[]): ShortNames {
  const keys = people.map(({ name }) => normalizeSearchText(getFirstName(name)));
  const sharedKeys = new Set<string | undefined>(
    keys.filter((key, index) => keys.indexOf(key) !== index),
  );
  return Object.fromEntries(
    people.map(({ id, name }, index) => [
      id,
      sharedKeys.has(keys[index]) ? name : getFirstName(name),
    ]),
  );
}

/** Finds "@" followed by the short name of one of `userIds`, ignoring case and accents. */
export function findMentions(text: string, userIds: string[], shortNames: ShortNames): Mention[] {
  const people = userIds
    .map((id) => ({ id, name: shortNames[id] ?? '' }))
    .filter(({ name }) => name)
    .sort((first, second) => second.name.length - first.name.length);

  return [...text.matchAll(MENTION_START_PATTERN)].flatMap(({ index: start }) => {
    const rest = text.slice(start + 1);
    const person = people.find(
      ({ name }) =>
        normalizeSearchText(rest.slice(0, name.length)) === normalizeSearchText(name) &&
        !WORD_CHARACTER_PATTERN.test(rest.charAt(name.length)),
    );
    return person ? { userId: person.id, start, end: start + 1 + person.name.length } : [];
  });
}

export function listMentionedIds(mentions: Mention[]): string[] {
  return [...new Set(mentions.map(({ userId }) => userId))];
}

/** The non-empty parts that make up `text`, in order. */
export function splitAtMentions(text: string, mentions: Mention[]) {
  const boundaries = [0, ...mentions.flatMap(({ start, end }) => [start, end])];
  return boundaries
    .map((start, index) => ({
      text: text.slice(start, boundaries[index + 1]),
      isMention: index % 2 === 1,
    }))
    .filter((part) => part.text);
}

/** The partial mention that ends at the cursor. */
export function findMentionQuery(text: string, cursorIndex: number): MentionQuery | undefined {
  const match = MENTION_QUERY_PATTERN.exec(text.slice(0, cursorIndex));
  if (!match) return undefined;
  return { query: match[1] ?? '', start: match.index, end: match.index + match[0].length };
}

export function matchesMentionQuery(name: string, query: string): boolean {
  return ` ${normalizeSearchText(name)}`.includes(` ${normalizeSearchText(query)}`);
}

export function insertMention(text: string, { start, end }: MentionQuery, name: string): string {
  return `${text.slice(0, start)}@${name} ${text.slice(end).replace(/^ /, '')}`;
}
