import { useEffect } from 'react';

import { triggerHaptic } from '../../lib/haptics';
import { useRuntime, useUserId } from '../session/useRuntime';

/** Signals that the channel has refused one of the user's messages in the conversation. */
export function useFailureHaptic(conversationId: string): void {
  const { socket } = useRuntime();
  const userId = useUserId();

  useEffect(
    () =>
      socket.subscribeToFrames((frame) => {
        if (frame.type !== 'message.status' || frame.data.conversation_id !== conversationId)
          return;
        if (frame.data.status === 'failed' && frame.data.author_id === userId)
          triggerHaptic('error');
      }),
    [socket, conversationId, userId],
  );
}
