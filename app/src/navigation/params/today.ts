import type { LocalDate } from '@protocol/core/calendar';

export type TodayParams = {
  /** Without a date it shows today, and moves on at midnight. */
  Today: { date?: LocalDate } | undefined;
};
