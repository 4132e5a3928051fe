import { earlierDate, laterDate, MINUTE_MS, type LocalDate } from '@protocol/core/calendar';
import { LIMITS } from '@protocol/core/records';
import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';
import type { RouteProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';

const FORGOTTEN_AFTER_MS = 30 * MINUTE_MS;

/** The day on screen, and the way to another. */
export const useShownDate = (
  params: RouteProps<'Today'>['route']['params'],
  today: LocalDate,
): [date: LocalDate, show: (date: LocalDate) => void] => {
  const navigation = useAppNavigation();

  useEffect(() => {
    if (!params?.date) return undefined;
    // Today is held as no date at all, so that it moves on at midnight even when a reminder opened it.
    const followToday = (): void => navigation.setParams({ date: undefined });
    if (params.date === today) {
      followToday();
      return undefined;
    }
    // Whoever comes back to the app later expects today, and would tick the wrong day.
    const openedAt = Date.now();
    const resumes = AppState.addEventListener('change', (state) => {
      if (state === 'active' && Date.now() - openedAt >= FORGOTTEN_AFTER_MS) followToday();
    });
    return (): void => resumes.remove();
  }, [params, today, navigation]);

  const show = useCallback(
    (date: LocalDate) =>
      navigation.setParams({ date: laterDate(LIMITS.firstDate, earlierDate(date, LIMITS.lastDate)) }),
    [navigation],
  );
  return [params?.date ?? today, show];
};
