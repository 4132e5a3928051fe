import { countActiveTasks, openDaysOf } from '@protocol/core/adherence';
import type { LocalDate } from '@protocol/core/calendar';
import { LIMITS, type Task } from '@protocol/core/records';
import { useQuery } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { marksFrom } from '../../plan/editing';
import { usePlan } from '../../plan/usePlan';

interface TaskEditing {
  /** The task's latest version. Undefined for a new task. */
  task?: Task;
  /** The day on which the task starts, for as long as that can still be chosen. */
  openFirstDay?: LocalDate;
  /** True when no further task can be added or resumed. */
  isAtLimit: boolean;
  /** The first day of a new dose. It is later than today if today's was taken. */
  doseFrom: LocalDate;
}

export const useTaskEditing = (taskId: string | undefined): TaskEditing => {
  const plan = usePlan();
  const today = useToday();
  const versions = (taskId ? plan.get(taskId) : undefined) ?? [];
  const [first] = versions;
  const marks = useQuery(marksFrom(today));

  return {
    task: versions.at(-1),
    openFirstDay: !first ? today : first.from > today ? first.from : undefined,
    isAtLimit: countActiveTasks(plan, today) >= LIMITS.activeTasks,
    doseFrom: first && marks ? openDaysOf(first.taskId, marks, today).doseFrom : today,
  };
};
