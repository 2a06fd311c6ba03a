import { type ForwardedContent, getContentError } from './forwardedContent';
import type { ForwardTarget } from './forwardTarget';
import type { Conversation } from '../../api/conversations';
import type { Capabilities } from '../../api/messageRules';
import { useDebouncedValue } from '../common/useDebouncedValue';
import { useNow } from '../common/useNow';
import { type MessageFields, useEnqueueMessage } from '../composer/useEnqueueMessage';
import { getReplyWindow } from '../conversation/useReplyWindow';
import { useConnections } from '../directory/useDirectory';
import { useInboxList } from '../inbox/useInboxList';
import { getAttachmentWarning, splitIntoMessages } from '../media/attachmentRules';

export function useConversationTargets(content: ForwardedContent, search: string) {
  const { query, conversations } = useInboxList({
    q: useDebouncedValue(search.trim()) || undefined,
  });
  const connections = useConnections();
  const enqueueMessage = useEnqueueMessage();
  const nowMs = useNow();
  const { isNote, interactive } = content;

  function getError(conversation: Conversation, capabilities?: Capabilities): string | undefined {
    if (isNote) return undefined;
    if (!capabilities) return 'No longer connected';
    const { state } = getReplyWindow(conversation, capabilities.reply_window_hours, nowMs);
    return state === 'closed' ? 'Window closed' : getContentError(content, capabilities);
  }

  function getWarning(capabilities?: Capabilities): string | undefined {
    if (isNote || !content.media) return undefined;
    return getAttachmentWarning(content.media, capabilities?.media_rules);
  }

  async function sendCopy(conversation: Conversation, capabilities?: Capabilities) {
    const maxCaptionLength = isNote ? undefined : capabilities?.max_caption_length;
    const attachments = content.media ? [content.media] : [];
    for (const { text, media } of splitIntoMessages(content.text, attachments, maxCaptionLength)) {
      const fields: MessageFields = {
        forwarded_message_id: content.messageId,
        direction: isNote ? 'note' : 'out',
        type: interactive ? 'interactive' : media?.type,
        body: text || undefined,
        interactive,
      };
      if (!(await enqueueMessage(conversation, fields, { media }))) return false;
    }
    return true;
  }

  function buildTarget(conversation: Conversation): ForwardTarget {
    const connection = connections.find(({ id }) => id === conversation.connection_id);
    return {
      id: conversation.id,
      name: conversation.contact.name,
      subtitle: getWarning(connection?.capabilities) ?? connection?.label,
      person: conversation.contact,
      channel: conversation.channel,
      error: getError(conversation, connection?.capabilities),
      sendCopy: () => sendCopy(conversation, connection?.capabilities),
    };
  }

  const candidates = conversations?.filter(({ id }) => id !== content.conversationId);
  return { query, targets: candidates?.map(buildTarget) };
}
