import { dateAt, MINUTE_MS, type LocalDate } from '@protocol/core/calendar';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useUser } from './useUser';

const thisMinute = (): number => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;

// Timers stop while the app is in the background, so coming back counts as a new minute too.
const watchMinutes = (onMinute: () => void): (() => void) => {
  let timer: ReturnType<typeof setTimeout>;
  const wait = (): void => {
    timer = setTimeout(
      () => {
        onMinute();
        wait();
      },
      thisMinute() + MINUTE_MS - Date.now(),
    );
  };
  wait();
  const appState = AppState.addEventListener('change', onMinute);
  return () => {
    clearTimeout(timer);
    appState.remove();
  };
};

/** Something worked out from the current minute. The screen is drawn again only when the result changes. */
export const useFromClock = <T extends string | number | boolean>(derive: (now: number) => T): T =>
  useSyncExternalStore(watchMinutes, () => derive(thisMinute()));

/** The date in the account's zone. It moves on at midnight and on resume. */
export const useToday = (): LocalDate => {
  const { timezone } = useUser();
  return useFromClock((now) => dateAt(now, timezone));
};
