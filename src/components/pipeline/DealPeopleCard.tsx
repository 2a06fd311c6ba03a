import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { OwnerSheet } from './OwnerSheet';
import type { Deal } from '../../api/deals';
import { useUsers } from '../../hooks/directory/useDirectory';
import { useEnqueueOperation } from '../../hooks/sync/useOutboundQueue';
import { controlSize, iconSize, spacing } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { CardRow } from '../../ui/CardRow';
import { IconButton } from '../../ui/IconButton';
import { PersonAvatar } from '../common/PersonAvatar';
import { MessageContactSheet } from '../contacts/MessageContactSheet';

type Props = { deal: Deal };

export function DealPeopleCard({ deal }: Props) {
  const navigation = useNavigation();
  const enqueueOperation = useEnqueueOperation();
  const owner = useUsers().find(({ id }) => id === deal.owner_id);
  const [openSheet, setOpenSheet] = useState<'message' | 'owner'>();
  const closeSheet = () => setOpenSheet(undefined);

  function changeOwner(ownerId: string) {
    if (ownerId === deal.owner_id) return;
    void enqueueOperation({
      type: 'updateDeal',
      payload: { deal, changes: { owner_id: ownerId } },
    });
  }

  return (
    <Card isFlush>
      <View style={styles.contactLine}>
        <CardRow
          title={deal.contact.name}
          subtitle="Contact"
          leading={<PersonAvatar person={deal.contact} size={36} />}
          onPress={() => navigation.navigate('Contact', { contactId: deal.contact_id })}
          style={styles.contactRow}
        />
        <IconButton
          icon={MessageCircle}
          label={`Message ${deal.contact.name}`}
          variant="tint"
          iconSize={iconSize.lg}
          onPress={() => setOpenSheet('message')}
          style={styles.messageButton}
        />
      </View>
      {owner && (
        <CardRow
          title={owner.name}
          subtitle="Owner"
          leading={<PersonAvatar person={owner} size={36} />}
          hasChevron
          hasDivider
          onPress={() => setOpenSheet('owner')}
        />
      )}
      <OwnerSheet
        isOpen={openSheet === 'owner'}
        ownerId={deal.owner_id}
        onSelect={changeOwner}
        onClose={closeSheet}
      />
      <MessageContactSheet
        contact={openSheet === 'message' ? deal.contact : undefined}
        onClose={closeSheet}
        onOpenConversation={(conversationId) =>
          navigation.navigate('Conversation', { conversationId })
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  contactLine: { justifyContent: 'center' },
  contactRow: { paddingRight: controlSize.touchTarget },
  messageButton: { position: 'absolute', right: spacing.card },
});
