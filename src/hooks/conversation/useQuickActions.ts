import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import MailOpen from 'lucide-react-native/icons/mail-open';
import MessageSquareDot from 'lucide-react-native/icons/message-square-dot';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import StarOff from 'lucide-react-native/icons/star-off';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';

import { useConnection } from './useConnection';
import { useConversationActions } from './useConversationActions';
import type { Conversation } from '../../api/conversations';
import { triggerHaptic } from '../../lib/haptics';
import type { Hue } from '../../theme/colors';

export type QuickAction = { label: string; icon: LucideIcon; hue: Hue; onPress: () => void };

type ActionName =
  'claim' | 'reopen' | 'markRead' | 'markUnread' | 'resolve' | 'resolveWithoutRating';

/** The actions that take one tap. One that the conversation's state rules out is undefined. */
export function useQuickActions(
  conversation: Conversation,
): Partial<Record<ActionName, QuickAction>> {
  const actions = useConversationActions(conversation);
  const isRatingEnabled = useConnection(conversation)?.is_rating_enabled;
  const claimConversation = () => void actions.claimConversation();

  async function resolveConversation(requestRating: boolean): Promise<void> {
    if (await actions.resolveConversation({ requestRating })) triggerHaptic('success');
  }

  const definitions = {
    claim: { label: 'Assign to me', icon: UserRoundCheck, hue: 'blue', onPress: claimConversation },
    reopen: { label: 'Reopen', icon: RotateCcw, hue: 'blue', onPress: claimConversation },
    markRead: {
      label: 'Mark read',
      icon: MailOpen,
      hue: 'blue',
      onPress: () => void actions.markRead(),
    },
    markUnread: {
      label: 'Mark unread',
      icon: MessageSquareDot,
      hue: 'blue',
      onPress: () => void actions.markUnread(),
    },
    resolve: {
      label: 'Resolve',
      icon: Check,
      hue: 'green',
      onPress: () => void resolveConversation(true),
    },
    resolveWithoutRating: {
      label: 'Resolve without rating request',
      icon: StarOff,
      hue: 'green',
      onPress: () => void resolveConversation(false),
    },
  } satisfies Record<ActionName, QuickAction>;

  if (conversation.status === 'resolved') return { reopen: definitions.reopen };
  const isUnread = conversation.unread > 0;
  return {
    claim: conversation.status === 'waiting' ? definitions.claim : undefined,
    markRead: actions.isMine && isUnread ? definitions.markRead : undefined,
    markUnread: actions.isMine && !isUnread ? definitions.markUnread : undefined,
    resolve: definitions.resolve,
    resolveWithoutRating: isRatingEnabled ? definitions.resolveWithoutRating : undefined,
  };
}
