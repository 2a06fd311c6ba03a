import { useNavigation } from '@react-navigation/native';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useStore } from 'zustand';

import { useRuntime } from '../../hooks/session/useRuntime';
import { useUnsentItems } from '../../hooks/sync/useOutboundQueue';
import { formatCount } from '../../lib/formatCount';
import { formatListTime } from '../../lib/formatListTime';
import { CardRow } from '../../ui/CardRow';

export function SyncStateRow() {
  const navigation = useNavigation();
  const unsentCount = useUnsentItems().length;
  const lastSyncedAt = useStore(useRuntime().syncStatus, (status) => status.lastSyncedAt);
  const subtitle = lastSyncedAt ? `Last synced ${formatListTime(lastSyncedAt)}` : 'Not synced yet';

  if (unsentCount === 0) {
    return (
      <CardRow
        icon={CloudCheck}
        hue="green"
        title="Everything is sent"
        subtitle={subtitle}
        hasDivider
      />
    );
  }

  return (
    <CardRow
      icon={CloudUpload}
      hue="orange"
      title={`${formatCount(unsentCount, 'item')} not sent yet`}
      subtitle={subtitle}
      hasChevron
      hasDivider
      onPress={() => navigation.navigate('Unsent')}
    />
  );
}
