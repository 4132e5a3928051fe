import { dayTasksOn, type DayTask, type Plan } from '@protocol/core/adherence';
import type { LocalDate } from '@protocol/core/calendar';
import { useMemo } from 'react';
import { useQuery, useRecordsBetween } from '../hooks/useRecords';
import { queries } from '../store';

const NO_PLAN: Plan = new Map();

/** Every version of every task. It is read before the first screen, so this never waits. */
export const usePlan = (): Plan => useQuery(queries.plan) ?? NO_PLAN;

/** What happened to each task on the date. Undefined while the day is being read. */
export const useDayTasks = (date: LocalDate): DayTask[] | undefined => {
  const plan = usePlan();
  const completions = useRecordsBetween('completions', { from: date, to: date });
  return useMemo(() => completions && dayTasksOn(plan, completions, date), [plan, completions, date]);
};
