import AsyncStorage from '@react-native-async-storage/async-storage';

import { browserDateTimePicker } from './browserDateTimePicker';
import { copyText } from '../../src/components/common/copyText';
import type { Services } from '../../src/services/Services';

/** Stand-ins for the services that need a phone. */
export const browserServices: Partial<Services> = {
  secureStorage: AsyncStorage,
  dateTimePicker: browserDateTimePicker,
  shareText: copyText,
  setNativeColorScheme: (scheme) => {
    document.documentElement.style.colorScheme = scheme === 'system' ? 'light dark' : scheme;
  },
};
