import Lock from 'lucide-react-native/icons/lock';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { controlSize, iconSize, spacing } from '../../theme/tokens';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Typography } from '../../ui/Typography';

type Props = { onClose: () => void };

export function NoteHeading({ onClose }: Props) {
  return (
    <View style={styles.heading}>
      <Icon icon={Lock} size={iconSize.sm} color="yellow" />
      <Typography aria-live="polite" variant="footnote" color="yellow" style={styles.title}>
        <Typography variant="footnote" weight="semibold" color="yellow">
          Internal note
        </Typography>
        {' · only your team sees this'}
      </Typography>
      <IconButton
        icon={X}
        label="Leave note mode"
        variant="plain"
        hue="yellow"
        size={controlSize.pill}
        iconSize={iconSize.lg}
        onPress={onClose}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.inline,
    marginBottom: -spacing.xs,
    paddingTop: spacing.inline,
    paddingLeft: spacing.card,
    paddingRight: spacing.sm,
  },
  title: { flex: 1, marginRight: -spacing.md },
});
