/** A bubble's vertical extent in window coordinates. */
export type MenuAnchor = { top: number; height: number };

type Options = {
  anchor: MenuAnchor;
  /** Both heights include the gap that separates the part from its neighbor. */
  reactionsHeight: number;
  actionsHeight: number;
  minTop: number;
  maxBottom: number;
};

/**
 * Where a column of reactions, bubble and actions starts if the bubble is to stay in place. The
 * actions go first when only that order fits.
 */
export function getMenuPlacement(options: Options) {
  const { anchor, reactionsHeight, actionsHeight, minTop, maxBottom } = options;
  const reactionsTop = anchor.top - reactionsHeight;
  const fitsBelow = anchor.top + anchor.height + actionsHeight <= maxBottom;
  const areActionsAbove = !fitsBelow && reactionsTop - actionsHeight >= minTop;
  const top = areActionsAbove ? reactionsTop - actionsHeight : Math.max(reactionsTop, minTop);
  return { top, areActionsAbove };
}
