import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import type { ToastContent } from './toast';
import { ToastCard } from './ToastCard';
import { useToastOffset } from './useToastOffset';
import { WindowOverlay } from './WindowOverlay';

const config: ToastConfig = {
  none: () => null,
  card: ({ props, isVisible, hide }: ToastConfigParams<ToastContent>) => (
    <ToastCard {...props} isVisible={isVisible} onDismiss={hide} />
  ),
};

/** Mount once, after the navigator. */
export function ToastHost() {
  const topOffset = useToastOffset();
  return (
    <WindowOverlay>
      <Toast config={config} type="none" topOffset={topOffset} />
    </WindowOverlay>
  );
}
