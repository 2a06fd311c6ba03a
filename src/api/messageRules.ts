// The server's rules for sending and editing, so that the composer can apply them offline.

import { millisecondsInMinute } from 'date-fns/constants';

import type { Message } from './messages';
import type { Schemas } from './types';

export type Capabilities = Schemas['Capabilities'];
export type TextLimit = { maxLength: number; maxByteCount?: number | null };

/** The limit for text that reaches no channel. */
export const INTERNAL_TEXT_LIMIT: TextLimit = { maxLength: 10_000 };

const EDITABLE_TYPES: Message['type'][] = ['text', 'image', 'video', 'document'];

export function getTextLimit(capabilities: Capabilities, isCaption: boolean): TextLimit {
  const maxLength = isCaption ? capabilities.max_caption_length : capabilities.max_text_length;
  return { maxLength, maxByteCount: capabilities.max_text_bytes };
}

/** How many characters must be removed from the end of the text for it to fit. */
export function countExcessCharacters(text: string, limit: TextLimit): number {
  const characters = [...text.trim()];
  let byteCount = 0;
  const excessIndex = characters.findIndex((character, index) => {
    byteCount += getUtf8Size(character);
    return index >= limit.maxLength || byteCount > (limit.maxByteCount ?? Infinity);
  });
  return excessIndex < 0 ? 0 : characters.length - excessIndex;
}

export function canEditMessage(message: Message, userId: string): boolean {
  const isOwn = message.author_id === userId && !message.deleted_at;
  return isOwn && Boolean(message.body) && EDITABLE_TYPES.includes(message.type);
}

/** Whether the customer would keep the current text after an edit made at `now`. */
export function isEditLocal(
  message: Message,
  capabilities: Capabilities | undefined,
  now: number,
): boolean {
  const isUnsent =
    ['scheduled', 'queued', 'failed'].includes(message.status) &&
    message.failure_code !== 'delivery_unconfirmed';
  if (message.direction !== 'out' || isUnsent) return false;
  const windowMs = (capabilities?.edit_window_minutes ?? Infinity) * millisecondsInMinute;
  return !capabilities?.can_edit || now - Date.parse(message.created_at) > windowMs;
}

function getUtf8Size(character: string): number {
  const codePoint = character.codePointAt(0) ?? 0;
  return [0, 0x80, 0x800, 0x10000].filter((threshold) => codePoint >= threshold).length;
}
