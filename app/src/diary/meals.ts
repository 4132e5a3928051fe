import { dateOf, shiftDate } from '@protocol/core/calendar';
import { checkMeals, type GuidelineWarning } from '@protocol/core/meals';
import type { Meal } from '@protocol/core/records';
import type { Replica } from '../store';

/** Saves a new meal, or what was changed in one that was `opened`. Resolves to its guideline result. */
export const saveMeal = async (
  replica: Replica,
  meal: Omit<Meal, 'updatedAt'>,
  opened?: Meal,
): Promise<GuidelineWarning[]> => {
  await (opened ? replica.edit('meals', opened, meal) : replica.save('meals', meal));
  const date = dateOf(((await replica.find('meals', meal.id)) ?? meal).eatenAt);
  const meals = await replica.range('meals', { from: shiftDate(date, -1), to: date });
  return checkMeals(meals).find(({ id }) => id === meal.id)?.warnings ?? [];
};
