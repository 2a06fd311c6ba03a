export type TextFormat = 'bold' | 'italic' | 'strikethrough' | 'monospace' | 'mention';
export type TextSpan = { text: string; formats: TextFormat[]; url?: string };

/** A part of the text inside which `*`, `_` and `~` have no meaning. */
type Token = TextSpan & { start: number; end: number };

const markerFormats = { '*': 'bold', _: 'italic', '~': 'strikethrough' } as const;

const CODE_PATTERN = /```([^`]+)```|`([^`\n]+)`/g;
// Direction overrides are excluded because they can make a link read as another address.
const LINK_PATTERN = /\b(?:https?:\/\/|www\.)\w[^\s<>"\u202a-\u202e\u2066-\u2069]*/gi;
const EMAIL_PATTERN = /[a-z\d][\w.+-]{0,63}@[a-z\d-]{1,63}(?:\.[a-z\d-]{2,63})+/gi;
const MARKER_PATTERN = /(?<![\p{L}\p{N}])([*_~])(?!\s|\1)((?:(?!\1).)+)(?<!\s)\1(?![\p{L}\p{N}])/u;
const TRAILING_PUNCTUATION = `.,;:!?'’”*_~]`;

/** Parses WhatsApp's formatting, web links and e-mail addresses. */
export function parseRichText(
  text: string,
  mentions: { start: number; end: number }[] = [],
): TextSpan[] {
  const mentionTokens = mentions.map(({ start, end }) =>
    buildToken(start, text.slice(start, end), { formats: ['mention'] }),
  );
  const tokens = removeOverlaps([...findTokens(text), ...mentionTokens]);
  const maskedText = tokens.reduce(
    (result, { start, end }) =>
      result.slice(0, start) + 'x'.repeat(end - start) + result.slice(end),
    text,
  );

  function splitAtTokens(start: number, end: number, formats: TextFormat[]): TextSpan[] {
    const spans: TextSpan[] = [];
    let index = start;
    for (const token of tokens.filter((item) => item.start >= start && item.end <= end)) {
      spans.push({ text: text.slice(index, token.start), formats });
      spans.push({ text: token.text, url: token.url, formats: [...formats, ...token.formats] });
      index = token.end;
    }
    return [...spans, { text: text.slice(index, end), formats }];
  }

  function parseRange(start: number, end: number, formats: TextFormat[]): TextSpan[] {
    const spans: TextSpan[] = [];
    let index = start;
    let match: RegExpExecArray | null;
    while ((match = MARKER_PATTERN.exec(maskedText.slice(index, end)))) {
      const markerIndex = index + match.index;
      const format = markerFormats[match[1] as keyof typeof markerFormats];
      spans.push(...splitAtTokens(index, markerIndex, formats));
      index = markerIndex + match[0].length;
      spans.push(...parseRange(markerIndex + 1, index - 1, [...formats, format]));
    }
    return [...spans, ...splitAtTokens(index, end, formats)];
  }

  return parseRange(0, text.length, []).filter((span) => span.text);
}

export function removeFormatting(text: string): string {
  return parseRichText(text)
    .map((span) => span.text)
    .join('');
}

function findTokens(text: string): Token[] {
  return [
    ...Array.from(text.matchAll(CODE_PATTERN), (match) =>
      buildToken(match.index, match[0], { text: match[1] ?? match[2], formats: ['monospace'] }),
    ),
    ...Array.from(text.matchAll(LINK_PATTERN), (match) => {
      const link = trimLink(match[0]);
      return buildToken(match.index, link, { url: /^www/i.test(link) ? `https://${link}` : link });
    }),
    ...Array.from(text.matchAll(EMAIL_PATTERN), (match) =>
      buildToken(match.index, match[0], { url: `mailto:${match[0]}` }),
    ),
  ];
}

function buildToken(start: number, source: string, fields: Partial<TextSpan>): Token {
  return { start, end: start + source.length, text: source, formats: [], ...fields };
}

/** Punctuation after a link belongs to the sentence, except a parenthesis that the link opened. */
function trimLink(link: string): string {
  const punctuation = link.includes('(') ? TRAILING_PUNCTUATION : `${TRAILING_PUNCTUATION})`;
  let length = link.length;
  while (punctuation.includes(link.charAt(length - 1))) length -= 1;
  return link.slice(0, length);
}

function removeOverlaps(tokens: Token[]): Token[] {
  const result: Token[] = [];
  for (const token of tokens.sort((first, second) => first.start - second.start)) {
    if (token.start >= (result.at(-1)?.end ?? 0)) result.push(token);
  }
  return result;
}
