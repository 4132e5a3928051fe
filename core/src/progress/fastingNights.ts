import { dateOf, isWithin, type DateRange, type LocalDate } from '../calendar';
import { checkMeals, endsFast } from '../meals';
import type { Meal } from '../records';

export interface FastingNights {
  /** Nights with a meal logged on each side. */
  known: number;
  /** Of those, the nights with a fast of 12 h and no meal within 3 h of bed. */
  kept: number;
}

/** Counts the nights that end on the days of the range. `meals` must cover the day before it too. */
export const fastingNightsIn = (meals: readonly Meal[], range: DateRange): FastingNights => {
  const nights = new Map<LocalDate, boolean>();
  checkMeals(meals).forEach((meal, index, checked) => {
    const [date, previous] = [dateOf(meal.eatenAt), checked[index - 1]];
    if (previous && isWithin(date, range) && endsFast(meal, previous)) {
      const isKept = !meal.warnings.includes('fast') && !previous.warnings.includes('bedtime');
      nights.set(date, isKept && nights.get(date) !== false);
    }
  });
  return { known: nights.size, kept: [...nights.values()].filter(Boolean).length };
};
