import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Capabilities } from '../../api/messageRules';
import { useColors } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { Typography } from '../../ui/Typography';

type Props = { capabilities: Capabilities; action: ReactNode };

export function WindowClosedStrip({ capabilities, action }: Props) {
  return (
    <View style={[styles.strip, { backgroundColor: useColors().redTint }]}>
      <View accessible style={styles.text}>
        <Typography variant="secondary" weight="semibold" color="red">
          {capabilities.reply_window_hours}-hour window closed
        </Typography>
        <Typography variant="caption" color="textSecondary">
          {capabilities.has_templates
            ? 'Only templates can be sent'
            : 'You can reply once the customer writes again'}
        </Typography>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.cardGap,
    paddingLeft: spacing.lg,
  },
  text: { flexGrow: 1, flexBasis: 170 },
});
