import type { TextSpan } from './richText';

/** A line of a bubble holds about 36 characters, and breaks at a space if it has one. */
const LINE_PATTERN = /.{1,36}$|.{0,36}\s|.{36}/gu;
const COLLAPSED_LINE_COUNT = 12;
/** Collapsing fewer lines than this would save less space than "Read more" takes. */
const MIN_HIDDEN_LINE_COUNT = 3;

/**
 * The start of a long text, or undefined for a text that is shown whole. Lines are estimated, not
 * measured, so that a list row has its final height on its first layout.
 */
export function collapseSpans(spans: TextSpan[]): TextSpan[] | undefined {
  const text = spans.map((span) => span.text).join('');
  const lines = [...text.matchAll(LINE_PATTERN)];
  if (lines.length < COLLAPSED_LINE_COUNT + MIN_HIDDEN_LINE_COUNT) return undefined;

  let remainingLength = text.slice(0, lines[COLLAPSED_LINE_COUNT]?.index).trimEnd().length;
  return spans.flatMap((span) => {
    const visibleText = span.text.slice(0, remainingLength);
    remainingLength -= visibleText.length;
    return visibleText ? { ...span, text: visibleText } : [];
  });
}
