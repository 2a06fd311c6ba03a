import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { CardRow } from '../../ui/CardRow';
import { Divider } from '../../ui/Divider';

type Props = ComponentProps<typeof CardRow> & { actions: ReactNode };

/** The buttons are beside the row: a screen reader cannot reach one inside a pressable. */
export function ActionRow({ actions, hasDivider, ...rowProps }: Props) {
  return (
    <View style={styles.frame}>
      <CardRow {...rowProps} hasDivider={hasDivider} style={styles.row} />
      <View>
        {hasDivider && <Divider />}
        <View style={styles.actions}>{actions}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row' },
  row: { flex: 1 },
  actions: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.card,
  },
});
