import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';

import { MessageOverlays } from './MessageOverlays';
import type { Conversation } from '../../api/conversations';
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
  const [overlay, openOverlay] = useState<MessageOverlay>();
  const [closedOverlay, setClosedOverlay] = useState<MessageOverlay>();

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
    [commands, userId, timeZone, shortNames, navigation, getSenderName, goToMessage],
  );

  return (
    <ThreadContext value={context}>
      {children}
      {overlay && (
        <MessageOverlays
          conversation={conversation}
          overlay={overlay}
          isOpen={overlay !== closedOverlay}
          onClose={() => setClosedOverlay(overlay)}
        />
      )}
    </ThreadContext>
  );
}
