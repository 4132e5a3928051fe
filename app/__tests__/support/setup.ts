import '@shopify/flash-list/jestSetup';
import { keychainFake, netInfoFake } from './fakes';

beforeEach(() => {
  keychainFake.emptyKeychain();
  netInfoFake.setConnected(true);
  // No test reaches a network. One that needs a server gives `fetch` its replies.
  globalThis.fetch = jest.fn(() => Promise.reject(new TypeError('Network request failed')));
});
