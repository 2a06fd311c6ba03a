import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import Forward from 'lucide-react-native/icons/forward';
import Pencil from 'lucide-react-native/icons/pencil';
import Reply from 'lucide-react-native/icons/reply';
import Trash from 'lucide-react-native/icons/trash';

import type { MessageAction } from './MessageActionList';
import { canEditMessage } from '../../api/messageRules';
import { hasForwardableContent } from '../../hooks/forwarding/forwardedContent';
import { canRescheduleMessage } from '../../hooks/scheduled/useReschedule';
import type { DisplayedMessage, ThreadContextValue } from '../../hooks/thread/useThreadContext';
import { canDeleteItem } from '../../stores/outboundQueue';
import type { ThreadMessage } from '../../sync/optimistic/optimisticMessages';
import { copyText } from '../common/copyText';

/** Whether the message can be quoted and reacted to: its recipients must already have it. */
export function canReferToMessage(message: ThreadMessage): boolean {
  return ['received', 'sent', 'delivered', 'read'].includes(message.status) && !message.deleted_at;
}

/** The rows of the long-press menu, which are also the bubble's accessibility actions. */
export function getMessageActions(
  displayed: DisplayedMessage,
  thread: ThreadContextValue,
): MessageAction[] {
  const { message } = displayed;
  const { body, queueItem } = message;
  if (message.deleted_at) return [];
  const isInFlight = queueItem !== undefined && !canDeleteItem(queueItem);

  const actions: (MessageAction & { isAvailable: boolean })[] = [
    {
      label: 'Reply',
      icon: Reply,
      isAvailable: canReferToMessage(message),
      onPress: () => thread.startReply(message),
    },
    {
      label: 'Copy',
      icon: Copy,
      isAvailable: Boolean(body),
      onPress: () => void copyText(body ?? ''),
    },
    {
      label: 'Edit',
      icon: Pencil,
      isAvailable: canEditMessage(message, thread.userId) && !isInFlight,
      onPress: () => thread.startEdit(message),
    },
    {
      label: 'Edit time',
      icon: CalendarClock,
      isAvailable: canRescheduleMessage(message),
      onPress: () => thread.openOverlay({ ...displayed, type: 'sendTime' }),
    },
    {
      label: 'Forward',
      icon: Forward,
      isAvailable: canReferToMessage(message) && hasForwardableContent(message),
      onPress: () => thread.navigation.navigate('Forward', { message }),
    },
    {
      label: 'See original',
      icon: Eye,
      isAvailable: message.is_edit_local,
      onPress: () => thread.openOverlay({ ...displayed, type: 'deliveredText' }),
    },
    {
      label: 'Delete',
      icon: Trash,
      isDestructive: true,
      isAvailable: queueItem ? !isInFlight : message.status === 'failed',
      onPress: () => thread.openOverlay({ ...displayed, type: 'deletion' }),
    },
  ];
  return actions.filter((action) => action.isAvailable);
}
