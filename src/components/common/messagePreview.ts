import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mic from 'lucide-react-native/icons/mic';
import Sticker from 'lucide-react-native/icons/sticker';
import UserRound from 'lucide-react-native/icons/user-round';
import Video from 'lucide-react-native/icons/video';

import type { MessagePreview } from '../../api/messages';
import { formatPlaybackTime } from '../../lib/formatPlaybackTime';

type Content = Pick<MessagePreview, 'type' | 'body'> & Partial<MessagePreview>;

const messageTypes: Record<MessagePreview['type'], { label: string; icon?: LucideIcon }> = {
  text: { label: 'Message' },
  image: { label: 'Photo', icon: Image },
  video: { label: 'Video', icon: Video },
  audio: { label: 'Voice message', icon: Mic },
  sticker: { label: 'Sticker', icon: Sticker },
  document: { label: 'Document', icon: FileText },
  template: { label: 'Template' },
  interactive: { label: 'Interactive message' },
  location: { label: 'Location', icon: MapPin },
  contact_card: { label: 'Contact', icon: UserRound },
  unsupported: { label: 'Unsupported message' },
};

/** One line that stands for the message in a list or a quote. */
export function formatMessagePreview(message: Content): string {
  if (message.is_deleted) return 'Message deleted';
  const text = message.body?.replace(/\s+/g, ' ').trim();
  if (text) return text;
  if (message.type === 'document' && message.file_name) return message.file_name;
  const { label } = messageTypes[message.type];
  return message.duration_ms ? `${label} · ${formatPlaybackTime(message.duration_ms)}` : label;
}

export function getMessagePreviewIcon(message: Content): LucideIcon | undefined {
  return message.is_deleted ? Ban : messageTypes[message.type].icon;
}
