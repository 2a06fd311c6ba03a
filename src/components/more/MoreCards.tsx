import { StyleSheet, View } from 'react-native';

import { SettingsCard } from './SettingsCard';
import { TeamAdminCard } from './TeamAdminCard';
import { useIsAdmin } from '../../hooks/session/useCurrentUser';
import { spacing } from '../../theme/tokens';

export function MoreCards() {
  const isAdmin = useIsAdmin();

  return (
    <View style={styles.grid}>
      {isAdmin && <TeamAdminCard />}
      <SettingsCard />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.cardGap },
});
