import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HeaderSearchField } from '../../components/common/HeaderSearchField';
import { NoMatchesView } from '../../components/common/NoMatchesView';
import { PlaceholderText } from '../../components/common/PlaceholderText';
import { QueryFallback } from '../../components/common/QueryFallback';
import { searchResultListProps } from '../../components/common/searchResultListProps';
import { useQuickReplies } from '../../hooks/quickReplies/useQuickReplies';
import { searchQuickReplies } from '../../lib/quickReplies';
import { spacing } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { EmptyView } from '../../ui/EmptyView';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { StackHeader } from '../../ui/StackHeader';
import { Typography } from '../../ui/Typography';

export function QuickRepliesScreen() {
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const query = useQuickReplies();
  const [search, setSearch] = useState('');
  const matches = searchQuickReplies(query.data ?? [], search);
  const createAction = {
    label: 'New quick reply',
    icon: Plus,
    onPress: () => navigation.navigate('QuickReplyForm'),
  };

  function renderContent() {
    if (!query.data) return <QueryFallback query={query} variant="cards" />;
    if (query.data.length === 0) {
      return (
        <EmptyView
          icon={Zap}
          title="No quick replies yet"
          message="Save the answers your team gives every day, then type / to use them."
          action={{ ...createAction, label: 'Add the first one' }}
        />
      );
    }
    if (matches.length === 0) return <NoMatchesView />;
    return (
      <FlatList
        {...searchResultListProps}
        data={matches}
        contentContainerStyle={[styles.list, { paddingBottom: bottom + spacing.lg }]}
        renderItem={({ item: reply }) => (
          <Card
            onPress={() => navigation.navigate('QuickReplyForm', { reply })}
            style={styles.card}
          >
            <Typography variant="name">/{reply.shortcut}</Typography>
            <PlaceholderText text={reply.body} numberOfLines={3} />
          </Card>
        )}
      />
    );
  }

  return (
    <Screen background="page">
      <StackHeader
        title="Quick replies"
        subtitle="Type / in a conversation"
        background="surface"
        hasDivider
        onBack={() => navigation.goBack()}
        actions={<IconButton {...createAction} variant="primary" />}
      >
        {Boolean(query.data?.length) && (
          <HeaderSearchField
            placeholder="Search quick replies"
            value={search}
            onChangeText={setSearch}
          />
        )}
      </StackHeader>
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, padding: spacing.lg },
  card: { gap: spacing.xs },
});
