import { useEffect, useState } from 'react';

import type { ScrollTarget } from './useThreadScroll';

const HIGHLIGHT_DURATION_MS = 1800;

/** The entry that the list has just scrolled to. */
export function useHighlightedId(target: ScrollTarget | undefined): string | undefined {
  const [expiredTarget, setExpiredTarget] = useState<ScrollTarget>();

  useEffect(() => {
    if (!target?.entryId) return;
    const timeout = setTimeout(() => setExpiredTarget(target), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [target]);

  return target === expiredTarget ? undefined : target?.entryId;
}
