import type { Conversation } from '../../api/conversations';
import type { Message } from '../../api/messages';
import { useReplyWindow } from '../conversation/useReplyWindow';

/** The last instant, in epoch milliseconds, at which the reply window lets the type through. */
export function useClosingTime(conversation: Conversation, type: Message['type']): number {
  const { closesAt = Infinity } = useReplyWindow(conversation);
  return type === 'template' ? Infinity : closesAt;
}
