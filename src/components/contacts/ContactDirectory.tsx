import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ContactCard } from './ContactCard';
import type { Contact } from '../../api/contacts';
import { useNextPage } from '../../hooks/common/useNextPage';
import { useContacts } from '../../hooks/contacts/useContacts';
import { usePullToRefresh } from '../../hooks/sync/usePullToRefresh';
import { spacing } from '../../theme/tokens';
import { EmptyView } from '../../ui/EmptyView';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { StackHeader } from '../../ui/StackHeader';
import { NextPageFooter } from '../common/NextPageFooter';
import { QueryFallback } from '../common/QueryFallback';
import { searchResultListProps } from '../common/searchResultListProps';

type Props = { title: string; subtitle?: string; onSelect: (contact: Contact) => void };

/** A screen with the searchable list of all contacts. */
export function ContactDirectory({ title, subtitle, onSelect }: Props) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [typedText, setTypedText] = useState('');
  const { contacts, searchText, query } = useContacts(typedText);
  const requestNextPage = useNextPage(query, contacts?.length ?? 0);
  const refreshProps = usePullToRefresh(query.refetch);
  const openForm = () => navigation.navigate('ContactForm', { initialText: searchText });

  const emptyView = (
    <EmptyView
      icon={searchText ? SearchX : UsersRound}
      title={searchText ? 'No matches' : 'No contacts yet'}
      message={
        searchText
          ? 'Check the name or number, or add a new contact.'
          : 'Customers appear here when they first write. You can also add them yourself.'
      }
      action={{ label: 'Add a contact', icon: Plus, onPress: openForm }}
    />
  );

  return (
    <Screen background="page">
      <StackHeader
        title={title}
        subtitle={subtitle}
        background="surface"
        hasDivider
        onBack={() => navigation.goBack()}
        actions={
          <IconButton icon={Plus} label="New contact" variant="primary" onPress={openForm} />
        }
      >
        <SearchField
          value={typedText}
          placeholder="Search name or phone"
          maxLength={200}
          onChangeText={setTypedText}
          style={styles.search}
        />
      </StackHeader>
      {!contacts && <QueryFallback query={query} variant="cards" />}
      {contacts?.length === 0 && emptyView}
      {contacts?.length ? (
        <FlashList
          key={searchText}
          data={contacts}
          keyExtractor={(contact) => contact.id}
          renderItem={({ item }) => <ContactCard contact={item} onPress={onSelect} />}
          {...searchResultListProps}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingTop: spacing.md, paddingBottom: insets.bottom }}
          ListFooterComponent={<NextPageFooter query={query} />}
          onEndReached={requestNextPage}
          {...refreshProps}
        />
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
