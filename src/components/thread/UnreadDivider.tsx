import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../lib/formatCount';
import { useColors } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { Typography } from '../../ui/Typography';

type Props = { count: number };

export function UnreadDivider({ count }: Props) {
  const lineStyle = [styles.line, { backgroundColor: useColors().accent }];
  return (
    <View style={styles.row}>
      <View style={lineStyle} />
      <Typography role="heading" variant="footnote" weight="semibold" color="blue">
        {formatCount(count, 'unread message')}
      </Typography>
      <View style={lineStyle} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.cardGap,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
  line: { flex: 1, height: 1, opacity: 0.3 },
});
