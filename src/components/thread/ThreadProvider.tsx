import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';

import { MessageOverlays } from './MessageOverlays';
import type { Conversation } from '../../api/conversations';
import { useOverlayState } from '../../hooks/common/useOverlayState';
import { useSenderNames, useShortNames } from '../../hooks/directory/useShortNames';
import { useCompany } from '../../hooks/session/useCompany';
import { useUserId } from '../../hooks/session/useRuntime';
import { useMessageCommands } from '../../hooks/thread/useMessageCommands';
import { type MessageOverlay, ThreadContext } from '../../hooks/thread/useThreadContext';

type Props = {
  conversation: Conversation;
  goToMessage: (messageId: string) => void;
  children: ReactNode;
};

export function ThreadProvider({ conversation, goToMessage, children }: Props) {
  const navigation = useNavigation();
  const userId = useUserId();
  const timeZone = useCompany().timezone;
  const shortNames = useShortNames();
  const getSenderName = useSenderNames(conversation.contact.name);
  const commands = useMessageCommands(conversation.id);
  const { overlay, openType, openOverlay, closeOverlay } = useOverlayState<MessageOverlay>();

  const context = useMemo(
    () => ({
      ...commands,
      userId,
      timeZone,
      shortNames,
      navigation,
      getSenderName,
      goToMessage,
      openOverlay,
    }),
    [commands, userId, timeZone, shortNames, navigation, getSenderName, goToMessage, openOverlay],
  );

  return (
    <ThreadContext value={context}>
      {children}
      {overlay && (
        <MessageOverlays
          conversation={conversation}
          overlay={overlay}
          openType={openType}
          onClose={closeOverlay}
        />
      )}
    </ThreadContext>
  );
}
