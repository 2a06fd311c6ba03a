import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';

import { type ConversationSheet, ConversationSheets } from './ConversationSheets';
import { ConversationStatusLine } from './ConversationStatusLine';
import type { Conversation } from '../../api/conversations';
import { useConnection } from '../../hooks/conversation/useConnection';
import { useHeaderMenuActions } from '../../hooks/conversation/useHeaderMenuActions';
import { useQuickActions } from '../../hooks/conversation/useQuickActions';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { StackHeader } from '../../ui/StackHeader';
import { StatusLabel } from '../../ui/StatusLabel';
import { PersonAvatar } from '../common/PersonAvatar';
import { ContactStrip } from '../contacts/ContactStrip';

type Props = { conversation: Conversation };

export function ConversationHeader({ conversation }: Props) {
  const navigation = useNavigation();
  const connection = useConnection(conversation);
  const { resolve } = useQuickActions(conversation);
  const menuActions = useHeaderMenuActions(conversation);
  const [openSheet, setOpenSheet] = useState<ConversationSheet>();
  const { contact, channel } = conversation;

  const actions = (
    <>
      {resolve ? (
        <Button label="Resolve" variant="tint" hue="green" size="pill" onPress={resolve.onPress} />
      ) : (
        <StatusLabel label="Resolved" hue="green" icon={Check} />
      )}
      <IconButton
        icon={Ellipsis}
        label="Conversation actions"
        onPress={() => setOpenSheet('menu')}
      />
    </>
  );

  return (
    <StackHeader
      title={contact.name}
      subtitle={contact.formatted_phone ?? connection?.label}
      leading={<PersonAvatar person={contact} channel={channel} />}
      actions={actions}
      background="threadHeader"
      hasDivider
      onBack={() => navigation.goBack()}
      onTitlePress={() => navigation.navigate('Contact', { contactId: contact.id })}
    >
      <ConversationStatusLine conversation={conversation} onOpenSheet={setOpenSheet} />
      <ContactStrip contactId={contact.id} />
      <ConversationSheets
        conversation={conversation}
        openSheet={openSheet}
        onOpenSheetChange={setOpenSheet}
        trailingActions={menuActions}
        onAccessLost={() => navigation.goBack()}
      />
    </StackHeader>
  );
}
