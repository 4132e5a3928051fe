import { reachablePercent, type Share } from '../adherence';
import { mondayOf, shiftDate, type DateRange, type LocalDate } from '../calendar';

/** The last `count` weeks, Monday to Sunday, of which the latest holds `date`. */
export const weeksEndingAt = (date: LocalDate, count: number): DateRange => {
  const monday = mondayOf(date);
  return { from: shiftDate(monday, -7 * (count - 1)), to: shiftDate(monday, 6) };
};

const SAME_WITHIN_POINTS = 2;

/** Undefined when either week is blank. A week is not below the last while today's open tasks could close the gap. */
export const compareWeeks = (week: Share, before: Share): 'above' | 'same' | 'withinReach' | 'below' | undefined => {
  const reachable = reachablePercent(week);
  if (week.percent === null || reachable === null || before.percent === null) return undefined;
  if (week.percent > before.percent + SAME_WITHIN_POINTS) return 'above';
  if (week.percent >= before.percent - SAME_WITHIN_POINTS) return 'same';
  return reachable >= before.percent - SAME_WITHIN_POINTS ? 'withinReach' : 'below';
};
