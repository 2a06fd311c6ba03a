import { createContext, type ReactNode } from 'react';

/** Rendered in every overlay on Android, where a modal is a separate window that covers the app. */
export const OverlayBannerContext = createContext<ReactNode>(null);
