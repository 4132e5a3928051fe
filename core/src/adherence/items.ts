import { NIGHT_ENDS } from '../calendar';
import { compareText, compareWords } from '../order';
import { SLOTS, type Slot, type Task, type TaskDetails } from '../records';
import type { Plan } from './plan';

// An item is what a patient thinks of as one thing to take. Each of its doses is a task.

export const itemIdOf = ({ itemId, taskId }: Pick<Task, 'itemId' | 'taskId'>): string => itemId ?? taskId;

/** The versions of each dose of the item that this task belongs to, deleted doses too. */
export const dosesOf = (plan: Plan, taskId: string): (readonly Task[])[] => {
  const own = plan.get(taskId)?.at(-1);
  return [...plan.values()].filter((versions) => {
    const latest = versions.at(-1);
    return own && latest?.source === own.source && itemIdOf(latest) === itemIdOf(own);
  });
};

const titleOrders = new WeakMap<Task, WeakMap<Task, number>>();

/** Every tick sorts the same tasks again, and on Android each comparison of words crosses into Java. */
const compareTitles = (a: Task, b: Task): number => {
  const known = titleOrders.get(a) ?? new WeakMap<Task, number>();
  const order = known.get(b) ?? compareWords(a.title, b.title);
  titleOrders.set(a, known.set(b, order));
  return order;
};

/** By routine, title and time. Never by status, so that no row moves when it is ticked. */
export const compareTasks = (a: Task, b: Task): number =>
  SLOTS.indexOf(a.slot) - SLOTS.indexOf(b.slot) ||
  compareTitles(a, b) ||
  compareText(a.reminderTimes[0] ?? '', b.reminderTimes[0] ?? '') ||
  compareText(a.taskId, b.taskId);

const groupBy = <Entry>(entries: readonly Entry[], keyOf: (entry: Entry) => string): Entry[][] => {
  const groups = new Map<string, Entry[]>();
  for (const entry of entries) {
    const group = groups.get(keyOf(entry)) ?? [];
    group.push(entry);
    groups.set(keyOf(entry), group);
  }
  return [...groups.values()];
};

/** The doses of each item, in the order of the day. Give it one version of each task, such as `standingsOn` does. */
export const groupItems = <Entry extends { task: Task }>(entries: readonly Entry[]): [Entry, ...Entry[]][] =>
  groupBy(
    [...entries].sort((a, b) => compareTasks(a.task, b.task)),
    ({ task }) => `${task.source} ${itemIdOf(task)}`,
  ) as [Entry, ...Entry[]][];

/**
 * Names the tasks of a list: "Zinc", but "Magnesium (evening)" where two share a title, and "Magnesium (evening 2)"
 * where they share the routine too.
 */
export const namerOf = (
  tasks: readonly Task[],
  wordOf: (slot: Slot) => string = (slot) => slot,
): ((task: Pick<Task, 'taskId' | 'title'>) => string) => {
  const endings = new Map<string, string>();
  const distinct = [...new Map(tasks.map((task) => [task.taskId, task])).values()];
  for (const namesakes of groupBy(distinct, ({ title }) => title.toLowerCase()).filter(({ length }) => length > 1)) {
    for (const inRoutine of groupBy(namesakes.sort(compareTasks), ({ slot }) => slot)) {
      inRoutine.forEach(({ taskId, slot }, index) =>
        endings.set(taskId, ` (${wordOf(slot)}${inRoutine.length > 1 ? ` ${index + 1}` : ''})`),
      );
    }
  }
  return ({ taskId, title }) => title + (endings.get(taskId) ?? '');
};

export const DOSES_APART_MINUTES = 4 * 60;
const DAY_MINUTES = 24 * 60;

const minutesOf = (time: string): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** A time's place in a day that runs until the night ends. */
export const sinceDawn = (time: string): number =>
  (minutesOf(time) + DAY_MINUTES - minutesOf(NIGHT_ENDS)) % DAY_MINUTES;

/** The shorter way round the clock, so that 23:30 and 00:30 are an hour apart. */
const minutesApart = (a: string, b: string): number => {
  const apart = Math.abs(minutesOf(a) - minutesOf(b));
  return Math.min(apart, DAY_MINUTES - apart);
};

/** Reminders 4 h or more apart may mean two doses. */
export const hasFarApartReminders = (times: readonly string[]): boolean =>
  times.some((a) => times.some((b) => minutesApart(a, b) >= DOSES_APART_MINUTES));

/** True until someone has said whether its reminders are for one dose or several. */
export const mayBeSeveralDoses = (task: Pick<TaskDetails, 'reminderTimes' | 'isOneDose' | 'schedule'>): boolean =>
  !task.isOneDose && task.schedule?.type !== 'as-needed' && hasFarApartReminders(task.reminderTimes);

/** The routine that a time of day falls in. The small hours belong to the evening before. */
export const slotAt = (time: string): Slot => {
  if (time < NIGHT_ENDS || time >= '16:00') {
    return 'evening';
  }
  return time < '11:00' ? 'morning' : 'midday';
};

/** Reminders as separate doses, in the order of the day. Those under 4 h from a dose's first stay with it. */
export const splitReminders = (times: readonly string[]): Pick<TaskDetails, 'slot' | 'reminderTimes'>[] => {
  const doses: { slot: Slot; reminderTimes: [string, ...string[]] }[] = [];
  for (const time of [...times].sort((a, b) => sinceDawn(a) - sinceDawn(b))) {
    const last = doses.at(-1);
    if (last && minutesApart(last.reminderTimes[0], time) < DOSES_APART_MINUTES) {
      last.reminderTimes.push(time);
    } else {
      doses.push({ slot: slotAt(time), reminderTimes: [time] });
    }
  }
  return doses;
};
