import { format } from 'date-fns/format';
import { StyleSheet, View } from 'react-native';

import { type Contact, setContactPhoto } from '../../api/contacts';
import { Typography } from '../../ui/Typography';
import { PhotoButton } from '../common/PhotoButton';

type Props = { contact: Contact };

export function ContactProfile({ contact }: Props) {
  return (
    <View style={styles.profile}>
      <PhotoButton
        person={contact}
        sendRequest={(client, mediaId) =>
          setContactPhoto(client, { contactId: contact.id, mediaId })
        }
      />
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
