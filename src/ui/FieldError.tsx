import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Typography } from './Typography';
import { useAnnouncement } from './useAnnouncement';
import { iconSize, spacing } from '../theme/tokens';

type Props = { message?: string };

export function FieldError({ message }: Props) {
  useAnnouncement(message);
  if (!message) return null;

  return (
    <View accessible role="alert" aria-live="polite" style={styles.row}>
      <View style={styles.icon}>
        <Icon icon={CircleAlert} size={iconSize.sm} color="red" />
      </View>
      <Typography variant="caption" color="red" style={styles.message}>
        {message}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingTop: spacing.inline,
    paddingHorizontal: spacing.xxs,
  },
  icon: { paddingTop: spacing.xxs },
  message: { flex: 1 },
});
