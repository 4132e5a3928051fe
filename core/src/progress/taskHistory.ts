import { buildMarks, forEachDue, versionOn, type Outcome, type Plan } from '../adherence';
import { dateOf, fromDayNumber, isWithin, type DateRange, type LocalDate } from '../calendar';
import { datedId, SLOTS, type Completion, type Task } from '../records';

export interface TaskRecord {
  date: LocalDate;
  /** As it stood on that date. */
  task: Task;
  /** `unscheduled` is a tick for a task that was not due, which counts nowhere. */
  outcome: Outcome | 'unscheduled';
  completion?: Completion;
  isEnteredLater: boolean;
}

/** Every task of every day in the range, in the order of a day. The range must end today or earlier. */
export const taskHistoryIn = (plan: Plan, completions: readonly Completion[], range: DateRange): TaskRecord[] => {
  const unmatched = new Map(completions.filter(({ date }) => isWithin(date, range)).map((tick) => [tick.id, tick]));
  const records: TaskRecord[] = [];
  const add = (date: LocalDate, task: Task, outcome: TaskRecord['outcome']): void => {
    const id = datedId(task.taskId, date);
    const completion = unmatched.get(id);
    unmatched.delete(id);
    const isEnteredLater = !!completion && dateOf(completion.completedAt) > date;
    records.push({ date, task, outcome, completion, isEnteredLater });
  };

  forEachDue(plan, buildMarks(completions), range, (task, day, outcome) => add(fromDayNumber(day), task, outcome));
  for (const { taskId, date, status } of [...unmatched.values()]) {
    const versions = plan.get(taskId) ?? [];
    const task = versionOn(versions, date) ?? versions[0];
    if (task && status === 'done') add(date, task, 'unscheduled');
  }

  const byTitle = new Intl.Collator().compare;
  return records.sort((a, b) => {
    if (a.date !== b.date) return a.date < b.date ? -1 : 1;
    return SLOTS.indexOf(a.task.slot) - SLOTS.indexOf(b.task.slot) || byTitle(a.task.title, b.task.title);
  });
};
