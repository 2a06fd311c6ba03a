import { millisecondsInHour } from 'date-fns/constants';

import { useConnection } from './useConnection';
import type { Conversation } from '../../api/conversations';
import { useNow } from '../common/useNow';

const CLOSING_THRESHOLD_MS = 2 * millisecondsInHour;

type ReplyWindow = {
  state: 'unlimited' | 'open' | 'closing' | 'closed';
  /** Epoch milliseconds. Undefined when the channel has no window. */
  closesAt?: number;
  remainingMs: number;
};

export function useReplyWindow(
  conversation: Pick<Conversation, 'connection_id' | 'last_customer_message_at'>,
): ReplyWindow {
  const windowHours = useConnection(conversation)?.capabilities.reply_window_hours;
  return getReplyWindow(conversation, windowHours, useNow());
}

export function getReplyWindow(
  conversation: Pick<Conversation, 'last_customer_message_at'>,
  windowHours: number | null | undefined,
  now: number,
): ReplyWindow {
  if (!windowHours) return { state: 'unlimited', remainingMs: Infinity };

  const windowMs = windowHours * millisecondsInHour;
  const openedAt = conversation.last_customer_message_at;
  const closesAt = openedAt ? Date.parse(openedAt) + windowMs : 0;
  // `now` can precede a message that has just arrived.
  const remainingMs = Math.min(closesAt - now, windowMs);
  if (remainingMs <= 0) return { state: 'closed', closesAt, remainingMs: 0 };
  return { state: remainingMs < CLOSING_THRESHOLD_MS ? 'closing' : 'open', closesAt, remainingMs };
}
