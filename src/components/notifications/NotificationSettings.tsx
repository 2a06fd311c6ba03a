import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { StyleSheet } from 'react-native';

import { useHasPushPermission } from '../../hooks/notifications/usePushPermission';
import { useAppContext, usePreference } from '../../hooks/session/useAppContext';
import { useIsOnline } from '../../hooks/sync/useIsOnline';
import { spacing } from '../../theme/tokens';
import { CardRow } from '../../ui/CardRow';
import { Notice } from '../../ui/Notice';
import { Toggle } from '../../ui/Toggle';
import { CardSection } from '../common/CardSection';

export function NotificationSettings() {
  const { services, preferences } = useAppContext();
  const [isEnabled] = usePreference('areNotificationsEnabled');
  const hasPermission = useHasPushPermission();
  const hint = useIsOnline() ? undefined : 'A change applies once you’re back online.';

  function setIsEnabled(areNotificationsEnabled: boolean): void {
    preferences.setState({
      areNotificationsEnabled,
      ...(areNotificationsEnabled && { wasPushPermissionRequested: false }),
    });
  }

  return (
    <CardSection title="Notifications" hint={hint}>
      <CardRow
        icon={Bell}
        hue="blue"
        title="New messages"
        subtitle={isEnabled ? 'Name, photo and preview' : 'Off on this phone'}
        trailing={<Toggle label="Notifications" value={isEnabled} onChange={setIsEnabled} />}
      />
      {isEnabled && hasPermission === false && (
        <Notice
          hue="orange"
          icon={BellOff}
          message="Blocked on this phone"
          action={{ label: 'Open settings', onPress: () => void services.push.openSettings() }}
          style={styles.notice}
        />
      )}
    </CardSection>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.card, marginBottom: spacing.card },
});
