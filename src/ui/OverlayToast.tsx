import { StyleSheet, View } from 'react-native';
import Toast from 'react-native-toast-message';

import { useToastStore } from './toast';
import { ToastCard } from './ToastCard';
import { useToastOffset } from './useToastOffset';

/** A copy of the current toast. An Android modal is a separate window that covers ToastHost. */
export function OverlayToast() {
  const top = useToastOffset();
  const content = useToastStore((state) => state.content);
  if (!content) return null;

  return (
    <View aria-hidden style={[styles.container, { top }]}>
      <ToastCard {...content} isVisible onDismiss={() => Toast.hide()} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 0, right: 0, alignItems: 'center' },
});
