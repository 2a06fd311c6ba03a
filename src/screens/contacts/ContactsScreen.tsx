import { useNavigation } from '@react-navigation/native';

import { ContactDirectory } from '../../components/contacts/ContactDirectory';
import { useContactCount } from '../../hooks/contacts/useContactCount';
import { formatCount } from '../../lib/formatCount';

export function ContactsScreen() {
  const navigation = useNavigation();
  const contactCount = useContactCount();
  return (
    <ContactDirectory
      title="Contacts"
      subtitle={contactCount ? formatCount(contactCount, 'person', 'people') : undefined}
      onSelect={(contact) => navigation.navigate('Contact', { contactId: contact.id })}
    />
  );
}
