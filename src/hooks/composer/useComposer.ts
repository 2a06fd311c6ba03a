import { useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';

import { useCursorIndex } from './useCursorIndex';
import { useDraft } from './useDraft';
import { useEditedMessage } from './useEditedMessage';
import { useEditMessage } from './useEditMessage';
import { useSendMessage } from './useSendMessage';
import type { Conversation } from '../../api/conversations';
import { canSeeConversation } from '../../api/inboxQuery';
import { getTextLimit, INTERNAL_TEXT_LIMIT } from '../../api/messageRules';
import { findMentions } from '../../lib/mentions';
import type { Draft } from '../../stores/drafts';
import { useConnection } from '../conversation/useConnection';
import { useReplyWindow } from '../conversation/useReplyWindow';
import { useUsers } from '../directory/useDirectory';
import { useShortNames } from '../directory/useShortNames';
import { useUserId } from '../session/useRuntime';

export type Composer = ReturnType<typeof useComposer>['composer'];

export function useComposer(conversation: Conversation) {
  const { draft, updateDraft, submitDraftText } = useDraft(conversation.id);
  const { edit } = draft;
  const text = edit?.text ?? draft.text;
  const isNote = edit ? edit.message.direction === 'note' : Boolean(draft.isNote);

  const capabilities = useConnection(conversation)?.capabilities;
  const isWindowClosed = useReplyWindow(conversation).state === 'closed';
  const enqueueMessage = useSendMessage(conversation);
  const editedMessage = useEditedMessage(conversation.id, edit?.message);
  const editMessage = useEditMessage(capabilities);
  const [cursorIndex, setCursorIndex] = useCursorIndex(text);
  const inputRef = useInputFocus(draft);

  const userId = useUserId();
  const shortNames = useShortNames();
  const mentionableUsers = useUsers().filter(
    (user) => isNote && user.active && user.id !== userId && canSeeConversation(user, conversation),
  );

  function getMentionIds(body: string): string[] | undefined {
    if (!isNote) return undefined;
    const userIds = [...mentionableUsers.map(({ id }) => id), ...(edit?.message.mention_ids ?? [])];
    return [...new Set(findMentions(body, userIds, shortNames).map((mention) => mention.userId))];
  }

  /** Sends in the current mode: to the customer, or as a note with its mentions. */
  const sendMessage: typeof enqueueMessage = (fields, payloadFields) =>
    enqueueMessage(
      {
        scheduled_for: isNote ? undefined : draft.scheduledFor,
        ...fields,
        direction: isNote ? 'note' : 'out',
        mention_ids: getMentionIds(fields.body ?? ''),
      },
      payloadFields,
    );

  async function submitText(): Promise<void> {
    if (!editedMessage) return void (await submitDraftText((body) => sendMessage({ body })));
    const body = text.trim();
    const isStored = await editMessage(editedMessage, { body, mention_ids: getMentionIds(body) });
    if (isStored) updateDraft({ edit: undefined });
  }

  const isCaption = edit !== undefined && edit.message.type !== 'text';
  const composer = {
    conversation,
    capabilities,
    draft,
    editedMessage,
    text,
    textLimit:
      capabilities && !isNote ? getTextLimit(capabilities, isCaption) : INTERNAL_TEXT_LIMIT,
    cursorIndex,
    isNote,
    /** The reply window has closed, and the composer is in a mode that needs it. */
    isBlocked: isWindowClosed && !isNote && !edit,
    mentionableUsers,
    updateDraft,
    setText: (value: string) =>
      updateDraft(edit ? { edit: { ...edit, text: value } } : { text: value }),
    setCursorIndex,
    focusInput: () => inputRef.current?.focus(),
    sendMessage,
    submitDraftText,
    submitText: () => void submitText(),
  };
  return { composer, inputRef };
}

/** Focuses the input when a reply or an edit starts, but not when one is restored from a draft. */
function useInputFocus({ replyTo, edit }: Draft) {
  const inputRef = useRef<TextInput>(null);
  const subject = edit?.message ?? replyTo;
  const restoredSubjectRef = useRef(subject);

  useEffect(() => {
    if (subject && subject !== restoredSubjectRef.current) inputRef.current?.focus();
  }, [subject]);

  return inputRef;
}
