import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { Contact } from '../../api/contacts';
import { ContactDirectory } from '../../components/contacts/ContactDirectory';
import { useContactCount } from '../../hooks/contacts/useContactCount';
import { formatCount } from '../../lib/formatCount';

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
      subtitle={contactCount ? formatCount(contactCount, 'person', 'people') : undefined}
      onSelect={openContact}
    />
  );
}
