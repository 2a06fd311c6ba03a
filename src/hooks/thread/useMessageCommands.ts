import { useMemo } from 'react';

import { buildMessagePreview } from '../../api/messages';
import { triggerHaptic } from '../../lib/haptics';
import type { Draft } from '../../stores/drafts';
import type { ThreadMessage } from '../../sync/optimistic/optimisticMessages';
import { showToast } from '../../ui/toast';
import { useRuntime } from '../session/useRuntime';
import { useDeleteUnsentMessage } from '../sync/useDeleteUnsentMessage';
import { useEnqueueOperation } from '../sync/useOutboundQueue';

export type MessageCommands = ReturnType<typeof useMessageCommands>;

export function useMessageCommands(conversationId: string) {
  const { drafts, sender } = useRuntime();
  const deleteUnsentMessage = useDeleteUnsentMessage();
  const enqueueOperation = useEnqueueOperation();

  return useMemo(() => {
    const getTarget = (message: ThreadMessage) => ({ conversationId, messageId: message.id });

    /** Replaces an edit in progress only if nothing has been typed into it. */
    function setComposerSubject(update: Partial<Draft>): void {
      const edit = drafts.store.getState()[conversationId]?.edit;
      if (edit && edit.text !== edit.message.body) {
        showToast({ tone: 'info', title: 'Save or cancel your edit first' });
      } else {
        drafts.updateDraft(conversationId, { edit: undefined, ...update });
      }
    }

    return {
      /** The answer to a note is always a note. */
      startReply: (message: ThreadMessage) =>
        setComposerSubject({
          replyTo: buildMessagePreview(message),
          ...(message.direction === 'note' && { isNote: true }),
        }),

      startEdit: (message: ThreadMessage) =>
        setComposerSubject({ edit: { message, text: message.body ?? '' } }),

      /** Null removes the user's reaction. */
      setReaction: (message: ThreadMessage, emoji: string | null) => {
        triggerHaptic('light');
        const payload = { ...getTarget(message), body: { emoji } };
        void enqueueOperation({ type: 'reactToMessage', payload });
      },

      retryMessage: (message: ThreadMessage) => {
        if (message.queueItem) void sender.retryItem(message.queueItem);
        else void enqueueOperation({ type: 'retryMessage', payload: getTarget(message) });
      },

      deleteMessage: (message: ThreadMessage) => {
        if (message.queueItem) deleteUnsentMessage(message.queueItem.id);
        else void enqueueOperation({ type: 'deleteMessage', payload: getTarget(message) });
      },
    };
  }, [conversationId, drafts, sender, deleteUnsentMessage, enqueueOperation]);
}
