import type { LucideIcon } from 'lucide-react-native';
import Inbox from 'lucide-react-native/icons/inbox';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { CenteredContent } from './CenteredContent';
import { Icon } from './Icon';
import { Typography } from './Typography';
import { useColors } from '../theme/ThemeProvider';
import { radius, spacing } from '../theme/tokens';

type Props = {
  icon?: LucideIcon;
  title: string;
  message?: string;
  action?: { label: string; icon?: LucideIcon; onPress: () => void };
};

export function EmptyView({ icon = Inbox, title, message, action }: Props) {
  const discStyle = [styles.disc, { backgroundColor: useColors().blueTintStrong }];
  return (
    <CenteredContent>
      <View style={styles.illustration}>
        <View style={[discStyle, styles.outerDisc]} />
        <View style={[discStyle, styles.innerDisc]} />
        <Icon icon={icon} size={34} color="accent" strokeWidth={1.8} />
      </View>
      <Typography role="heading" variant="heading" align="center">
        {title}
      </Typography>
      {message ? (
        <Typography color="textSecondary" align="center" style={styles.message}>
          {message}
        </Typography>
      ) : null}
      {action && <Button {...action} size="medium" style={styles.action} />}
    </CenteredContent>
  );
}

const styles = StyleSheet.create({
  illustration: {
    width: 124,
    height: 124,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.lg,
  },
  disc: { position: 'absolute', borderRadius: radius.pill },
  outerDisc: { width: '100%', height: '100%', opacity: 0.45 },
  innerDisc: { width: '66%', height: '66%' },
  message: { maxWidth: 300, marginTop: spacing.sm },
  action: { marginTop: spacing.xl, paddingHorizontal: spacing.xl },
});
