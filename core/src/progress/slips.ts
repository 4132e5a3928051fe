import { forEachDue, percentOf, type Marks, type Plan, type Share } from '../adherence';
import { toDayNumber, weekdayOfDayNumber, type DateRange, type LocalDate } from '../calendar';
import type { Slot, Task } from '../records';

interface Tally extends Share {
  skipped: number;
}

export interface Slip<Subject> extends Tally {
  subject: Subject;
}

/** Each list has the lowest share first, and leaves out whatever was never due. */
export interface Slips {
  /** A task is named by the last version of it that was due in the range. */
  byTask: Slip<Task>[];
  bySlot: Slip<Slot>[];
  byKind: Slip<Task['kind']>[];
  byWeekday: Slip<number>[];
}

const entryOf = <Key, Subject>(group: Map<Key, Slip<Subject>>, key: Key, subject: Subject): Slip<Subject> => {
  let entry = group.get(key);
  if (!entry) {
    entry = { subject, due: 0, done: 0, skipped: 0, percent: null };
    group.set(key, entry);
  }
  entry.subject = subject;
  return entry;
};

const lowestFirst = <Subject>(group: Map<unknown, Slip<Subject>>): Slip<Subject>[] =>
  [...group.values()]
    .map((entry) => ({ ...entry, percent: percentOf(entry.done, entry.due) }))
    .sort((a, b) => a.done * b.due - b.done * a.due || b.due - a.due);

/**
 * The range must end today or earlier. Each day counts under the routine and kind that the task had then.
 * Given `today`, each tally says how many of its tasks are still to do.
 */
export const slipsIn = (plan: Plan, marks: Marks, range: DateRange, today?: LocalDate): Slips => {
  const runningDay = today && toDayNumber(today);
  const tasks = new Map<string, Slip<Task>>();
  const slots = new Map<Slot, Slip<Slot>>();
  const kinds = new Map<Task['kind'], Slip<Task['kind']>>();
  const weekdays = new Map<number, Slip<number>>();
  forEachDue(plan, marks, range, (task, day, outcome) => {
    const weekday = weekdayOfDayNumber(day);
    const count = (tally: Tally): void => {
      tally.due++;
      if (outcome !== 'open') tally[outcome]++;
      else if (day === runningDay) tally.toDo = (tally.toDo ?? 0) + 1;
    };
    count(entryOf(tasks, task.taskId, task));
    count(entryOf(slots, task.slot, task.slot));
    count(entryOf(kinds, task.kind, task.kind));
    count(entryOf(weekdays, weekday, weekday));
  });
  return {
    byTask: lowestFirst(tasks),
    bySlot: lowestFirst(slots),
    byKind: lowestFirst(kinds),
    byWeekday: lowestFirst(weekdays),
  };
};
