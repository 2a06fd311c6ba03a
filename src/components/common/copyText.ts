import * as Clipboard from 'expo-clipboard';

import { showToast } from '../../ui/toast';

export async function copyText(text: string): Promise<void> {
  await Clipboard.setStringAsync(text);
  showToast({ tone: 'success', title: 'Copied' });
}
