import { getMenuPlacement } from './menuPlacement';

const sizes = { reactionsHeight: 60, actionsHeight: 200, minTop: 50, maxBottom: 800 };

test.each([
  ['puts the actions below a bubble that has room', 300, { top: 240, areActionsAbove: false }],
  ['puts the actions above a bubble at the bottom', 700, { top: 440, areActionsAbove: true }],
  ['stays below the top inset', 20, { top: 50, areActionsAbove: false }],
])('%s', (_title, top, expected) => {
  expect(getMenuPlacement({ ...sizes, anchor: { top, height: 40 } })).toEqual(expected);
});
