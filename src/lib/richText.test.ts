import fc from 'fast-check';

import { collapseSpans } from './collapseSpans';
import { parseRichText, removeFormatting } from './richText';

const listUrls = (text: string) => parseRichText(text).flatMap((span) => span.url ?? []);

test.each([
  ['*a b*', ['bold']],
  ['_a b_', ['italic']],
  ['~a b~', ['strikethrough']],
  ['`a b`', ['monospace']],
  ['```a b```', ['monospace']],
  ['*_a b_*', ['bold', 'italic']],
])('formats %s as %j', (text, formats) => {
  expect(parseRichText(text)).toEqual([{ text: 'a b', formats }]);
});

test.each(['2*3*4', 'snake_case_name', 'ação_é_boa', '* a *', '*a\nb*', '**', '~5 to ~10'])(
  'leaves %j unformatted',
  (text) => {
    expect(parseRichText(text)).toEqual([{ text, formats: [] }]);
  },
);

test('ignores markers inside code', () => {
  expect(parseRichText('`*a*`')).toEqual([{ text: '*a*', formats: ['monospace'] }]);
});

test.each([
  ['See https://example.com/a.', 'https://example.com/a'],
  ['(www.example.com)', 'https://www.example.com'],
  ['https://example.com/Tooth_(human)', 'https://example.com/Tooth_(human)'],
  ['https://example.com/_a_/b', 'https://example.com/_a_/b'],
  ['*https://example.com*', 'https://example.com'],
  ['https://example.com/\u202emoc.knab', 'https://example.com/'],
  ['Write to ana_reis@example.com.', 'mailto:ana_reis@example.com'],
])('finds the link in %j', (text, url) => {
  expect(listUrls(text)).toEqual([url]);
});

test.each(['javascript:alert(1)', 'file:///notes.txt', 'ansero://settings', 'https://'])(
  'does not link %s',
  (text) => {
    expect(listUrls(text)).toEqual([]);
  },
);

test('drops no character other than markers', () => {
  const parts = fc.constantFrom('*', '_', '~', '`', ' ', '\n', 'a', '😀', 'www.a.io', 'a@b.io');
  const removeMarkers = (text: string) => text.replace(/[*_~`]/g, '');
  const property = fc.property(fc.string({ unit: parts, maxLength: 30 }), (text) => {
    expect(removeMarkers(removeFormatting(text))).toBe(removeMarkers(text));
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

describe('collapseSpans', () => {
  const buildLines = (count: number) => Array(count).fill('line').join('\n');

  test('keeps a text of 14 lines whole', () => {
    expect(collapseSpans(parseRichText(buildLines(14)))).toBeUndefined();
  });

  test('cuts a text of 15 lines to 12', () => {
    expect(collapseSpans(parseRichText(buildLines(15)))).toMatchObject([{ text: buildLines(12) }]);
  });

  test('keeps the full address of a link that it cuts', () => {
    const url = `https://example.com/${'a'.repeat(900)}`;
    expect(collapseSpans(parseRichText(url))).toMatchObject([{ url, text: url.slice(0, 432) }]);
  });
});
