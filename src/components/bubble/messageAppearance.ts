import { deliveryLabels } from './BubbleFooter';
import type { BubbleSide } from './BubbleFrame';
import type { BubbleTone } from './bubbleTones';
import { buildMessagePreview, type Message } from '../../api/messages';
import type { ThreadContextValue } from '../../hooks/thread/useThreadContext';
import { formatTime } from '../../lib/formatTime';
import { removeFormatting } from '../../lib/richText';
import { formatSendTime } from '../../lib/scheduling';
import { getTimeZoneLabel } from '../../lib/timeZones';
import type { DeliveryState } from '../../sync/optimistic/deliveryState';
import { formatMessagePreview } from '../common/messagePreview';

type Delivery = DeliveryState | undefined;

export function getBubbleSide(message: Message): BubbleSide {
  return message.direction === 'in' ? 'left' : 'right';
}

export function getBubbleTone(message: Message, delivery: Delivery): BubbleTone {
  if (message.direction === 'in') return 'inbound';
  if (delivery === 'failed' || delivery === 'scheduled') return delivery;
  if (message.direction === 'note') return 'note';
  return delivery === 'queued' || delivery === 'retrying' ? 'queued' : 'outbound';
}

export function formatFooterLabel(
  message: Message,
  delivery: Delivery,
  thread: ThreadContextValue,
): string {
  const isFromTeammate =
    message.direction === 'out' && message.author_id && message.author_id !== thread.userId;
  return [
    isFromTeammate && thread.getSenderName(message),
    getEditLabel(message),
    formatTiming(message, delivery, thread.timeZone),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Everything that a screen reader says about the bubble. */
export function formatSpokenLabel(
  message: Message,
  delivery: Delivery,
  thread: ThreadContextValue,
): string {
  const senderName = thread.getSenderName(message);
  const text = removeFormatting(formatMessagePreview(buildMessagePreview(message)));
  const parts = [
    `${message.direction === 'note' ? 'Internal note, ' : ''}${senderName}: ${text}`,
    message.is_forwarded && 'Forwarded',
    message.reply_to && `In reply to ${thread.getSenderName(message.reply_to)}`,
    getEditLabel(message),
    formatTiming(message, delivery, thread.timeZone),
    delivery && deliveryLabels[delivery],
  ];
  return [...new Set(parts)].filter(Boolean).join(', ');
}

function getEditLabel(message: Message): string | undefined {
  if (!message.edited_at || message.deleted_at) return undefined;
  return message.is_edit_local ? 'Edited locally only' : 'Edited';
}

function formatTiming(message: Message, delivery: Delivery, timeZone: string): string {
  const { scheduled_for, status } = message;
  const isQueued = delivery === 'queued' || delivery === 'retrying';
  const isUnreleased = message.sequence_number === null && status !== 'failed';
  if (!scheduled_for || !isUnreleased) {
    return isQueued ? deliveryLabels[delivery] : formatTime(message.created_at);
  }
  const parts = [
    isQueued ? `${deliveryLabels[delivery]} · for` : 'Sends',
    formatSendTime(scheduled_for, timeZone),
    getTimeZoneLabel(timeZone, scheduled_for),
  ];
  return parts.filter(Boolean).join(' ');
}
