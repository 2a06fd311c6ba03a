import type { Media } from '../../api/media';
import { type Capabilities, countExcessCharacters, getTextLimit } from '../../api/messageRules';
import type { Message } from '../../api/messages';
import { getAttachmentError } from '../media/attachmentRules';
import { formatTemplateText } from '../templates/templateText';

const MAP_URL = 'https://www.google.com/maps/search/?api=1&query=';

/** What a forwarded copy says. A location, a contact card and a template become text. */
export type ForwardedContent = {
  messageId: string;
  conversationId: string;
  direction: Message['direction'];
  isNote: boolean;
  text: string;
  media: Media | null;
  interactive: Message['interactive'];
};

export function buildForwardedContent(message: Message): ForwardedContent {
  return {
    messageId: message.id,
    conversationId: message.conversation_id,
    direction: message.direction,
    isNote: message.direction === 'note',
    text: formatText(message),
    media: message.media,
    interactive: message.interactive,
  };
}

export function hasForwardableContent(message: Message): boolean {
  if (message.interactive?.is_rating) return false;
  return message.media ? message.media.status === 'ready' : formatText(message) !== '';
}

/** Why a channel cannot take the content, in the user's words. */
export function getContentError(
  { text, media }: ForwardedContent,
  capabilities: Capabilities,
): string | undefined {
  if (countExcessCharacters(text, getTextLimit(capabilities, false)) > 0) {
    return 'Too long for this channel';
  }
  return media ? getAttachmentError(media, capabilities.media_rules) : undefined;
}

function formatText({ body, template, details }: Message): string {
  if (template) return formatTemplateText(template, body ?? '');
  const location = details?.location;
  const lines = [
    body,
    location?.name,
    location?.address,
    location && `${MAP_URL}${location.latitude},${location.longitude}`,
    ...(details?.contact_cards ?? []).flatMap(({ name, phones }) => [name, ...phones]),
  ];
  return [...new Set(lines)].filter(Boolean).join('\n');
}
