import { asNeededOn, dayTasksOn, type AsNeededTask, type DayTask, type Plan } from '@protocol/core/adherence';
import { mondayOf, shiftDate, type LocalDate } from '@protocol/core/calendar';
import type { Absence } from '@protocol/core/records';
import { useMemo } from 'react';
import { useAllRecords, useQuery, useRecordsBetween } from '../hooks/useRecords';
import { queries } from '../store';
import { takingsIn } from './takings';

const NO_PLAN: Plan = new Map();
const LAST_TAKING_DAYS = 90;

/** Every version of every task. It is read before the first screen, so this never waits. */
export const usePlan = (): Plan => useQuery(queries.plan) ?? NO_PLAN;

/** What happened to each task on the date. Undefined while the day is being read. */
export const useDayTasks = (date: LocalDate): DayTask[] | undefined => {
  const plan = usePlan();
  const completions = useRecordsBetween('completions', { from: date, to: date });
  const marks = useQuery(queries.marks({ from: mondayOf(date), to: date }));
  return useMemo(
    () => completions && marks && dayTasksOn(plan, completions, date, marks),
    [plan, completions, date, marks],
  );
};

/** The date's as-needed tasks, each with its last taking of the 90 days before. Undefined while they are being read. */
export const useAsNeeded = (date: LocalDate): AsNeededTask[] | undefined => {
  const plan = usePlan();
  const takings = useQuery(takingsIn({ from: shiftDate(date, -LAST_TAKING_DAYS), to: date }));
  return useMemo(() => takings && asNeededOn(plan, takings, date), [plan, takings, date]);
};

/** Every entry of days away. Undefined while they are being read. */
export const useAbsences = (): Absence[] | undefined => useAllRecords('absences');
