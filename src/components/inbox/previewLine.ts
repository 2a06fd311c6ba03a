import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import LoaderCircle from 'lucide-react-native/icons/loader-circle';
import Lock from 'lucide-react-native/icons/lock';
import Phone from 'lucide-react-native/icons/phone';

import type { Conversation } from '../../api/conversations';
import type { MessagePreview } from '../../api/messages';
import { matchesPhone } from '../../lib/phones';
import { removeFormatting } from '../../lib/richText';
import { type Draft, hasDraftContent } from '../../stores/drafts';
import type { ColorName } from '../../theme/colors';
import { formatMessagePreview, getMessagePreviewIcon } from '../common/messagePreview';

/** `label` is written out when `isLabelVisible`, and otherwise only spoken. */
type Marker = { label: string; color: ColorName; icon?: LucideIcon; isLabelVisible?: boolean };

export type PreviewLine = { text: string; marker?: Marker; icon?: LucideIcon };

type Sources = {
  conversation: Conversation;
  searchText?: string;
  failedMessage?: MessagePreview;
  draft?: Draft;
};

const draftMarker: Marker = { label: 'Draft', color: 'red', isLabelVisible: true };
const noteMarker: Marker = { label: 'Note', color: 'yellow', icon: Lock, isLabelVisible: true };
const statusMarkers: Partial<Record<MessagePreview['status'], Marker>> = {
  queued: { label: 'Queued', color: 'textHint', icon: Clock },
  sending: { label: 'Sending', color: 'textHint', icon: LoaderCircle },
  sent: { label: 'Sent', color: 'textHint', icon: Check },
  delivered: { label: 'Delivered', color: 'textHint', icon: CheckCheck },
  read: { label: 'Read', color: 'accent', icon: CheckCheck },
  failed: { label: 'Not sent', color: 'red', icon: CircleAlert, isLabelVisible: true },
};

export function buildPreviewLine(sources: Sources): PreviewLine {
  const { conversation, searchText, failedMessage, draft } = sources;
  const { contact, search_match: searchMatch, last_message: lastMessage } = conversation;
  if (searchText && searchMatch) return { text: removeFormatting(searchMatch.excerpt) };
  if (searchText && contact.formatted_phone && matchesPhone(contact.phone, searchText)) {
    return { text: contact.formatted_phone, icon: Phone };
  }
  if (failedMessage) return buildMessageLine(failedMessage);
  if (draft && hasDraftContent(draft)) return buildDraftLine(draft);
  return lastMessage ? buildMessageLine(lastMessage) : { text: 'No messages yet' };
}

export function buildDraftLine(draft: Draft): PreviewLine {
  const type = draft.attachments?.[0]?.type ?? 'text';
  return { text: formatMessagePreview({ type, body: draft.text }), marker: draftMarker };
}

export function buildMessageLine(message: Parameters<typeof formatMessagePreview>[0]): PreviewLine {
  const isNote = message.direction === 'note' && message.status !== 'failed';
  return {
    text: removeFormatting(formatMessagePreview(message)),
    icon: getMessagePreviewIcon(message),
    marker: isNote ? noteMarker : message.status && statusMarkers[message.status],
  };
}
