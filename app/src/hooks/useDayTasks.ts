import { dayTasksOn, type DayTask } from '@protocol/core/adherence';
import { livedTimeAt, type LocalDate } from '@protocol/core/calendar';
import { datedId, type Completion, type Task } from '@protocol/core/records';
import { useMemo } from 'react';
import { replica, type Change } from '../store';
import { usePlan } from './usePlan';
import { useRecordsBetween } from './useRecords';
import { useUser } from './useUser';

/** What happened to each task on the date. Undefined while the day is being read. */
export const useDayTasks = (date: LocalDate): DayTask[] | undefined => {
  const plan = usePlan();
  const completions = useRecordsBetween('completions', { from: date, to: date });
  return useMemo(() => completions && dayTasksOn(plan, completions, date), [plan, completions, date]);
};

export interface DayChanges {
  tick: (tasks: readonly Task[]) => Promise<void>;
  skip: (task: Task, reason: Completion['reason']) => Promise<void>;
  reopen: (tasks: readonly Task[]) => Promise<void>;
  /** Puts back a tick with its first time. */
  restore: (completion: Completion) => Promise<void>;
}

/** The same object for as long as the date stays, so a tick does not redraw the other rows. */
export const useDayChanges = (date: LocalDate): DayChanges => {
  const { timezone } = useUser();
  return useMemo(() => {
    const recording = ({ taskId }: Task, outcome: Pick<Completion, 'status' | 'reason'>): Change => ({
      collection: 'completions',
      save: { id: datedId(taskId, date), taskId, date, completedAt: livedTimeAt(Date.now(), timezone), ...outcome },
    });
    return {
      tick: (tasks) => replica.commit(tasks.map((task) => recording(task, { status: 'done' }))),
      skip: (task, reason) => replica.commit([recording(task, { status: 'skipped', reason: reason || undefined })]),
      reopen: (tasks) =>
        replica.commit(tasks.map(({ taskId }) => ({ collection: 'completions', remove: datedId(taskId, date) }))),
      restore: (completion) => replica.save('completions', completion),
    };
  }, [date, timezone]);
};
