import { useCursorIndex } from './useCursorIndex';
import { useDraft } from './useDraft';
import { useEditedMessage } from './useEditedMessage';
import { useEditMessage } from './useEditMessage';
import type { MessageFields } from './useEnqueueMessage';
import { useInputFocus } from './useInputFocus';
import { useSendMessage } from './useSendMessage';
import type { Conversation } from '../../api/conversations';
import { canSeeConversation } from '../../api/inboxQuery';
import { getTextLimit, INTERNAL_TEXT_LIMIT } from '../../api/messageRules';
import { findMentions, listMentionedIds } from '../../lib/mentions';
import { useConnection } from '../conversation/useConnection';
import { useReplyWindow } from '../conversation/useReplyWindow';
import { useUsers } from '../directory/useDirectory';
import { useShortNames } from '../directory/useShortNames';
import type { MessagePart } from '../media/attachmentRules';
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

  const mentionableIds = [
    ...mentionableUsers.map(({ id }) => id),
    ...(edit?.message.mention_ids ?? []),
  ];
  const getMentions = (body: string) => findMentions(body, mentionableIds, shortNames);
  const getMentionIds = (body: string) =>
    isNote ? listMentionedIds(getMentions(body)) : undefined;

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

  const sendPart = (part: MessagePart, fields?: MessageFields) =>
    sendMessage(
      { ...fields, type: part.media?.type, body: part.text || undefined },
      { media: part.media },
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
    mentions: getMentions(text),
    updateDraft,
    setText: (value: string) =>
      updateDraft(edit ? { edit: { ...edit, text: value } } : { text: value }),
    setCursorIndex,
    focusInput: () => inputRef.current?.focus(),
    sendPart,
    submitText: () => void submitText(),
  };
  return { composer, inputRef };
}
