import type { ReactElement, ReactNode } from 'react';

import { NotificationHost } from '../components/notifications/NotificationHost';

type Props = { children: ReactNode };

export function SignedInLayout({ children }: Props): ReactElement {
  return <NotificationHost>{children}</NotificationHost>;
}
