import { useEffect, useRef } from 'react';

import type { TeamChannel } from './teamChannels';
import { useIsScreenActive } from '../common/useIsScreenActive';
import { useEnqueueOperation } from '../sync/useOutboundQueue';

/** Marks the channel as read up to `sequenceNumber` while its screen is visible. */
export function useMarkChannelRead(channel: TeamChannel, sequenceNumber: number): void {
  const enqueueOperation = useEnqueueOperation();
  const isDue = useIsScreenActive() && channel.unreadCount > 0;
  const channelKey = channel.key;
  // One attempt per sequence number, so that a refusal does not cause another.
  const markedNumberRef = useRef(0);

  useEffect(() => {
    if (!isDue || sequenceNumber <= markedNumberRef.current) return;
    markedNumberRef.current = sequenceNumber;
    void enqueueOperation({ type: 'markTeamChannelRead', payload: { channelKey, sequenceNumber } });
  }, [isDue, channelKey, sequenceNumber, enqueueOperation]);
}
