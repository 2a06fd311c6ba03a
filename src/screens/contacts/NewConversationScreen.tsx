import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { ContactSummary } from '../../api/contacts';
import { ContactDirectory } from '../../components/contacts/ContactDirectory';
import { MessageContactSheet } from '../../components/contacts/MessageContactSheet';

export function NewConversationScreen() {
  const navigation = useNavigation();
  const [contact, setContact] = useState<ContactSummary>();
  return (
    <>
      <ContactDirectory
        title="New conversation"
        subtitle="Choose a contact"
        onSelect={setContact}
      />
      <MessageContactSheet
        contact={contact}
        onClose={() => setContact(undefined)}
        onOpenConversation={(conversationId) =>
          navigation.dispatch(StackActions.replace('Conversation', { conversationId }))
        }
      />
    </>
  );
}
