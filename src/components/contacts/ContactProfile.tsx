import { format } from 'date-fns/format';
import { StyleSheet, View } from 'react-native';

import { ContactPhotoButton } from './ContactPhotoButton';
import type { Contact } from '../../api/contacts';
import { Typography } from '../../ui/Typography';

type Props = { contact: Contact };

export function ContactProfile({ contact }: Props) {
  return (
    <View style={styles.profile}>
      <ContactPhotoButton contact={contact} />
      <Typography role="heading" variant="heading" align="center" selectable>
        {contact.name}
      </Typography>
      <Typography variant="caption" color="textSecondary" align="center">
        {`Contact since ${format(contact.created_at, 'MMMM yyyy')}`}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  profile: { alignItems: 'center' },
});
