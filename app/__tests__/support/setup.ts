import '@shopify/flash-list/jestSetup';
import { keychainFake, netInfoFake } from './fakes';

// Nothing plays a native animation here, so a screen that fades in would stay transparent.
const { default: nativeAnimation } = require('react-native/src/private/animated/NativeAnimatedHelper');
nativeAnimation.shouldUseNativeDriver = () => false;

beforeEach(() => {
  keychainFake.emptyKeychain();
  netInfoFake.setConnected(true);
  // No test reaches a network. One that needs a server gives `fetch` its replies.
  globalThis.fetch = jest.fn(() => Promise.reject(new TypeError('Network request failed')));
});
