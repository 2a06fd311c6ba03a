import { createContext } from 'react';

import { MAX_FONT_SCALE } from '../theme/tokens';

/** The default `maxFontSizeMultiplier`. Fixed bars lower it, to leave room for what scrolls. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);
