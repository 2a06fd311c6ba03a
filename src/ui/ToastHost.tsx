import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import type { ToastContent } from './toast';
import { ToastCard } from './ToastCard';
import { WindowOverlay } from './WindowOverlay';
import { spacing } from '../theme/tokens';

const config: ToastConfig = {
  none: () => null,
  card: ({ props, isVisible, hide }: ToastConfigParams<ToastContent>) => (
    <ToastCard {...props} isVisible={isVisible} onDismiss={hide} />
  ),
};

/** Mount once, after the navigator. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <WindowOverlay>
      <Toast config={config} type="none" topOffset={insets.top + spacing.sm} />
    </WindowOverlay>
  );
}
