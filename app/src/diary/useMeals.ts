import { MOST_DAYS_LIVED_AHEAD } from '@protocol/core/adherence';
import { shiftDate, type LocalDate } from '@protocol/core/calendar';
import { checkMeals, type CheckedMeal } from '@protocol/core/meals';
import { useMemo } from 'react';
import { useRecordsBetween } from '../hooks/useRecords';

/** The meals of a day, the day before it and any days after that a flight west has left, in time order. Undefined while they are being read. */
export const useMealsAround = (date: LocalDate): CheckedMeal[] | undefined => {
  const meals = useRecordsBetween('meals', { from: shiftDate(date, -1), to: shiftDate(date, MOST_DAYS_LIVED_AHEAD) });
  return useMemo(() => meals && checkMeals(meals), [meals]);
};
