import AsyncStorage from '@react-native-async-storage/async-storage';

import { browserDateTimePicker } from './browserDateTimePicker';
import { browserFiles } from './browserFiles';
import { browserPicker } from './browserPicker';
import { BrowserStyledTextInput } from './browserStyledTextInput';
import { copyText } from '../../src/components/common/copyText';
import { phoneMicrophone } from '../../src/services/phoneAudio';
import type { Services } from '../../src/services/Services';

/** Stand-ins for the services that need a phone. */
export const browserServices: Partial<Services> = {
  secureStorage: AsyncStorage,
  files: browserFiles,
  picker: browserPicker,
  microphone: {
    ...phoneMicrophone,
    // In a browser, expo-audio prompts for access when it is only asked for the status.
    isDenied: async () =>
      (await navigator.permissions.query({ name: 'microphone' })).state === 'denied',
  },
  dateTimePicker: browserDateTimePicker,
  StyledTextInput: BrowserStyledTextInput,
  shareText: copyText,
  setNativeColorScheme: (scheme) => {
    document.documentElement.style.colorScheme = scheme === 'system' ? 'light dark' : scheme;
  },
};
