import { clockTimeOf, dateOf, HOUR_MS, instantOf, minutesOfDay, NIGHT_ENDS, shiftDate } from '../calendar';
import { compareText } from '../order';
import type { Meal } from '../records';

export const FAST_HOURS = 12;
export const HOURS_BEFORE_BED = 3;

export const MINUTES_A_DAY = 24 * 60;

export const GUIDELINE_REASONS = {
  fast: 'Fast under 12 h',
  bedtime: 'Ate within 3 h of bed',
  sugar: 'Contains sugar',
  grains: 'Contains grains',
  processed: 'Processed food',
} as const;

export type GuidelineWarning = keyof typeof GUIDELINE_REASONS;

export interface CheckedMeal extends Meal {
  /** Empty when the meal is ok. */
  warnings: GuidelineWarning[];
}

const isNearBedtime = ({ eatenAt, bedtime }: Meal): boolean => {
  const apart = Math.abs(minutesOfDay(clockTimeOf(eatenAt)) - minutesOfDay(bedtime));
  return Math.min(apart, MINUTES_A_DAY - apart) < HOURS_BEFORE_BED * 60;
};

const isAtNight = (meal: Meal): boolean => clockTimeOf(meal.eatenAt) < NIGHT_ENDS;

/** The day's first meal ends the fast. So does the first after a midnight snack, which would otherwise excuse it. */
export const endsFast = (meal: Meal, previous: Meal): boolean => {
  const [date, previousDate] = [dateOf(meal.eatenAt), dateOf(previous.eatenAt)];
  return date === previousDate ? isAtNight(previous) && !isAtNight(meal) : previousDate === shiftDate(date, -1);
};

const warningsOf = (meal: Meal, previous: Meal | undefined): GuidelineWarning[] => {
  const warnings: GuidelineWarning[] = [];
  if (previous && endsFast(meal, previous)) {
    if (instantOf(meal.eatenAt) - instantOf(previous.eatenAt) < FAST_HOURS * HOUR_MS) {
      warnings.push('fast');
    }
  }
  if (isNearBedtime(meal)) {
    warnings.push('bedtime');
  }
  return [...warnings, ...(['sugar', 'grains', 'processed'] as const).filter((tag) => meal.tags.includes(tag))];
};

/** In time order. Include the day before the first one that you need, since the fast is measured from it. */
export const checkMeals = (meals: readonly Meal[]): CheckedMeal[] =>
  [...meals]
    .sort((a, b) => instantOf(a.eatenAt) - instantOf(b.eatenAt) || compareText(a.id, b.id))
    .map((meal, index, ordered) => ({ ...meal, warnings: warningsOf(meal, ordered[index - 1]) }));
