import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '../../src/services/Services';

/** Stand-ins for the services that need a phone. */
export const browserServices: Partial<Services> = {
  secureStorage: AsyncStorage,
  setNativeColorScheme: (scheme) => {
    document.documentElement.style.colorScheme = scheme === 'system' ? 'light dark' : scheme;
  },
};
