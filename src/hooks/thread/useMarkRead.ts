import { useEffect, useEffectEvent, useRef } from 'react';

import type { Conversation } from '../../api/conversations';
import { useIsScreenActive } from '../common/useIsScreenActive';
import { useConversationActions } from '../conversation/useConversationActions';
import { useQueueItems } from '../sync/useOutboundQueue';

/** Marks the conversation as read while its latest messages are visible. */
export function useMarkRead(conversation: Conversation, hasLatestMessages: boolean): void {
  const { isMine, markRead } = useConversationActions(conversation);
  const isVisible = useIsScreenActive() && hasLatestMessages;
  const isMarkingUnread = useQueueItems(conversation.id).at(-1)?.type === 'markUnread';
  const { unread, last_sequence_number: sequenceNumber } = conversation;
  // One attempt per sequence number, so that neither a refusal nor "Mark unread" causes another.
  const handledNumberRef = useRef<number>(undefined);
  const isFirstRunRef = useRef(true);

  const handleUnread = useEffectEvent(() => {
    if (handledNumberRef.current === sequenceNumber) return;
    handledNumberRef.current = sequenceNumber;
    // A markUnread item that is already queued on the first run predates this visit.
    if (isFirstRunRef.current || !isMarkingUnread) void markRead();
  });

  useEffect(() => {
    if (isVisible && isMine && unread > 0) handleUnread();
    isFirstRunRef.current = false;
  }, [isVisible, isMine, unread, sequenceNumber]);
}
