import WifiOff from 'lucide-react-native/icons/wifi-off';

import { EmptyView } from './EmptyView';

export function OfflineView() {
  return (
    <EmptyView
      icon={WifiOff}
      title="You’re offline"
      message="This isn’t saved on your phone yet. It will load when you’re back online."
    />
  );
}
