import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { setMaxListeners } from 'node:events';
// Its mock replaces requestAnimationFrame on load, so it is loaded before that is wrapped below.
import 'react-native-worklets';

// Every timer and subscription of a session listens to one AbortSignal, and Node warns above 10.
setMaxListeners(100);
configure({ asyncUtilTimeout: 15_000 });
// Queries notify their observers from a timer, which is outside any act() of the test.
notifyManager.setNotifyFunction((notify) => void act(notify));
// FlashList sets state from an animation frame, which is outside act() too.
const requestFrame = requestAnimationFrame;
globalThis.requestAnimationFrame = (callback) =>
  requestFrame((timeMs) => void act(() => void callback(timeMs)));

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);
// The library's mock defers scheduleOnRN to a microtask, which runs outside act().
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual<object>('react-native-worklets/src/mock'),
  scheduleOnRN: (callback: CallableFunction, ...args: unknown[]) => callback(...args),
}));
// The library's mock omits useReducedMotion.
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual<object>('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock(
  '@gorhom/bottom-sheet',
  () => jest.requireActual<{ bottomSheetMock: object }>('./mocks/bottomSheet').bottomSheetMock,
);
jest.mock(
  'react-native/Libraries/Modal/Modal',
  () => jest.requireActual<{ modalMock: object }>('./mocks/modal').modalMock,
);
jest.mock('expo-audio', () => jest.requireActual<{ audioMock: object }>('./mocks/audio').audioMock);
jest.mock('expo-video', () => jest.requireActual<{ videoMock: object }>('./mocks/video').videoMock);
// Jest resolves the CommonJS build, whose gesture callbacks Babel cannot convert to worklets.
jest.mock(
  'react-native-gesture-handler/ReanimatedSwipeable',
  () => jest.requireActual<{ View: object }>('react-native').View,
);
jest.mock('expo-crypto', () => jest.requireActual<object>('node:crypto'));
