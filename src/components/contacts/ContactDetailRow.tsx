import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { iconSize, spacing } from '../../theme/tokens';
import { Divider } from '../../ui/Divider';

type Props = { leading: ReactNode; actions?: ReactNode; hasDivider?: boolean; children: ReactNode };

export function ContactDetailRow({ leading, actions, hasDivider, children }: Props) {
  return (
    <View style={styles.row}>
      <View style={styles.leading}>{leading}</View>
      <View style={styles.body}>
        <View style={styles.line}>
          <View style={styles.text}>{children}</View>
          {actions}
        </View>
        {hasDivider && <Divider />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingLeft: spacing.card },
  leading: { width: iconSize.xxl, height: 48, alignItems: 'center', justifyContent: 'center' },
  body: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', minHeight: 48, paddingRight: spacing.xxs },
  text: { flex: 1, paddingVertical: spacing.md, paddingRight: spacing.md },
});
