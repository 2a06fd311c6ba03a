import SearchX from 'lucide-react-native/icons/search-x';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { EmptyView } from '../../ui/EmptyView';
import { SearchField } from '../../ui/SearchField';

/** For a list below a search field, which is used with the keyboard open. */
export const searchResultListProps = {
  keyboardDismissMode: 'on-drag',
  keyboardShouldPersistTaps: 'handled',
} as const;

export function HeaderSearchField(props: ComponentProps<typeof SearchField>) {
  return (
    <View style={styles.search}>
      <SearchField {...props} />
    </View>
  );
}

export function NoMatchesView() {
  return <EmptyView icon={SearchX} title="No matches" message="Try another name or word." />;
}

const styles = StyleSheet.create({
  search: { paddingTop: spacing.xs, paddingBottom: spacing.md, paddingHorizontal: spacing.lg },
});
