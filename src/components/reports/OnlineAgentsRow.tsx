import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { OnlineAgentsSheet } from './OnlineAgentsSheet';
import type { LivePanel } from '../../api/reports';
import { useIsNarrow } from '../../hooks/common/useIsNarrow';
import { formatCount } from '../../lib/formatCount';
import { controlSize, spacing } from '../../theme/tokens';
import { CardRow } from '../../ui/CardRow';
import { PersonAvatar } from '../common/PersonAvatar';

const MAX_AVATAR_COUNT = 4;
const MAX_NARROW_AVATAR_COUNT = 2;

type Props = { panel: LivePanel; isDisabled: boolean };

export function OnlineAgentsRow({ panel, isDisabled }: Props) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const avatarCount = useIsNarrow() ? MAX_NARROW_AVATAR_COUNT : MAX_AVATAR_COUNT;
  const agents = panel.online_agents;
  const hasAgents = agents.length > 0;

  return (
    <>
      <CardRow
        title={`${hasAgents ? formatCount(agents.length, 'agent') : 'No agents'} online`}
        subtitle={panel.away_count > 0 ? `${panel.away_count} away` : 'Nobody away'}
        trailing={
          <View aria-hidden style={styles.avatars}>
            {agents.slice(0, avatarCount).map((agent) => (
              <PersonAvatar key={agent.id} person={agent} size={controlSize.action} />
            ))}
          </View>
        }
        hasChevron={hasAgents}
        isDisabled={isDisabled}
        onPress={hasAgents ? () => setIsSheetOpen(true) : undefined}
      />
      <OnlineAgentsSheet panel={panel} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  avatars: { flexDirection: 'row', gap: spacing.xs },
});
