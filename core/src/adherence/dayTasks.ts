import { clockTimeOf, dateOf, NIGHT_ENDS, shiftDate, type LivedTime, type LocalDate } from '../calendar';
import { compareText, compareWords } from '../order';
import { SLOTS, type Completion, type Task } from '../records';
import { tasksDueOn } from './dueDays';
import type { Outcome } from './marks';
import { versionOn, type Plan } from './plan';

/** `notScheduled` is a tick for a task that was not due. It is shown, and counts nowhere. */
export type DayTaskStatus = Outcome | 'notScheduled';

export interface DayTask {
  /** The version in force on the day, so it has the title and dose of that time. */
  task: Task;
  status: DayTaskStatus;
  /** The tick or the skip. Absent while the task is open. */
  completion?: Completion;
  isEnteredLater: boolean;
}

/** The day whose evening is still going on: yesterday until 04:00, and none after that. */
export const lastNightAt = (lived: LivedTime): LocalDate | undefined =>
  clockTimeOf(lived) < NIGHT_ENDS ? shiftDate(dateOf(lived), -1) : undefined;

const isEnteredLater = ({ slot }: Task, { date, completedAt }: Completion): boolean =>
  dateOf(completedAt) > date && !(slot === 'evening' && lastNightAt(completedAt) === date);

/** By routine, then by title. Never by status, so that no row moves when it is ticked. */
export const compareTasks = (a: Task, b: Task): number =>
  SLOTS.indexOf(a.slot) - SLOTS.indexOf(b.slot) || compareWords(a.title, b.title) || compareText(a.taskId, b.taskId);

/** What happened to each task on a date. Completions of other dates are ignored. */
export const dayTasksOn = (plan: Plan, completions: readonly Completion[], date: LocalDate): DayTask[] => {
  const unmatched = new Map(completions.filter((each) => each.date === date).map((each) => [each.taskId, each]));
  const items = tasksDueOn(plan, date).map((task): DayTask => {
    const completion = unmatched.get(task.taskId);
    unmatched.delete(task.taskId);
    return completion
      ? { task, status: completion.status, completion, isEnteredLater: isEnteredLater(task, completion) }
      : { task, status: 'open', isEnteredLater: false };
  });
  for (const completion of unmatched.values()) {
    const versions = plan.get(completion.taskId) ?? [];
    const task = versionOn(versions, date) ?? versions[0];
    if (task && completion.status === 'done') {
      items.push({ task, status: 'notScheduled', completion, isEnteredLater: isEnteredLater(task, completion) });
    }
  }
  return items.sort((a, b) => compareTasks(a.task, b.task));
};

export const countDayTasks = (items: readonly DayTask[]): Record<Outcome | 'due', number> => {
  const count = (wanted: Outcome): number => items.filter(({ status }) => status === wanted).length;
  const [done, skipped, open] = [count('done'), count('skipped'), count('open')];
  return { due: done + skipped + open, done, skipped, open };
};

/** The evening tasks that were still open at midnight. One ticked since then stays listed, so that no row moves. */
export const leftFromEvening = (items: readonly DayTask[]): DayTask[] =>
  items.filter(
    ({ task, status, completion }) =>
      task.slot === 'evening' &&
      status !== 'notScheduled' &&
      (!completion || dateOf(completion.completedAt) > completion.date),
  );
