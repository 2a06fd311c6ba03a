import { useNavigation } from '@react-navigation/native';
import ContactRound from 'lucide-react-native/icons/contact-round';

import { useContactCount } from '../../hooks/contacts/useContactCount';
import { formatCount } from '../../lib/formatCount';
import { MoreCard } from '../more/MoreCard';

export function ContactsMoreCard() {
  const navigation = useNavigation();
  const contactCount = useContactCount();
  return (
    <MoreCard
      icon={ContactRound}
      hue="cyan"
      title="Contacts"
      figure={
        contactCount === undefined ? undefined : formatCount(contactCount, 'person', 'people')
      }
      onPress={() => navigation.navigate('Contacts')}
    />
  );
}
