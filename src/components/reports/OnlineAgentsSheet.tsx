import { millisecondsInMinute } from 'date-fns/constants';

import type { LivePanel } from '../../api/reports';
import { formatTimeSpan } from '../../lib/formatTimeSpan';
import { spacing } from '../../theme/tokens';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { PersonAvatar } from '../common/PersonAvatar';

type Props = { panel: LivePanel; isOpen: boolean; onClose: () => void };

export function OnlineAgentsSheet({ panel, ...sheetProps }: Props) {
  function formatLastSeen(lastSeenAt: string): string {
    const ageMs = Date.parse(panel.generated_at) - Date.parse(lastSeenAt);
    return ageMs < millisecondsInMinute ? 'Seen just now' : `Seen ${formatTimeSpan(ageMs)} ago`;
  }

  return (
    <Sheet
      {...sheetProps}
      title="Agents online"
      subtitle="Available, and seen in the last 12 hours"
      isFlush
    >
      {panel.online_agents.map((agent, index) => (
        <ListRow
          key={agent.id}
          leading={<PersonAvatar person={agent} presence="online" />}
          title={agent.name}
          subtitle={formatLastSeen(agent.last_seen_at)}
          gutter={spacing.xl}
          hasDivider={index > 0}
        />
      ))}
    </Sheet>
  );
}
