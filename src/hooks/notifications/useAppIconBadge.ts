import { useEffect } from 'react';

import { useIsForeground } from '../common/useIsForeground';
import { useInboxCounts } from '../inbox/useInboxCounts';
import { useServices } from '../session/useAppContext';
import { useUnreadTeamChannelCount } from '../teamChat/useTeamChannels';

export function useAppIconBadge(): void {
  const { push } = useServices();
  const conversationCount = useInboxCounts()?.unread;
  const channelCount = useUnreadTeamChannelCount();
  // A push sets the badge in the background, so a return to the app sets it again.
  const isForeground = useIsForeground();

  useEffect(() => {
    if (conversationCount !== undefined) void push.setBadgeCount(conversationCount + channelCount);
  }, [push, conversationCount, channelCount, isForeground]);
}
