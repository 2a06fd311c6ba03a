import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { create } from 'zustand';

import { durationMs } from '../theme/tokens';

export type ToastContent = {
  tone: 'success' | 'error' | 'warning' | 'info';
  title: string;
  detail?: string;
  onPress?: () => void;
};

export const useToastStore = create<{ content?: ToastContent }>(() => ({}));

export function showToast(content: ToastContent): void {
  const { tone, title, detail } = content;
  Toast.show({
    type: 'card',
    props: content,
    visibilityTime: tone === 'error' ? durationMs.errorToast : durationMs.toast,
    onShow: () => useToastStore.setState({ content }),
    onHide: () => useToastStore.setState({ content: undefined }),
  });
  AccessibilityInfo.announceForAccessibility(detail ? `${title}. ${detail}` : title);
}
