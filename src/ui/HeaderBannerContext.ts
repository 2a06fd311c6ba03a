import { createContext, type ReactNode } from 'react';

/** Rendered below every TabHeader and StackHeader, such as the offline banner. */
export const HeaderBannerContext = createContext<ReactNode>(null);
