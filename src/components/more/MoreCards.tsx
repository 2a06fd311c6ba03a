import { StyleSheet, View } from 'react-native';

import { useIsAdmin, useIsSupervisor } from '../../hooks/session/useCurrentUser';
import { spacing } from '../../theme/tokens';
import { TeamAdminMoreCard } from '../admin/TeamAdminMoreCard';
import { ConnectionsMoreCard } from '../connections/ConnectionsMoreCard';
import { ContactsMoreCard } from '../contacts/ContactsMoreCard';
import { QuickRepliesMoreCard } from '../quickReplies/QuickRepliesMoreCard';
import { ReportsMoreCard } from '../reports/ReportsMoreCard';
import { ScheduledMoreCard } from '../scheduled/ScheduledMoreCard';
import { SettingsMoreCard } from '../settings/SettingsMoreCard';

export function MoreCards() {
  const isAdmin = useIsAdmin();
  const isSupervisor = useIsSupervisor();

  return (
    <View style={styles.grid}>
      <ContactsMoreCard />
      <QuickRepliesMoreCard />
      <ScheduledMoreCard />
      {isSupervisor && <ReportsMoreCard />}
      {isSupervisor && <ConnectionsMoreCard />}
      {isAdmin && <TeamAdminMoreCard />}
      <SettingsMoreCard />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.cardGap },
});
