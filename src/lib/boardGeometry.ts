export const COLUMN_GAP = 16;

const MAX_COLUMN_WIDTH = 288;
const MIN_NEXT_COLUMN_VISIBLE_WIDTH = 24;
const EDGE_ZONE_WIDTH = 40;

export type BoardGeometry = {
  viewportWidth: number;
  columnCount: number;
  columnWidth: number;
  /** The distance between the left edges of adjacent columns. */
  columnStride: number;
  maxScrollOffset: number;
};

export function getBoardGeometry(viewportWidth: number, columnCount: number): BoardGeometry {
  const availableWidth = viewportWidth - 2 * COLUMN_GAP - MIN_NEXT_COLUMN_VISIBLE_WIDTH;
  const columnWidth = Math.min(MAX_COLUMN_WIDTH, availableWidth);
  const columnStride = columnWidth + COLUMN_GAP;
  const maxScrollOffset = Math.max(0, COLUMN_GAP + columnCount * columnStride - viewportWidth);
  return { viewportWidth, columnCount, columnWidth, columnStride, maxScrollOffset };
}

/** Returns the index of the column nearest to `contentX`, measured from the board's left edge. */
export function getColumnIndexAt(geometry: BoardGeometry, contentX: number): number {
  const index = Math.floor((contentX - COLUMN_GAP / 2) / geometry.columnStride);
  return Math.max(0, Math.min(geometry.columnCount - 1, index));
}

/** The last column cannot scroll to the left edge, so it is current at the end of the board. */
export function getCurrentColumnIndex(geometry: BoardGeometry, scrollOffset: number): number {
  const isAtEnd = scrollOffset > 0 && Math.ceil(scrollOffset) >= geometry.maxScrollOffset;
  if (isAtEnd) return geometry.columnCount - 1;
  return getColumnIndexAt(geometry, scrollOffset + geometry.columnStride / 2);
}

export function getEdgeDirection(geometry: BoardGeometry, pointerX: number): -1 | 0 | 1 {
  if (pointerX < EDGE_ZONE_WIDTH) return -1;
  return pointerX > geometry.viewportWidth - EDGE_ZONE_WIDTH ? 1 : 0;
}
