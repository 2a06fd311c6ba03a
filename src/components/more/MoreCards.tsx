import { StyleSheet, View } from 'react-native';

import { SettingsCard } from './SettingsCard';
import { TeamAdminCard } from './TeamAdminCard';
import { useIsAdmin, useIsSupervisor } from '../../hooks/session/useCurrentUser';
import { spacing } from '../../theme/tokens';
import { ConnectionsCard } from '../connections/ConnectionsCard';
import { ContactsMoreCard } from '../contacts/ContactsMoreCard';
import { QuickRepliesMoreCard } from '../quickReplies/QuickRepliesMoreCard';
import { ReportsMoreCard } from '../reports/ReportsMoreCard';
import { ScheduledMoreCard } from '../scheduled/ScheduledMoreCard';

export function MoreCards() {
  const isAdmin = useIsAdmin();
  const isSupervisor = useIsSupervisor();

  return (
    <View style={styles.grid}>
      <ContactsMoreCard />
      <QuickRepliesMoreCard />
      <ScheduledMoreCard />
      {isSupervisor && <ReportsMoreCard />}
      {isSupervisor && <ConnectionsCard />}
      {isAdmin && <TeamAdminCard />}
      <SettingsCard />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.cardGap },
});
