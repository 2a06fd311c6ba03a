import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { Contact } from '../../api/contacts';
import { ContactDirectory } from '../../components/contacts/ContactDirectory';
import { useContactCount } from '../../hooks/contacts/useContactCount';
import { formatContactCount } from '../../lib/formatContactCount';

export function ContactsScreen() {
  const navigation = useNavigation();
  const contactCount = useContactCount();
  const openContact = useCallback(
    (contact: Contact) => navigation.navigate('Contact', { contactId: contact.id }),
    [navigation],
  );

  return (
    <ContactDirectory
      title="Contacts"
      subtitle={contactCount ? formatContactCount(contactCount) : undefined}
      onSelect={openContact}
    />
  );
}
