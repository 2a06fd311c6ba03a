import { StyleSheet, View } from 'react-native';

import type { InboxQuery, InboxTab } from '../../api/conversations';
import { getEffectiveTab, MAX_EXACT_TAB_COUNT } from '../../api/inboxQuery';
import { useInboxCounts } from '../../hooks/inbox/useInboxCounts';
import { useIsSupervisor } from '../../hooks/session/useCurrentUser';
import { useIsOnline } from '../../hooks/sync/useIsOnline';
import { capitalizeText } from '../../lib/capitalizeText';
import { formatInteger } from '../../lib/formatInteger';
import { controlSize, spacing } from '../../theme/tokens';
import { Divider } from '../../ui/Divider';
import { Tabs } from '../../ui/Tabs';
import { Typography } from '../../ui/Typography';

type Props = { query: InboxQuery; onChange: (tab: InboxTab) => void };

/** A query that ignores `tab` replaces the tabs with a line that states its scope. */
export function InboxTabs({ query, onChange }: Props) {
  const isSupervisor = useIsSupervisor();
  const isOnline = useIsOnline();
  const counts = useInboxCounts();
  const tab = getEffectiveTab(query);

  if (tab) {
    const tabs: InboxTab[] = isSupervisor ? ['mine', 'queue', 'all'] : ['mine', 'queue'];
    const options = tabs.map((value) => ({
      value,
      label: capitalizeText(value),
      count: counts && formatInteger(counts[value], MAX_EXACT_TAB_COUNT),
    }));
    return <Tabs options={options} value={tab} onChange={onChange} />;
  }

  const scope = isSupervisor ? 'all conversations' : 'all your queues';
  return (
    <>
      <View style={styles.scope}>
        <Typography variant="caption" weight="semibold" color="textSecondary">
          {isOnline ? `Results from ${scope}` : 'Results'}
        </Typography>
      </View>
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  scope: {
    justifyContent: 'center',
    minHeight: controlSize.touchTarget,
    paddingHorizontal: spacing.lg,
  },
});
