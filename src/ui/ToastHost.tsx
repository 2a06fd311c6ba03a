import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import type { ToastContent } from './toast';
import { ToastCard } from './ToastCard';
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
  const toast = <Toast config={config} type="none" topOffset={insets.top + spacing.sm} />;
  if (Platform.OS !== 'ios') return toast;

  // iOS presents modal screens above the React root view.
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {toast}
    </FullWindowOverlay>
  );
}
