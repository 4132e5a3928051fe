import { MOST_DAYS_LIVED_AHEAD } from '@protocol/core/adherence';
import { dateAt, datesIn, MINUTE_MS, shiftDate, type LocalDate } from '@protocol/core/calendar';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { clock } from '../store';
import { useDayCounts, useRecordsBetween } from './useRecords';
import { useUser } from './useUser';

const thisMinute = (): number => Math.floor(clock.now() / MINUTE_MS) * MINUTE_MS;

// Timers stop while the app is in the background, so coming back counts as a new minute too.
const watchMinutes = (onMinute: () => void): (() => void) => {
  let timer: ReturnType<typeof setTimeout>;
  const wait = (): void => {
    timer = setTimeout(
      () => {
        onMinute();
        wait();
      },
      thisMinute() + MINUTE_MS - clock.now(),
    );
  };
  wait();
  const appState = AppState.addEventListener('change', onMinute);
  const stopFollowing = clock.subscribe(() => {
    clearTimeout(timer);
    onMinute();
    wait();
  });
  return () => {
    stopFollowing();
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

/** Today, or a later day that already has records, as after a flight west. */
export const useLatestDay = (): LocalDate => {
  const today = useToday();
  const ahead = { from: shiftDate(today, 1), to: shiftDate(today, MOST_DAYS_LIVED_AHEAD) };
  const counts = [useDayCounts('meals'), useDayCounts('readings'), useDayCounts('journal-entries')];
  const ticks = useRecordsBetween('completions', ahead);
  const isLived = (date: LocalDate): boolean =>
    counts.some((days) => days?.has(date)) || !!ticks?.some((tick) => tick.date === date);
  return datesIn(ahead).filter(isLived).at(-1) ?? today;
};
