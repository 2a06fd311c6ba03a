import type { NavigationProp } from '@react-navigation/native';
import { createContext, useContext } from 'react';

import type { MessageCommands } from './useMessageCommands';
import type { MessagePreview } from '../../api/messages';
import type { ShortNames } from '../../lib/mentions';
import type { MenuAnchor } from '../../lib/menuPlacement';
import type { RunPosition } from '../../lib/threadRows';
import type { DeliveryState } from '../../sync/optimistic/deliveryState';
import type { ThreadMessage } from '../../sync/optimistic/optimisticMessages';

export type DisplayedMessage = RunPosition & { message: ThreadMessage; delivery?: DeliveryState };

export type MessageOverlay = DisplayedMessage & {
  type: 'menu' | 'emojiPicker' | 'reactions' | 'deliveredText' | 'deletion' | 'sendTime';
  anchor?: MenuAnchor;
};

/** Every bubble reads this, so it holds nothing that changes with a new message or a keystroke. */
export type ThreadContextValue = MessageCommands & {
  userId: string;
  timeZone: string;
  shortNames: ShortNames;
  navigation: Pick<NavigationProp<ReactNavigation.RootParamList>, 'navigate'>;
  getSenderName: (message: Pick<MessagePreview, 'direction' | 'author_id'>) => string;
  goToMessage: (messageId: string) => void;
  openOverlay: (overlay: MessageOverlay) => void;
};

export const ThreadContext = createContext<ThreadContextValue | undefined>(undefined);

export function useThreadContext(): ThreadContextValue {
  const context = useContext(ThreadContext);
  if (!context) throw new Error('useThreadContext must be called inside ThreadProvider');
  return context;
}
