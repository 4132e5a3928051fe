import {
  clockTimeOf,
  dateOf,
  instantAt,
  livedTimeAt,
  NIGHT_ENDS,
  type ClockTime,
  type LivedTime,
  type LocalDate,
} from '../calendar';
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

/** A meal whose date and time were not edited keeps its offset, so travel never moves it. */
export const eatenAtOf = (date: LocalDate, time: ClockTime, zone: string, before?: LivedTime): LivedTime =>
  before && dateOf(before) === date && clockTimeOf(before) === time
    ? before
    : livedTimeAt(instantAt(date, time, zone), zone);
