import { useEffect } from 'react';

import { useInboxCounts } from '../inbox/useInboxCounts';
import { useServices } from '../session/useAppContext';
import { useIsForeground } from '../session/useIsForeground';

export function useAppIconBadge(): void {
  const { push } = useServices();
  const unreadCount = useInboxCounts()?.unread;
  // A push sets the badge in the background, so a return to the app sets it again.
  const isForeground = useIsForeground();

  useEffect(() => {
    if (unreadCount !== undefined) void push.setBadgeCount(unreadCount);
  }, [push, unreadCount, isForeground]);
}
