import { memo, type ReactNode } from 'react';

type Props = { isFrozen: boolean; children: ReactNode };

/** Keeps the previous `children` while `isFrozen`, so content is stable in an exit animation. */
export const Freeze = memo(
  function Freeze({ children }: Props) {
    return children;
  },
  (_previousProps, nextProps) => nextProps.isFrozen,
);
