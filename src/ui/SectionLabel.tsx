import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { TextButton } from './TextButton';
import { Typography } from './Typography';
import { spacing } from '../theme/tokens';

type Props = {
  title: string;
  detail?: string;
  action?: { label: string; onPress: () => void };
  accessory?: ReactNode;
  isHeading?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function SectionLabel({ title, detail, action, accessory, isHeading = true, style }: Props) {
  return (
    <View style={[styles.row, style]}>
      <Typography
        role={isHeading ? 'heading' : undefined}
        variant="caption"
        weight="semibold"
        color="textSecondary"
        style={styles.title}
      >
        {title}
      </Typography>
      {detail ? (
        <Typography variant="caption" color="textHint">
          {detail}
        </Typography>
      ) : null}
      {action && <TextButton label={action.label} onPress={action.onPress} />}
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.xxs,
    paddingBottom: spacing.sm,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
