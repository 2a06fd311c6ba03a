import { buildPreviewContent, formatSource } from './teamChatText';
import type { User } from '../../api/users';
import { formatTime } from '../../lib/formatTime';
import { removeFormatting } from '../../lib/richText';
import type { RunPosition } from '../../lib/threadRows';
import type { DeliveryState } from '../../sync/optimistic/deliveryState';
import type { TeamThreadMessage } from '../../sync/optimistic/optimisticTeamChat';
import { deliveryLabels, type FooterContent } from '../bubble/BubbleFooter';
import type { BubbleTone } from '../bubble/bubbleTones';
import { formatMessagePreview } from '../common/messagePreview';

export type DisplayedTeamMessage = RunPosition & {
  message: TeamThreadMessage;
  author: Pick<User, 'name' | 'photo_url'>;
  isOwn: boolean;
  /** Undefined once the server has stored the message. */
  delivery?: DeliveryState;
};

export function getTone({ isOwn, delivery }: DisplayedTeamMessage): BubbleTone {
  if (delivery === 'failed') return 'failed';
  return isOwn ? 'ownTeam' : 'team';
}

export function buildFooter({ message, delivery }: DisplayedTeamMessage): FooterContent {
  const isWaiting = delivery === 'queued' || delivery === 'retrying';
  return { label: isWaiting ? deliveryLabels[delivery] : formatTime(message.created_at), delivery };
}

export function formatSpokenLabel(displayed: DisplayedTeamMessage): string {
  const { message, author, isOwn, delivery } = displayed;
  const text = removeFormatting(formatMessagePreview(buildPreviewContent(message)));
  return [
    `${isOwn ? 'You' : author.name}: ${text}`,
    message.source && formatSource(message.source),
    formatTime(message.created_at),
    delivery && deliveryLabels[delivery],
  ]
    .filter(Boolean)
    .join(', ');
}
