import { dateOf, shiftDate, type LocalDate } from '@protocol/core/calendar';
import { checkMeals, type CheckedMeal, type GuidelineWarning } from '@protocol/core/meals';
import type { Meal } from '@protocol/core/records';
import { useMemo } from 'react';
import { replica } from '../store';
import { useRecordsBetween } from './useRecords';

/** The meals of a day and of the day before it, in time order. Undefined while they are being read. */
export const useMealsUpTo = (date: LocalDate): CheckedMeal[] | undefined => {
  const meals = useRecordsBetween('meals', { from: shiftDate(date, -1), to: date });
  return useMemo(() => meals && checkMeals(meals), [meals]);
};

/** Saves the meal, and resolves to its guideline result. */
export const saveMeal = async (meal: Omit<Meal, 'updatedAt'>): Promise<GuidelineWarning[]> => {
  const date = dateOf(meal.eatenAt);
  await replica.save('meals', meal);
  const meals = await replica.between('meals', { from: shiftDate(date, -1), to: date });
  return checkMeals(meals).find(({ id }) => id === meal.id)?.warnings ?? [];
};

export const removeMeal = (id: string): Promise<void> => replica.remove('meals', id);
