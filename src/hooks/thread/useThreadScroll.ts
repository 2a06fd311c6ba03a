import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { ThreadEntry, ThreadRow } from '../../lib/threadRows';

const END_DISTANCE_THRESHOLD = 96;

/** Each new object causes one scroll: to the entry or, without `entryId`, to the end. */
export type ScrollTarget = { entryId?: string };

export function useThreadScroll<Item>(
  entries: ThreadEntry<Item>[],
  rows: ThreadRow<Item>[],
  target: ScrollTarget | undefined,
) {
  const listRef = useRef<FlashListRef<ThreadRow<Item>>>(null);
  const animated = !useReducedMotion();
  const [initialTarget] = useState(target);
  const [initialScrollIndex] = useState(() => getInitialIndex(rows, target));
  const [isAtEnd, setIsAtEnd] = useState(true);

  const incomingIds = entries.filter((entry) => entry.isIncoming).map(({ id }) => id);
  const [lastSeenId, setLastSeenId] = useState(incomingIds.at(-1));
  if (isAtEnd && lastSeenId !== incomingIds.at(-1)) setLastSeenId(incomingIds.at(-1));
  const unseenCount = incomingIds.length - 1 - incomingIds.indexOf(lastSeenId ?? '');

  const scrollToTarget = useEffectEvent(({ entryId }: ScrollTarget) => {
    const index = rows.findIndex(({ key }) => key === entryId);
    if (index < 0) listRef.current?.scrollToEnd({ animated });
    else void listRef.current?.scrollToIndex({ index, animated, viewPosition: 0.3 });
  });

  useEffect(() => {
    if (target && target !== initialTarget) scrollToTarget(target);
  }, [target, initialTarget]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentSize, contentOffset, layoutMeasurement } = nativeEvent;
    const endDistance = contentSize.height - contentOffset.y - layoutMeasurement.height;
    setIsAtEnd(endDistance <= END_DISTANCE_THRESHOLD);
  }

  return { listRef, initialScrollIndex, isAtEnd, unseenCount, handleScroll };
}

/** The row before the target or the unread divider, which gives context. Undefined for the end. */
function getInitialIndex(rows: ThreadRow<unknown>[], target?: ScrollTarget): number | undefined {
  const index = rows.findIndex((row) =>
    target ? row.key === target.entryId : row.type === 'unread',
  );
  return index < 0 ? undefined : Math.max(index - 1, 0);
}
