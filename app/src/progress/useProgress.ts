import {
  adherenceIn,
  firstPlannedDate,
  wholeWeeksOf,
  type Adherence,
  type DayAdherence,
  type Marks,
  type Plan,
  type WeekAdherence,
} from '@protocol/core/adherence';
import { earlierDate, type DateRange, type LocalDate } from '@protocol/core/calendar';
import { rate, type RatedShare } from '@protocol/core/progress';
import type { Absence } from '@protocol/core/records';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useDayCounts, useWatch } from '../hooks/useRecords';
import { useToday } from '../hooks/useToday';
import { useAbsences, usePlan } from '../plan/usePlan';
import { queries, type DayCounts } from '../store';

export const LOG_KINDS = ['meals', 'readings', 'journal'] as const;

export type LogCounts = Record<(typeof LOG_KINDS)[number], DayCounts>;

/**
 * What was done and skipped in the years that the range touches. Undefined while it is being read.
 * A hidden screen hears of a change only when it is shown again, so a tick redraws nothing behind Today.
 */
export const useMarks = (range: DateRange): Marks | undefined => {
  const navigation = useNavigation();
  const { subscribe, current } = useWatch(queries.marks(range));
  const subscribeWhileShown = useCallback(
    (onChange: () => void) => {
      const stops = [subscribe(() => navigation.isFocused() && onChange()), navigation.addListener('focus', onChange)];
      return (): void => stops.forEach((stop) => stop());
    },
    [navigation, subscribe],
  );
  return useSyncExternalStore(subscribeWhileShown, current);
};

/** The first day of the plan, or today if it has not begun. */
export const usePlanStart = (): LocalDate => {
  const today = useToday();
  return earlierDate(firstPlannedDate(usePlan()) ?? today, today);
};

/** A figure for a range, undefined while its marks are read. `compute` must keep its identity between renders. */
const useFigure = <Figure>(
  { from, to }: DateRange,
  compute: (plan: Plan, marks: Marks, range: DateRange, today: LocalDate) => Figure,
): Figure | undefined => {
  const plan = usePlan();
  const today = useToday();
  const marks = useMarks(wholeWeeksOf({ from, to }));
  return useMemo(() => marks && compute(plan, marks, { from, to }, today), [compute, plan, marks, from, to, today]);
};

/** The same figures as `GET /adherence`. Undefined while they are being read. */
export const useAdherenceIn = (range: DateRange): Adherence | undefined => useFigure(range, adherenceIn);

export type RatedDay = DayAdherence & RatedShare;
export type RatedWeek = WeekAdherence & RatedShare;

/** As `useAdherenceIn`, with today's open tasks and days away worked into each grade. Ask for whole weeks to use `weeks`. */
export const useRatedAdherence = (
  range: DateRange,
): { days: RatedDay[]; weeks: RatedWeek[]; absences: Absence[] } | undefined => {
  const adherence = useAdherenceIn(range);
  const absences = useAbsences();
  const today = useToday();
  return useMemo(() => {
    if (!adherence || !absences) return undefined;
    const { days, weeks } = adherence;
    return {
      days: days.map((day) => rate(day, [day], today, absences)),
      weeks: weeks.map((week, index) => rate(week, days.slice(7 * index, 7 * index + 7), today, absences)),
      absences,
    };
  }, [adherence, absences, today]);
};

/** How many meals, readings and journal entries each day has. Undefined while they are being read. */
export const useLogCounts = (): LogCounts | undefined => {
  const meals = useDayCounts('meals');
  const readings = useDayCounts('readings');
  const journal = useDayCounts('journal-entries');
  return useMemo(() => meals && readings && journal && { meals, readings, journal }, [meals, readings, journal]);
};
