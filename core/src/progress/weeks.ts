import { mondayOf, shiftDate, type DateRange, type LocalDate } from '../calendar';

/** The last `count` weeks, Monday to Sunday, of which the latest holds `date`. */
export const weeksEndingAt = (date: LocalDate, count: number): DateRange => {
  const monday = mondayOf(date);
  return { from: shiftDate(monday, -7 * (count - 1)), to: shiftDate(monday, 6) };
};

const SAME_WITHIN_POINTS = 2;

/** Undefined when either week is blank. */
export const compareWeeks = (percent: number | null, before: number | null): 'above' | 'same' | 'below' | undefined => {
  if (percent === null || before === null) return undefined;
  if (Math.abs(percent - before) <= SAME_WITHIN_POINTS) return 'same';
  return percent > before ? 'above' : 'below';
};
