import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createApp } from '../src/App';
import { createBrowserPush } from './browser/browserPush';
import { browserServices } from './browser/browserServices';
import { enableTextAreaGrowth } from './browser/textAreaGrowth';
import { phoneServices } from '../src/services/phoneServices';

const isBrowser = Platform.OS === 'web';
if (isBrowser) enableTextAreaGrowth();

// The API runs on the machine that serves this bundle.
const host = isBrowser ? window.location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
const defaultServerUrl = `http://${host}:${process.env.EXPO_PUBLIC_API_PORT ?? 8000}`;

// The fake relay cannot reach a phone. Without a token, the app notifies from its socket.
const push = isBrowser
  ? createBrowserPush()
  : { ...phoneServices.push, register: () => () => undefined };

registerRootComponent(
  createApp({ ...phoneServices, ...(isBrowser && browserServices), push, defaultServerUrl }),
);
