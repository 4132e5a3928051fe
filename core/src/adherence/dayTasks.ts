import {
  clockTimeOf,
  dateOf,
  instantOf,
  mondayOf,
  NIGHT_ENDS,
  shiftDate,
  type LivedTime,
  type LocalDate,
} from '../calendar';
import type { Completion, Taking, Task } from '../records';
import { forEachDue, tasksDueOn } from './dueDays';
import { compareTasks } from './items';
import { buildMarks, type Marks, type Outcome } from './marks';
import { isRunningOn, versionOn, type Plan } from './plan';

/** `notScheduled` is a task that is listed though it was not due. It counts nowhere, whatever its outcome. */
export type DayTaskStatus = Outcome | 'notScheduled';

/** How far a times-a-week task had come by the end of the day. */
export interface WeekCount {
  done: number;
  times: number;
  /** Done that day, when the week's number had been reached. */
  isExtra: boolean;
}

export interface DayTask {
  /** The version in force on the day, with the title and dose that the patient saw if it is ticked or skipped. */
  task: Task;
  status: DayTaskStatus;
  /** What the patient did, whether or not it was due. */
  outcome: Outcome;
  /** The tick or the skip. Absent while the task is open. */
  completion?: Completion;
  isEnteredLater: boolean;
  /** Only for a times-a-week task, which can be ticked on any day. */
  week?: WeekCount;
}

/** The day whose evening is still going on: yesterday until 04:00, and none after that. */
export const lastNightAt = (lived: LivedTime): LocalDate | undefined =>
  clockTimeOf(lived) < NIGHT_ENDS ? shiftDate(dateOf(lived), -1) : undefined;

const isEnteredLater = ({ slot }: Task, { date, completedAt }: Completion): boolean =>
  dateOf(completedAt) > date && !(slot === 'evening' && lastNightAt(completedAt) === date);

/** A record without a title was written by a client that kept none, and reads as the plan does. */
const asSeen = (task: Task, seen: Completion | Taking | undefined): Task =>
  seen?.title && (seen.title !== task.title || (seen.dose ?? '') !== (task.dose ?? ''))
    ? { ...task, title: seen.title, dose: seen.dose }
    : task;

const countDoneInWeek = (taskId: string, versions: readonly Task[], marks: Marks, date: LocalDate): number => {
  let done = 0;
  forEachDue(new Map([[taskId, versions]]), marks, { from: mondayOf(date), to: date }, (_task, _day, outcome) => {
    done += Number(outcome === 'done');
  });
  return done;
};

/**
 * What happened to each task on a date. A times-a-week task depends on the days before it, so pass the completions
 * since Monday, or else the date's own and `marks` that reach back to Monday.
 */
export const dayTasksOn = (
  plan: Plan,
  completions: readonly Completion[],
  date: LocalDate,
  marks: Marks = buildMarks(completions),
): DayTask[] => {
  const ofDay = new Map(completions.filter((each) => each.date === date).map((each) => [each.taskId, each]));
  const due = new Set(tasksDueOn(plan, date, marks));
  const items: DayTask[] = [];
  for (const [taskId, versions] of plan) {
    const completion = ofDay.get(taskId);
    const task = versionOn(versions, date) ?? (completion && versions[0]);
    const times =
      task?.schedule?.type === 'weekly' && task.from <= date && isRunningOn(task, date) && task.schedule.times;
    if (task && (completion || times || due.has(task))) {
      const outcome = completion?.status ?? 'open';
      const isExtra = outcome === 'done' && !due.has(task);
      items.push({
        task: asSeen(task, completion),
        status: due.has(task) ? outcome : 'notScheduled',
        outcome,
        isEnteredLater: completion ? isEnteredLater(task, completion) : false,
        ...(completion && { completion }),
        ...(times && {
          week: { done: Math.min(times, countDoneInWeek(taskId, versions, marks, date)), times, isExtra },
        }),
      });
    }
  }
  return items.sort((a, b) => compareTasks(a.task, b.task));
};

export interface AsNeededTask {
  task: Task;
  /** False for one that is listed only because it was taken that day, as before a pause. */
  canBeTaken: boolean;
  /** That day's, earliest first. */
  takings: Taking[];
  /** The latest on or before that day, among those given. */
  last?: Taking;
}

/** The as-needed tasks of a date. They are never due, so they count nowhere. */
export const asNeededOn = (plan: Plan, takings: readonly Taking[], date: LocalDate): AsNeededTask[] => {
  const soFar = takings
    .filter(({ takenAt }) => dateOf(takenAt) <= date)
    .sort((a, b) => instantOf(a.takenAt) - instantOf(b.takenAt));
  const items: AsNeededTask[] = [];
  for (const [taskId, versions] of plan) {
    const task = versionOn(versions, date) ?? (versions[0] as Task);
    const canBeTaken = task.schedule?.type === 'as-needed' && task.from <= date && isRunningOn(task, date);
    const own = soFar.filter((taking) => taking.taskId === taskId);
    const ofDay = own.filter(({ takenAt }) => dateOf(takenAt) === date);
    if (canBeTaken || ofDay.length > 0) {
      items.push({
        task: canBeTaken ? task : asSeen(task, ofDay.at(-1)),
        canBeTaken,
        takings: ofDay,
        last: own.at(-1),
      });
    }
  }
  return items.sort((a, b) => compareTasks(a.task, b.task));
};

export const countDayTasks = (items: readonly DayTask[]): Record<Outcome | 'due', number> => {
  const count = (wanted: Outcome): number => items.filter(({ status }) => status === wanted).length;
  const [done, skipped, open] = [count('done'), count('skipped'), count('open')];
  return { due: done + skipped + open, done, skipped, open };
};

/** Recorded ones too: after midnight, "did I take it?" must not be answered by the new day's open evening. */
export const dueInEvening = (items: readonly DayTask[]): DayTask[] =>
  items.filter(({ task, status }) => task.slot === 'evening' && status !== 'notScheduled');
