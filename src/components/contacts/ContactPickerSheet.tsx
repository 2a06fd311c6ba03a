import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { formatContactAddress } from './contactHandles';
import type { ContactSummary } from '../../api/contacts';
import { useContactCreation } from '../../hooks/contacts/useContactCreation';
import { useContacts } from '../../hooks/contacts/useContacts';
import { spacing } from '../../theme/tokens';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { SearchField } from '../../ui/SearchField';
import { Sheet } from '../../ui/Sheet';
import { Typography } from '../../ui/Typography';
import { useDeferredAction } from '../../ui/useDeferredAction';
import { NextPageFooter } from '../common/NextPageFooter';
import { PersonAvatar } from '../common/PersonAvatar';
import { QueryFallback } from '../common/QueryFallback';

type Props = {
  isOpen: boolean;
  onClose: () => void;
  /** Also receives a contact that the user creates from the sheet. */
  onSelect: (contact: ContactSummary) => void;
};

export function ContactPickerSheet({ isOpen, onClose, onSelect }: Props) {
  const [typedText, setTypedText] = useState('');
  const { contacts, searchText, query } = useContacts(typedText);
  const { deferAction, runDeferredAction } = useDeferredAction();
  const openContactForm = useContactCreation(onSelect);

  function selectContact(contact: ContactSummary) {
    onSelect(contact);
    onClose();
  }

  function createContact() {
    deferAction(() => openContactForm(typedText.trim()));
    onClose();
  }

  function handleClosed() {
    setTypedText('');
    runDeferredAction();
  }

  return (
    <Sheet
      isOpen={isOpen}
      title="Choose a contact"
      isFlush
      isFullHeight
      header={
        <SearchField
          value={typedText}
          placeholder="Search name or phone"
          maxLength={200}
          onChangeText={setTypedText}
        />
      }
      onClose={onClose}
      onClosed={handleClosed}
    >
      <ListRow
        title="New contact"
        titleColor="blue"
        leading={<IconTile icon={UserRoundPlus} size={40} shape="circle" />}
        gutter={spacing.xl}
        onPress={createContact}
      />
      {!contacts && <QueryFallback query={query} />}
      {contacts?.map((contact) => (
        <ListRow
          key={contact.id}
          title={contact.name}
          subtitle={formatContactAddress(contact)}
          leading={<PersonAvatar person={contact} />}
          gutter={spacing.xl}
          hasDivider
          onPress={() => selectContact(contact)}
        />
      ))}
      {contacts?.length === 0 && (
        <Typography color="textHint" align="center" style={styles.emptyMessage}>
          {searchText ? 'No matches' : 'No contacts yet'}
        </Typography>
      )}
      <NextPageFooter query={query} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  emptyMessage: { padding: spacing.xxl },
});
