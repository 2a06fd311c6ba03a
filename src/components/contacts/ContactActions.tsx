import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CircleDollarSign from 'lucide-react-native/icons/circle-dollar-sign';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ContactActionTile } from './ContactActionTile';
import { MessageContactSheet } from './MessageContactSheet';
import type { ContactSummary } from '../../api/contacts';
import { spacing } from '../../theme/tokens';

type Props = { contact: ContactSummary };

export function ContactActions({ contact }: Props) {
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View style={styles.row}>
      <ContactActionTile
        icon={MessageCircle}
        label="Message"
        onPress={() => setIsSheetOpen(true)}
      />
      <ContactActionTile
        icon={CircleDollarSign}
        label="New deal"
        onPress={() => navigation.navigate('DealForm', { contact })}
      />
      <ContactActionTile
        icon={CalendarPlus}
        label="Book"
        onPress={() => navigation.navigate('AppointmentForm', { contact })}
      />
      <MessageContactSheet
        contact={isSheetOpen ? contact : undefined}
        onClose={() => setIsSheetOpen(false)}
        onOpenConversation={(conversationId) =>
          navigation.navigate('Conversation', { conversationId })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
});
