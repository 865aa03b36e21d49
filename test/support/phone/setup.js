// Replaces the native half of each library that jest-expo does not cover.

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

// Loads the real SDK without the cache cleanup interval that it starts on import, which would keep
// the Jest worker alive.
jest.mock('@sentry/react-native', () => {
  const setIntervalSpy = jest.spyOn(globalThis, 'setInterval').mockImplementation();
  const sdk = jest.requireActual('@sentry/react-native');
  setIntervalSpy.mockRestore();
  return sdk;
});

// react-native-webview ships no mock. Its JavaScript runs unchanged against this native module.
require('react-native').NativeModules.RNCWebViewModule = {
  shouldStartLoadWithLockIdentifier: jest.fn(),
};

require('@shopify/flash-list/jestSetup');
// Keeps that setup's layout measurements and drops its replacement of FlashList, which refers to
// an export that version 2.0 does not have.
jest.dontMock('@shopify/flash-list');

require('react-native-reanimated').setUpTests();

// @exodus/bytes takes a native Buffer as proof of a complete TextDecoder, and Expo's is UTF-8 only.
// This flag marks Buffer as a polyfill, so the library takes the same path as on a phone.
Buffer.TYPED_ARRAY_SUPPORT = true;
