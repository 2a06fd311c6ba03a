import { Linking } from 'react-native';

import { showToast } from '../../ui/toast';

export function openLink(url: string): void {
  Linking.openURL(url).catch(() =>
    showToast({ tone: 'error', title: 'No app on this phone can open this link' }),
  );
}
