import type { LocalDate } from '@protocol/core/calendar';

export type MealsParams = {
  /** Without an id it logs a new meal, on `date` or else today. */
  MealLog: { id?: string; date?: LocalDate } | undefined;
};
