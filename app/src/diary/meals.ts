import { dateOf, shiftDate } from '@protocol/core/calendar';
import { checkMeals, type GuidelineWarning } from '@protocol/core/meals';
import type { Meal } from '@protocol/core/records';
import type { Replica } from '../store';

/** Saves the meal, and resolves to its guideline result. */
export const saveMeal = async (replica: Replica, meal: Omit<Meal, 'updatedAt'>): Promise<GuidelineWarning[]> => {
  const date = dateOf(meal.eatenAt);
  await replica.save('meals', meal);
  const meals = await replica.range('meals', { from: shiftDate(date, -1), to: date });
  return checkMeals(meals).find(({ id }) => id === meal.id)?.warnings ?? [];
};
