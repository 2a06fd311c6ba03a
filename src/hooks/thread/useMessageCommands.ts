import { useMemo } from 'react';

import { buildMessagePreview } from '../../api/messages';
import { triggerHaptic } from '../../lib/haptics';
import type { Draft } from '../../stores/drafts';
import { canDeleteItem } from '../../stores/outboundQueue';
import type { ThreadMessage } from '../../sync/optimistic/optimisticMessages';
import { showToast } from '../../ui/toast';
import { useRuntime } from '../session/useRuntime';
import { useEnqueueOperation } from '../sync/useOutboundQueue';

export type MessageCommands = ReturnType<typeof useMessageCommands>;

export function useMessageCommands(conversationId: string) {
  const { drafts, queue, sender } = useRuntime();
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
        if (!message.queueItem) {
          return void enqueueOperation({ type: 'deleteMessage', payload: getTarget(message) });
        }
        // The connection may have returned while the user was confirming.
        const item = queue.getItem(message.queueItem.id);
        if (item && canDeleteItem(item)) void queue.removeItem(item.id);
        else showToast({ tone: 'warning', title: 'This message is already on its way' });
      },
    };
  }, [conversationId, drafts, queue, sender, enqueueOperation]);
}
