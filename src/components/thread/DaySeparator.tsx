import { StyleSheet, View } from 'react-native';

import { useNow } from '../../hooks/common/useNow';
import { formatDay } from '../../lib/formatDay';
import { useColors } from '../../theme/ThemeProvider';
import { radius, shadow, spacing } from '../../theme/tokens';
import { Typography } from '../../ui/Typography';

type Props = { time: string };

export function DaySeparator({ time }: Props) {
  const nowMs = useNow();
  return (
    <View style={[styles.pill, { backgroundColor: useColors().card }]}>
      <Typography role="heading" variant="footnote" weight="semibold" color="textSecondary">
        {formatDay(time, nowMs)}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    marginBottom: spacing.md,
    paddingHorizontal: spacing.cardGap,
    paddingVertical: 3,
    borderRadius: radius.pill,
    boxShadow: shadow.faint,
  },
});
