import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NotificationAvatar } from './NotificationAvatar';
import type { AppNotification } from '../../api/notifications';
import { useColors } from '../../theme/ThemeProvider';
import { durationMs, radius, shadow, spacing } from '../../theme/tokens';
import { BackgroundContext } from '../../ui/BackgroundContext';
import { IconButton } from '../../ui/IconButton';
import { Touchable } from '../../ui/Touchable';
import { Typography } from '../../ui/Typography';

const entering = FadeInUp.duration(durationMs.fade);

type Props = { notification: AppNotification; onPress: () => void; onDismiss: () => void };

export function NotificationBanner({ notification, onPress, onDismiss }: Props) {
  const { card: backgroundColor, fieldOutline: borderColor } = useColors();
  const top = useSafeAreaInsets().top + spacing.xs;
  const { kind, title, body } = notification;
  const swipe = Gesture.Fling().direction(Directions.UP).runOnJS(true).onStart(onDismiss);

  return (
    <GestureDetector gesture={swipe}>
      <Animated.View
        entering={entering}
        style={[styles.banner, { top, backgroundColor, borderColor }]}
      >
        <Touchable
          aria-label={`Notification, ${title}: ${body}`}
          onPress={onPress}
          style={styles.content}
        >
          <BackgroundContext value="card">
            <NotificationAvatar notification={notification} />
          </BackgroundContext>
          <View style={styles.text}>
            <Typography variant="label" numberOfLines={1}>
              {title}
            </Typography>
            <Typography
              variant="secondary"
              color={kind === 'failed_send' ? 'red' : 'textSecondary'}
              numberOfLines={2}
            >
              {body}
            </Typography>
          </View>
        </Touchable>
        <IconButton
          icon={X}
          label="Dismiss notification"
          variant="plain"
          iconColor="textHint"
          onPress={onDismiss}
        />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.inline,
    borderWidth: 1,
    borderRadius: radius.xl,
    boxShadow: shadow.floating,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: spacing.xs,
  },
  text: { flex: 1 },
});
