import { tasksDueOn } from '@protocol/core/adherence';
import { livedTimeAt, type LocalDate } from '@protocol/core/calendar';
import { datedId, SLOTS, type Completion, type Slot, type Task } from '@protocol/core/records';
import { useMemo } from 'react';
import { replica } from '../store';
import { usePlan } from './usePlan';
import { useRecordsBetween } from './useRecords';
import { useUser } from './useUser';

export interface DayTask {
  task: Task;
  /** Present when the task is done. */
  tick?: Completion;
}

interface DayTasks {
  /** The routines that have something due. Undefined while the day is being read. */
  routines?: { slot: Slot; items: DayTask[] }[];
  toggle: (item: DayTask) => Promise<void>;
}

export const useDayTasks = (date: LocalDate): DayTasks => {
  const plan = usePlan();
  const { timezone } = useUser();
  const completions = useRecordsBetween('completions', { from: date, to: date });

  const routines = useMemo(() => {
    if (!completions) return undefined;
    const ticks = new Map(completions.filter(({ status }) => status === 'done').map((tick) => [tick.taskId, tick]));
    const items = tasksDueOn(plan, date)
      .sort((a, b) => a.title.localeCompare(b.title))
      .map((task) => ({ task, tick: ticks.get(task.taskId) }));
    return SLOTS.map((slot) => ({ slot, items: items.filter(({ task }) => task.slot === slot) })).filter(
      (routine) => routine.items.length > 0,
    );
  }, [plan, date, completions]);

  const toggle = ({ task: { taskId }, tick }: DayTask): Promise<void> =>
    tick
      ? replica.remove('completions', tick.id)
      : replica.save('completions', {
          id: datedId(taskId, date),
          taskId,
          date,
          completedAt: livedTimeAt(Date.now(), timezone),
        });

  return { routines, toggle };
};
