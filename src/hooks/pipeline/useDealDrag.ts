import { useCallback, useEffect, useMemo, useRef, useState } from 'react';

import type { Deal } from '../../api/deals';
import { type BoardGeometry, getColumnIndexAt, getEdgeDirection } from '../../lib/boardGeometry';
import { triggerHaptic } from '../../lib/haptics';

const EDGE_SCROLL_INTERVAL_MS = 650;

export type DragOrigin = { pointerX: number; cardX: number; cardY: number };

export type DragHandlers = {
  startDrag(deal: Deal, origin: DragOrigin): void;
  updateDrag(pointerX: number): void;
  /** Does nothing unless the deal with `dealId` is being dragged. */
  endDrag(dealId: string, outcome: 'dropped' | 'cancelled'): void;
};

type Options = {
  geometry: BoardGeometry;
  getScrollOffset: () => number;
  scrollToColumn: (index: number) => void;
  onDrop: (deal: Deal, columnIndex: number) => void;
};

export function useDealDrag({ geometry, getScrollOffset, scrollToColumn, onDrop }: Options) {
  const [drag, setDrag] = useState<{ deal: Deal; origin: DragOrigin }>();
  const [targetIndex, setTargetIndex] = useState<number>();
  const [edgeDirection, setEdgeDirection] = useState(0);
  // Gesture callbacks arrive between renders, so they read this instead of the state.
  const pointerRef = useRef<{ deal: Deal; x: number; columnIndex: number }>(undefined);

  /** The column under the pointer also changes when the board scrolls. */
  const updateTarget = useCallback(() => {
    const pointer = pointerRef.current;
    if (!pointer) return;
    const columnIndex = getColumnIndexAt(geometry, getScrollOffset() + pointer.x);
    if (columnIndex === pointer.columnIndex) return;
    pointer.columnIndex = columnIndex;
    setTargetIndex(columnIndex);
    triggerHaptic('light');
  }, [geometry, getScrollOffset]);

  const handlers = useMemo<DragHandlers>(
    () => ({
      startDrag(deal, origin) {
        const columnIndex = getColumnIndexAt(geometry, getScrollOffset() + origin.pointerX);
        pointerRef.current = { deal, x: origin.pointerX, columnIndex };
        setDrag({ deal, origin });
        triggerHaptic('medium');
      },
      updateDrag(pointerX) {
        if (!pointerRef.current) return;
        pointerRef.current.x = pointerX;
        setEdgeDirection(getEdgeDirection(geometry, pointerX));
        updateTarget();
      },
      endDrag(dealId, outcome) {
        const pointer = pointerRef.current;
        if (pointer?.deal.id !== dealId) return;
        pointerRef.current = undefined;
        setDrag(undefined);
        setTargetIndex(undefined);
        setEdgeDirection(0);
        if (outcome === 'dropped') onDrop(pointer.deal, pointer.columnIndex);
      },
    }),
    [geometry, getScrollOffset, updateTarget, onDrop],
  );

  useEffect(() => {
    if (edgeDirection === 0) return;
    const interval = setInterval(
      () => scrollToColumn(Math.round(getScrollOffset() / geometry.columnStride) + edgeDirection),
      EDGE_SCROLL_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, [edgeDirection, geometry, getScrollOffset, scrollToColumn]);

  return { drag, targetIndex, handlers, updateTarget };
}
