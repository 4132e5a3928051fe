import type { NetInfoChangeHandler, NetInfoState, NetInfoSubscription } from '@react-native-community/netinfo';

const listeners = new Set<NetInfoChangeHandler>();
let isConnected = true;

const currentState = (): NetInfoState =>
  (isConnected
    ? { type: 'other', isConnected, isInternetReachable: true, details: { isConnectionExpensive: false } }
    : { type: 'none', isConnected, isInternetReachable: false, details: null }) as NetInfoState;

/** For tests: the phone gains or loses its connection. */
export function setConnected(connected: boolean): void {
  isConnected = connected;
  listeners.forEach((listener) => listener(currentState()));
}

export default {
  configure: jest.fn(),
  fetch: async (): Promise<NetInfoState> => currentState(),
  addEventListener(listener: NetInfoChangeHandler): NetInfoSubscription {
    listeners.add(listener);
    listener(currentState());
    return () => listeners.delete(listener);
  },
};
