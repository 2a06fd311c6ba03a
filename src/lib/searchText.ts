const MIN_SUBSTRING_LENGTH = 3;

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

function foldCharacters(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('’', "'");
}
