import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { watchConnection } from '../device/connectivity';

export const connection = createStore(() => ({ isConnected: true }));

/** Calls back when the app returns to the front or the connection comes back. */
export const onWakeUp = (listener: () => void): (() => void) => {
  const appState = AppState.addEventListener('change', (state) => state === 'active' && listener());
  const unsubscribe = connection.subscribe((now, before) => now.isConnected && !before.isConnected && listener());
  return () => {
    appState.remove();
    unsubscribe();
  };
};

export const trackConnection = (): (() => void) =>
  watchConnection((isConnected) => connection.setState({ isConnected }));
