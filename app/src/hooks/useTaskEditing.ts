import {
  changesDose,
  countActiveTasks,
  createTask,
  editTask,
  setTaskState,
  versionOn,
  type Revision,
} from '@protocol/core/adherence';
import { laterDate, type LocalDate } from '@protocol/core/calendar';
import { datedId, LIMITS, type Task, type TaskDetails } from '@protocol/core/records';
import { newId } from '../device/ids';
import { replica, type Change } from '../store';
import { usePlan } from './usePlan';
import { useRecord } from './useRecords';
import { useToday } from './useToday';

const commitRevision = ({ save, remove }: Revision): Promise<void> =>
  replica.commit([
    ...save.map((version): Change => ({ collection: 'tasks', save: version })),
    ...remove.map((id): Change => ({ collection: 'tasks', remove: id })),
  ]);

interface TaskEditing {
  /** The task's latest version. Undefined for a new task. */
  task?: Task;
  /** The day on which the task starts, for as long as that can still be chosen. */
  openFirstDay?: LocalDate;
  /** True when no further task can be added or resumed. */
  isAtLimit: boolean;
  /** Whether saving this dose would leave today's as it was taken, and start tomorrow. */
  startsTomorrow: (dosing: Pick<TaskDetails, 'kind' | 'dose'>) => boolean;
  save: (details: TaskDetails, firstDay: LocalDate) => Promise<void>;
  setState: (state: Parameters<typeof setTaskState>[1]) => Promise<void>;
}

export const useTaskEditing = (taskId: string | undefined): TaskEditing => {
  const plan = usePlan();
  const today = useToday();
  const versions = (taskId ? plan.get(taskId) : undefined) ?? [];
  const [first] = versions;
  const current = versionOn(versions, today);
  const isTicked = useRecord('completions', first && datedId(first.taskId, today))?.status === 'done';

  const save = async (details: TaskDetails, firstDay: LocalDate): Promise<void> => {
    // A form left open over midnight still holds yesterday, which must not gain a missed task.
    if (!first) return commitRevision(createTask(newId(), details, laterDate(today, firstDay)));
    const tick = await replica.find('completions', datedId(first.taskId, today));
    return commitRevision(editTask(versions, details, { today, firstDay, isDoneToday: tick?.status === 'done' }));
  };

  return {
    task: versions.at(-1),
    openFirstDay: !first ? today : first.from > today ? first.from : undefined,
    isAtLimit: countActiveTasks(plan, today) >= LIMITS.activeTasks,
    save,
    startsTomorrow: (dosing) => isTicked && !!current && changesDose(current, dosing),
    setState: (state) => commitRevision(setTaskState(versions, state, today)),
  };
};
