import { useEffect } from 'react';
import { useStore } from 'zustand';
import { onWakeUp, session, syncLoop, trackConnection, type SessionState } from '../store';

export const useSession = (): SessionState => useStore(session.state);

/** Opens the store, and syncs on resume and on reconnect. The root component calls it once. */
export const useOpenStore = (): void => {
  useEffect(() => {
    void session.open();
    const stops = [trackConnection(), onWakeUp(() => void syncLoop.syncNow())];
    return () => stops.forEach((stop) => stop());
  }, []);
};
