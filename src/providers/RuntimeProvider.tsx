import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactNode } from 'react';

import type { Runtime } from '../sync/runtime';

type Props = { runtime: Runtime; children: ReactNode };

export const RuntimeContext = createContext<Runtime | undefined>(undefined);

export function RuntimeProvider({ runtime, children }: Props) {
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>{children}</QueryClientProvider>
    </RuntimeContext>
  );
}
