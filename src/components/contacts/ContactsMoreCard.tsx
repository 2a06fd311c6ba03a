import { useNavigation } from '@react-navigation/native';
import ContactRound from 'lucide-react-native/icons/contact-round';

import { useContactCount } from '../../hooks/contacts/useContactCount';
import { formatContactCount } from '../../lib/formatContactCount';
import { MoreCard } from '../more/MoreCard';

export function ContactsMoreCard() {
  const navigation = useNavigation();
  const contactCount = useContactCount();
  return (
    <MoreCard
      icon={ContactRound}
      hue="blue"
      title="Contacts"
      figure={contactCount === undefined ? undefined : formatContactCount(contactCount)}
      onPress={() => navigation.navigate('Contacts')}
    />
  );
}
