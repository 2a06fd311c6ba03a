import { StyleSheet, View } from 'react-native';

import { ActiveFilters } from './ActiveFilters';
import { FilterButton } from './FilterButton';
import { InboxActions } from './InboxActions';
import { InboxTabs } from './InboxTabs';
import { useIsNarrow } from '../../hooks/common/useIsNarrow';
import type { InboxQueryState } from '../../hooks/inbox/useInboxQuery';
import { spacing } from '../../theme/tokens';
import { SearchField } from '../../ui/SearchField';
import { TabHeader } from '../../ui/TabHeader';

const MAX_SEARCH_LENGTH = 200;

type Props = { inbox: InboxQueryState };

export function InboxHeader({ inbox }: Props) {
  const isNarrow = useIsNarrow();

  return (
    <TabHeader title="Inbox" actions={<InboxActions />}>
      <View style={styles.searchLine}>
        <SearchField
          value={inbox.searchText}
          placeholder={isNarrow ? 'Search conversations' : 'Search name, phone or message'}
          maxLength={MAX_SEARCH_LENGTH}
          onChangeText={inbox.setSearchText}
          style={styles.searchField}
        />
        <FilterButton filters={inbox.filters} onChange={inbox.setFilters} />
      </View>
      <InboxTabs query={inbox.query} onChange={inbox.setTab} />
      <ActiveFilters filters={inbox.filters} onChange={inbox.setFilters} />
    </TabHeader>
  );
}

const styles = StyleSheet.create({
  searchLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xxs,
    paddingHorizontal: spacing.lg,
  },
  searchField: { flex: 1 },
});
