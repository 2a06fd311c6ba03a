const MIN_SUBSTRING_LENGTH = 3;
const MIN_PHONE_DIGIT_COUNT = 4;
// Includes the dashes and direction marks of a number copied from the phone's address book.
const PHONE_QUERY = /^[\d\s+().\-\u2010-\u2015\u202a-\u202e]+$/;

/** Like the server's search, ignores case, accents and the style of apostrophes. */
export function normalizeSearchText(text: string): string {
  return foldCharacters(text).replace(/\s+/g, ' ').trim();
}

/** The first match of `query`, as indexes into `text`. One or two letters match only a word's start. */
export function findMatchRange(text: string, query: string): [number, number] | undefined {
  const term = normalizeSearchText(query);
  if (!term || !normalizeSearchText(text).includes(term)) return undefined;

  // Folding changes lengths, so each folded code unit records the index of its source character.
  let foldedText = ' ';
  const sourceIndexes = [0];
  for (const { 0: character, index } of text.matchAll(/\s+|./gu)) {
    const folded = character.trim() ? foldCharacters(character) : ' ';
    foldedText += folded;
    sourceIndexes.push(...Array<number>(folded.length).fill(index));
  }

  const prefix = term.length < MIN_SUBSTRING_LENGTH && /^\w+$/.test(term) ? ' ' : '';
  const matchIndex = foldedText.indexOf(prefix + term);
  if (matchIndex < 0) return undefined;
  const startIndex = matchIndex + prefix.length;
  return [sourceIndexes[startIndex] ?? 0, sourceIndexes[startIndex + term.length] ?? text.length];
}

/** Matches an E.164 `phone` however `query` is punctuated, with or without a trunk prefix. */
export function matchesPhone(phone: string | null, query: string): boolean {
  const digits = query.replace(/\D/g, '').replace(/^0+/, '');
  const isPhoneQuery = PHONE_QUERY.test(query) && digits.length >= MIN_PHONE_DIGIT_COUNT;
  return isPhoneQuery && phone !== null && phone.includes(digits);
}

function foldCharacters(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('’', "'");
}
