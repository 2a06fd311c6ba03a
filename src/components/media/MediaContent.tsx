import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';

import { MediaBubble } from './MediaBubble';
import type { Message, Thread } from '../../api/messages';
import { flattenPages } from '../../api/pages';
import { queryKeys } from '../../api/queryKeys';
import { useThreadContext } from '../../hooks/thread/useThreadContext';
import { findMentions } from '../../lib/mentions';
import type { MessageContentProps } from '../bubble/contents/MessageContentProps';
import { UnavailableContent } from '../bubble/contents/UnavailableContent';

export function MediaContent({ message, ...bubbleProps }: MessageContentProps) {
  const { shortNames, getSenderName } = useThreadContext();
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  /** The loaded part of the thread, oldest first. A queued message is shown alone. */
  function getNeighbors(): Message[] {
    const getPosition = (item: Message) => item.sequence_number ?? Number.MAX_SAFE_INTEGER;
    const messages = queryClient
      .getQueriesData<Thread>({ queryKey: [...queryKeys.thread, message.conversation_id] })
      .map(([, thread]) => (thread ? flattenPages(thread) : []))
      .find((items) => items.some(({ id }) => id === message.id));
    return messages?.sort((first, second) => getPosition(first) - getPosition(second)) ?? [message];
  }

  function openViewer(): void {
    const items = getNeighbors().flatMap((item) => {
      const { id, media, body, created_at } = item;
      const isVisual =
        media?.status === 'ready' && (media.type === 'image' || media.type === 'video');
      return isVisual
        ? { id, media, caption: body, sentAt: created_at, senderName: getSenderName(item) }
        : [];
    });
    const initialIndex = items.findIndex(({ id }) => id === message.id);
    navigation.navigate('MediaViewer', { items, initialIndex });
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
