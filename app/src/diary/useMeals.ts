import { shiftDate, type LocalDate } from '@protocol/core/calendar';
import { checkMeals, type CheckedMeal } from '@protocol/core/meals';
import { useMemo } from 'react';
import { useRecordsBetween } from '../hooks/useRecords';

/** The meals of a day and of the day before it, in time order. Undefined while they are being read. */
export const useMealsUpTo = (date: LocalDate): CheckedMeal[] | undefined => {
  const meals = useRecordsBetween('meals', { from: shiftDate(date, -1), to: date });
  return useMemo(() => meals && checkMeals(meals), [meals]);
};
