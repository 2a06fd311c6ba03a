import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';

import { type ConversationSheet, ConversationSheets } from './ConversationSheets';
import { ConversationStatusLine } from './ConversationStatusLine';
import { ResolveButton } from './ResolveButton';
import type { Conversation } from '../../api/conversations';
import { useConnection } from '../../hooks/conversation/useConnection';
import { useHeaderMenuActions } from '../../hooks/conversation/useHeaderMenuActions';
import { IconButton } from '../../ui/IconButton';
import { StackHeader } from '../../ui/StackHeader';
import { PersonAvatar } from '../common/PersonAvatar';
import { ContactStrip } from '../contacts/ContactStrip';

type Props = { conversation: Conversation };

export function ConversationHeader({ conversation }: Props) {
  const navigation = useNavigation();
  const connection = useConnection(conversation);
  const menuActions = useHeaderMenuActions(conversation);
  const [openSheet, setOpenSheet] = useState<ConversationSheet>();
  const { contact, channel } = conversation;

  const actions = (
    <>
      <ResolveButton conversation={conversation} />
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
