import {
  adherenceIn,
  firstPlannedDate,
  wholeWeeksOf,
  type Adherence,
  type Marks,
  type Plan,
} from '@protocol/core/adherence';
import { earlierDate, type DateRange, type LocalDate } from '@protocol/core/calendar';
import { useIsFocused } from '@react-navigation/native';
import { useMemo, useRef } from 'react';
import { useMarks } from './useMarks';
import { usePlan } from './usePlan';
import { useToday } from './useToday';

/** A hidden screen keeps what it last showed, so a tick on Today recomputes nothing behind it. */
const useWhileFocused = <Value>(value: Value): Value => {
  const held = useRef(value);
  if (useIsFocused()) held.current = value;
  return held.current;
};

export const useShownPlan = (): Plan => useWhileFocused(usePlan());

/** The first day of the plan, or today if it has not begun. */
export const usePlanStart = (): LocalDate => {
  const today = useToday();
  return earlierDate(firstPlannedDate(useShownPlan()) ?? today, today);
};

/** A figure for a range, undefined while its marks are read. `compute` must keep its identity between renders. */
export const useFigure = <Figure>(
  { from, to }: DateRange,
  compute: (plan: Plan, marks: Marks, range: DateRange, today: LocalDate) => Figure,
): Figure | undefined => {
  const plan = useShownPlan();
  const today = useToday();
  const marks = useWhileFocused(useMarks(wholeWeeksOf({ from, to })));
  return useMemo(() => marks && compute(plan, marks, { from, to }, today), [compute, plan, marks, from, to, today]);
};

export const useShownAdherence = (range: DateRange): Adherence | undefined => useFigure(range, adherenceIn);
