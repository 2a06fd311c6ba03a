import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Unplug from 'lucide-react-native/icons/unplug';

import type { Connection } from '../../api/connections';
import type { Hue } from '../../theme/colors';

export const statusLabels: Record<
  Connection['status'],
  { label: string; hue: Hue; icon: LucideIcon }
> = {
  error: { label: 'Error', hue: 'red', icon: CircleAlert },
  disconnected: { label: 'Disconnected', hue: 'gray', icon: Unplug },
  pending: { label: 'Pending', hue: 'orange', icon: Hourglass },
  connected: { label: 'Connected', hue: 'green', icon: Check },
};

const FAULTY_STATUSES = ['error', 'disconnected', 'pending'] as const;

/** Those that are not connected, the most severe status first. */
export function getFaultyConnections(connections: Connection[]): Connection[] {
  return FAULTY_STATUSES.flatMap((status) =>
    connections.filter((connection) => connection.status === status),
  );
}
