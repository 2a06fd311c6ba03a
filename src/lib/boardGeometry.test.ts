import {
  getBoardGeometry,
  getColumnIndexAt,
  getCurrentColumnIndex,
  getEdgeDirection,
} from './boardGeometry';

const geometry = getBoardGeometry(390, 3);

test('narrows columns so that the next one shows on a small phone', () => {
  expect(getBoardGeometry(320, 3).columnWidth).toBe(264);
});

test.each([
  [-20, 0],
  [311, 0],
  [312, 1],
  [5000, 2],
])('maps contentX %d to column %d', (contentX, expected) => {
  expect(getColumnIndexAt(geometry, contentX)).toBe(expected);
});

test.each([
  [0, 0],
  [304, 1],
  [geometry.maxScrollOffset, 2],
])('maps scrollOffset %d to current column %d', (scrollOffset, expected) => {
  expect(getCurrentColumnIndex(geometry, scrollOffset)).toBe(expected);
});

test.each([
  [39, -1],
  [40, 0],
  [350, 0],
  [351, 1],
])('maps pointerX %d to edge direction %d', (pointerX, expected) => {
  expect(getEdgeDirection(geometry, pointerX)).toBe(expected);
});
