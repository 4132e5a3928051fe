import { NIGHT_ENDS, type ClockTime } from '../calendar';
import type { Meal } from '../records';

/** The form's first guess. */
export const usualMealType = (time: ClockTime): Meal['type'] => {
  if (time < NIGHT_ENDS || time >= '22:00') {
    return 'snack';
  }
  if (time < '11:00') {
    return 'breakfast';
  }
  return time < '16:00' ? 'lunch' : 'dinner';
};
