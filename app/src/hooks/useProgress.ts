import { firstPlannedDate, wholeWeeksOf, type Marks, type Plan } from '@protocol/core/adherence';
import { earlierDate, type DateRange, type LocalDate } from '@protocol/core/calendar';
import { useMemo } from 'react';
import { useMarks } from './useMarks';
import { usePlan } from './usePlan';
import { useToday } from './useToday';

/** The first day of the plan, or today if it has not begun. */
export const usePlanStart = (): LocalDate => {
  const today = useToday();
  return earlierDate(firstPlannedDate(usePlan()) ?? today, today);
};

/** A figure for a range, undefined while its marks are read. `compute` must keep its identity between renders. */
export const useFigure = <Figure>(
  { from, to }: DateRange,
  compute: (plan: Plan, marks: Marks, range: DateRange, today: LocalDate) => Figure,
): Figure | undefined => {
  const plan = usePlan();
  const today = useToday();
  const marks = useMarks(wholeWeeksOf({ from, to }));
  return useMemo(() => marks && compute(plan, marks, { from, to }, today), [compute, plan, marks, from, to, today]);
};
