import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { formatContactAddress, getContactHandles } from './contactHandles';
import type { Contact } from '../../api/contacts';
import { spacing } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { CardRow } from '../../ui/CardRow';
import { PersonAvatar } from '../common/PersonAvatar';

type Props = { contact: Contact; onPress: (contact: Contact) => void };

export const ContactCard = memo(function ContactCard({ contact, onPress }: Props) {
  const channel = getContactHandles(contact)[0]?.channel;
  return (
    <Card isFlush style={styles.card}>
      <CardRow
        title={contact.name}
        subtitle={formatContactAddress(contact)}
        leading={<PersonAvatar person={contact} channel={channel} size={48} />}
        hasChevron
        onPress={() => onPress(contact)}
        style={styles.row}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  row: { paddingVertical: spacing.xs },
});
