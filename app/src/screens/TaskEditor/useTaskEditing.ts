import { changesDose, countActiveTasks, versionOn } from '@protocol/core/adherence';
import type { LocalDate } from '@protocol/core/calendar';
import { datedId, LIMITS, type Task, type TaskDetails } from '@protocol/core/records';
import { useRecord } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { usePlan } from '../../plan/usePlan';

interface TaskEditing {
  /** The task's latest version. Undefined for a new task. */
  task?: Task;
  /** The day on which the task starts, for as long as that can still be chosen. */
  openFirstDay?: LocalDate;
  /** True when no further task can be added or resumed. */
  isAtLimit: boolean;
  /** Whether saving this dose would leave today's as it was taken, and start tomorrow. */
  startsTomorrow: (dosing: Pick<TaskDetails, 'kind' | 'dose'>) => boolean;
}

export const useTaskEditing = (taskId: string | undefined): TaskEditing => {
  const plan = usePlan();
  const today = useToday();
  const versions = (taskId ? plan.get(taskId) : undefined) ?? [];
  const [first] = versions;
  const current = versionOn(versions, today);
  const isTicked = useRecord('completions', first && datedId(first.taskId, today))?.status === 'done';

  return {
    task: versions.at(-1),
    openFirstDay: !first ? today : first.from > today ? first.from : undefined,
    isAtLimit: countActiveTasks(plan, today) >= LIMITS.activeTasks,
    startsTomorrow: (dosing) => isTicked && !!current && changesDose(current, dosing),
  };
};
