import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { Appearance, Share } from 'react-native';

import { createDateTimePickerService } from './dateTimePicker';
import { subscribeToAppState, subscribeToNetwork } from './deviceState';
import { createLinkSubscriber } from './links';
import { createPhoneAudioPlayer, phoneMicrophone } from './phoneAudio';
import { phoneFiles } from './phoneFiles';
import { phonePicker } from './phonePicker';
import { phonePush } from './phonePush';
import type { Services } from './Services';
import { PhoneStyledTextInput } from './styledTextInput';
import { openWebSocket } from './webSocket';

// The default would restore the session token from an iOS backup onto another phone.
const keychainAccessible = SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;

export const phoneServices: Services = {
  defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? '',
  fetch: (url, init) => fetch(url, init),
  openSocket: openWebSocket,
  storage: AsyncStorage,
  secureStorage: {
    getItem: (key) => SecureStore.getItemAsync(key),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, { keychainAccessible }),
    removeItem: (key) => SecureStore.deleteItemAsync(key),
  },
  dateTimePicker: createDateTimePickerService(),
  files: phoneFiles,
  picker: phonePicker,
  push: phonePush,
  StyledTextInput: PhoneStyledTextInput,
  microphone: phoneMicrophone,
  createAudioPlayer: createPhoneAudioPlayer,
  subscribeToNetwork,
  subscribeToAppState,
  subscribeToLinks: createLinkSubscriber(),
  shareText: (message) => Share.share({ message }),
  setNativeColorScheme: (scheme) =>
    Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
};
