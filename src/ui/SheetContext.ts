import { createContext, type ReactNode } from 'react';

export type SheetSlots = {
  title: string;
  subtitle?: string;
  /** Fixed below the title, such as a search field. */
  header?: ReactNode;
  footer?: ReactNode;
};

type SheetContextValue = SheetSlots & {
  onClose?: () => void;
  onFooterResize?: (height: number) => void;
};

// BottomSheet takes its handle and footer as component types, which remount when their identity
// changes. They read their content from this context to keep one identity.
export const SheetContext = createContext<SheetContextValue>({ title: '' });
