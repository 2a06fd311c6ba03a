import { useState } from 'react';

/**
 * The cursor of an input that holds `text`. Until the input reports a selection for a new text, the
 * cursor is taken to keep its distance from the end, as it does after typing or a completion.
 */
export function useCursorIndex(text: string) {
  const [cursor, setCursor] = useState<{ index: number; textLength?: number }>({
    index: text.length,
  });
  // A selection can be reported in the same batch as its text, so its length is recorded on render.
  if (cursor.textLength === undefined) setCursor({ ...cursor, textLength: text.length });

  const endDistance = Math.max((cursor.textLength ?? text.length) - cursor.index, 0);
  const cursorIndex = Math.max(text.length - endDistance, 0);
  return [cursorIndex, (index: number) => setCursor({ index })] as const;
}
