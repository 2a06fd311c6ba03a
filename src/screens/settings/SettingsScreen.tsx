import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';

import { CardSection } from '../../components/common/CardSection';
import { NotificationSettings } from '../../components/notifications/NotificationSettings';
import { AppVersion } from '../../components/settings/AppVersion';
import { CacheLimitRow } from '../../components/settings/CacheLimitRow';
import { CacheUsageRow } from '../../components/settings/CacheUsageRow';
import { ProfileCard } from '../../components/settings/ProfileCard';
import { SignOutButton } from '../../components/settings/SignOutButton';
import { SyncStateRow } from '../../components/settings/SyncStateRow';
import { ThemeRow } from '../../components/settings/ThemeRow';
import { CardRow } from '../../ui/CardRow';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { StackHeader } from '../../ui/StackHeader';

export function SettingsScreen() {
  const navigation = useNavigation();

  return (
    <Screen background="page">
      <StackHeader title="Settings" onBack={() => navigation.goBack()} />
      <ScrollContent>
        <ProfileCard />
        <NotificationSettings />
        <CardSection title="Appearance">
          <ThemeRow />
        </CardSection>
        <CardSection title="Offline">
          <CacheUsageRow />
          <CacheLimitRow />
          <SyncStateRow />
        </CardSection>
        <CardSection title="Account">
          <CardRow
            icon={KeyRound}
            hue="orange"
            title="Change password"
            hasChevron
            onPress={() => navigation.navigate('PasswordForm')}
          />
        </CardSection>
        <SignOutButton />
        <AppVersion />
      </ScrollContent>
    </Screen>
  );
}
