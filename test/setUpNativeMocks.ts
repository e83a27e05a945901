jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
// expo-router/testing-library installs react-native-reanimated/mock, which crashes
// react-native-sortables.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
// When a global Buffer exists, @exodus/bytes treats Expo's UTF-8-only TextDecoder as Node's and
// throws on import.
globalThis.TextDecoder = jest.requireActual('node:util').TextDecoder;
// The jestSetup of FlashList 2.0.2 replaces FlashList with undefined. Only its layout mock is used.
jest.unmock('@shopify/flash-list');
// The CommonJS build is only partly workletized and logs an error per row. Metro also resolves the
// source.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
