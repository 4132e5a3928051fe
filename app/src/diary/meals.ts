import { dateOf, shiftDate } from '@protocol/core/calendar';
import { checkMeals, type GuidelineWarning } from '@protocol/core/meals';
import type { Meal } from '@protocol/core/records';
import type { Replica } from '../store';

/** The guideline result of a meal that was just saved. */
export const readWarnings = async (replica: Replica, meal: Omit<Meal, 'updatedAt'>): Promise<GuidelineWarning[]> => {
  const date = dateOf(((await replica.find('meals', meal.id)) ?? meal).eatenAt);
  const meals = await replica.range('meals', { from: shiftDate(date, -1), to: date });
  return checkMeals(meals).find(({ id }) => id === meal.id)?.warnings ?? [];
};
