import { MINUTE_MS } from '@protocol/core/calendar';
import { runningFast, type RunningFast } from '@protocol/core/meals';
import type { Meal } from '@protocol/core/records';
import { useFromClock } from '../../hooks/useToday';
import { useUser } from '../../hooks/useUser';
import { i18n } from '../../locales';

export const describeMinutes = (minutes: number): string =>
  minutes < 60
    ? i18n.t('today.minutes', { minutes })
    : i18n.t('meals.fast.duration', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });

export const useRunningFast = (meals: readonly Meal[] | undefined): RunningFast | undefined => {
  const { timezone } = useUser();
  const minute = useFromClock((now) => now);
  // Counted to the end of this minute, so that a meal with seconds in its time is never "still to come".
  return meals && runningFast(meals, minute + MINUTE_MS - 1, timezone);
};
