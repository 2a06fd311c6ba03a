import { useNavigation } from '@react-navigation/native';

import type { Media } from '../../api/media';

export type ViewerItem = { media: Media; title: string; sentAt?: string; caption?: string | null };

type ViewerMessage = {
  id: string;
  media: Media | null;
  body: string | null;
  created_at: string;
  sequence_number: number | null;
};

export function useOpenViewer() {
  const navigation = useNavigation();

  function openItem(item: ViewerItem): void {
    navigation.navigate('MediaViewer', { items: [item], initialIndex: 0 });
  }

  /** Opens at `message`, and pages through the photos and videos of `thread`, oldest first. */
  function openMessage<Message extends ViewerMessage>(
    message: Message,
    thread: Message[],
    getSenderName: (message: Message) => string,
  ): void {
    const items = [...thread.filter(({ id }) => id !== message.id), message]
      .sort((first, second) => getPosition(first) - getPosition(second))
      .flatMap((item) => {
        const { id, media, body: caption, created_at: sentAt } = item;
        return isViewable(media) ? { id, media, caption, sentAt, title: getSenderName(item) } : [];
      });
    const initialIndex = items.findIndex(({ id }) => id === message.id);
    navigation.navigate('MediaViewer', { items, initialIndex });
  }

  return { openItem, openMessage };
}

/** A queued or scheduled message has no sequence number, and comes last. */
function getPosition(message: ViewerMessage): number {
  return message.sequence_number || Number.MAX_SAFE_INTEGER;
}

function isViewable(media: Media | null): media is Media {
  return media?.status === 'ready' && (media.type === 'image' || media.type === 'video');
}
