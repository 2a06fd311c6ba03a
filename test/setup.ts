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
