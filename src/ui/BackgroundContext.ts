import { createContext } from 'react';

import type { ColorName } from '../theme/colors';

/** The fill behind the subtree. Badges use it for the ring that separates them from an avatar. */
export const BackgroundContext = createContext<ColorName>('surface');
