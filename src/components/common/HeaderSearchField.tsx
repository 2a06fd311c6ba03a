import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { SearchField } from '../../ui/SearchField';

export function HeaderSearchField(props: ComponentProps<typeof SearchField>) {
  return (
    <View style={styles.search}>
      <SearchField {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  search: { paddingTop: spacing.xs, paddingBottom: spacing.md, paddingHorizontal: spacing.lg },
});
