import { useQueryClient } from '@tanstack/react-query';

import { MediaBubble } from './MediaBubble';
import type { Thread } from '../../api/messages';
import { flattenPages } from '../../api/pages';
import { queryKeys } from '../../api/queryKeys';
import { useOpenViewer } from '../../hooks/media/useOpenViewer';
import { useThreadContext } from '../../hooks/thread/useThreadContext';
import { findMentions } from '../../lib/mentions';
import type { MessageContentProps } from '../bubble/contents/MessageContentProps';
import { UnavailableContent } from '../bubble/contents/UnavailableContent';

export function MediaContent({ message, ...bubbleProps }: MessageContentProps) {
  const { shortNames, getSenderName } = useThreadContext();
  const { openMessage } = useOpenViewer();
  const queryClient = useQueryClient();

  function openViewer(): void {
    const loadedMessages = queryClient
      .getQueriesData<Thread>({ queryKey: [...queryKeys.thread, message.conversation_id] })
      .map(([, thread]) => (thread ? flattenPages(thread) : []))
      .find((messages) => messages.some(({ id }) => id === message.id));
    openMessage(message, loadedMessages ?? [], getSenderName);
  }

  if (!message.media) return <UnavailableContent message={message} {...bubbleProps} />;
  return (
    <MediaBubble
      {...bubbleProps}
      messageId={message.id}
      media={message.media}
      caption={message.body}
      mentions={findMentions(message.body ?? '', message.mention_ids, shortNames)}
      onOpen={openViewer}
    />
  );
}
