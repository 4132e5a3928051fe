import NetInfo from '@react-native-community/netinfo';

// By default the library asks a Google address whether the internet works. Only our own server matters.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls back now and on every change. An unknown state counts as connected, so that sync is still tried. */
export const watchConnection = (listener: (isConnected: boolean) => void): (() => void) =>
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
