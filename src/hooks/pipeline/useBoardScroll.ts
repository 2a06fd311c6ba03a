import { useCallback, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { type BoardGeometry, getCurrentColumnIndex } from '../../lib/boardGeometry';

export function useBoardScroll(geometry: BoardGeometry) {
  const scrollRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);
  const [currentIndex, setCurrentIndex] = useState(0);
  const isMotionReduced = useReducedMotion();
  const { columnStride, maxScrollOffset } = geometry;

  const getScrollOffset = useCallback(() => scrollOffsetRef.current, []);

  const scrollToColumn = useCallback(
    (index: number) => {
      const x = Math.max(0, Math.min(maxScrollOffset, index * columnStride));
      scrollRef.current?.scrollTo({ x, animated: !isMotionReduced });
    },
    [columnStride, maxScrollOffset, isMotionReduced],
  );

  function setScrollOffset(scrollOffset: number) {
    scrollOffsetRef.current = scrollOffset;
    setCurrentIndex(getCurrentColumnIndex(geometry, scrollOffset));
  }

  return { scrollRef, currentIndex, getScrollOffset, setScrollOffset, scrollToColumn };
}
