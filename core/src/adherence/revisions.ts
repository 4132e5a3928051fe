import { dateAt, datesIn, instantOf, laterDate, shiftDate, type LocalDate } from '../calendar';
import { datedId, EVERY_DAY, type Task, type TaskDetails } from '../records';
import { changedFields, type Fields } from '../sync';
import { hasFarApartReminders } from './items';
import { outcomeOn, type Marks } from './marks';

export type TaskVersion = Omit<Task, 'updatedAt'>;

/** The fields that change from the date in `id` on. */
export interface TaskEdit {
  id: string;
  fields: Fields;
}

/** As they are stored, whatever a form still holds for a field that it hides. */
const tidy = (details: TaskDetails): TaskDetails => {
  const { kind, title, slot, schedule } = details;
  const reminderTimes = schedule?.type === 'as-needed' ? [] : [...new Set(details.reminderTimes)].sort();
  return {
    kind,
    title,
    slot,
    repeatDays: schedule ? [...EVERY_DAY] : [...new Set(details.repeatDays)].sort(),
    reminderTimes,
    dose: (kind === 'supplement' && details.dose?.trim()) || undefined,
    instructions: details.instructions?.trim() || undefined,
    until: details.until ?? undefined,
    schedule: schedule ?? undefined,
    isOneDose: (details.isOneDose && hasFarApartReminders(reminderTimes)) || undefined,
  };
};

export const createTask = (taskId: string, details: TaskDetails, from: LocalDate): TaskVersion => ({
  id: datedId(taskId, from),
  taskId,
  from,
  source: 'custom',
  active: true,
  ...tidy(details),
});

/** The first days that a change to a task may touch. */
export interface OpenDays {
  from: LocalDate;
  /** A dose that was taken stays on record as it was. */
  doseFrom: LocalDate;
}

/** After a flight west, days up to this far past today may have been lived already. */
export const MOST_DAYS_LIVED_AHEAD = 2;

/** Today, unless later days have ticks already: those are as safe as any past day. `marks` must cover them. */
export const openDaysOf = (taskId: string, marks: Marks, today: LocalDate): OpenDays => {
  const taskIds = [...marks.values()].flatMap((year) => [...year.keys()]);
  const lived = datesIn({ from: shiftDate(today, 1), to: shiftDate(today, MOST_DAYS_LIVED_AHEAD) })
    .filter((date) => taskIds.some((id) => outcomeOn(marks, id, date) !== 'open'))
    .at(-1);
  if (!lived) {
    return { from: today, doseFrom: shiftDate(today, Number(outcomeOn(marks, taskId, today) === 'done')) };
  }
  const from = shiftDate(lived, Number(outcomeOn(marks, taskId, lived) !== 'open'));
  return { from, doseFrom: from };
};

/** What a form held when it opened, or holds now. `firstDay` counts only for a task that has not begun. */
export type TaskChoices = TaskDetails & { firstDay?: LocalDate };

/** Only what the person changed between `before` and `after`. `first` is the task's first version. */
export const editTask = (first: TaskVersion, before: TaskChoices, after: TaskChoices, days: OpenDays): TaskEdit[] => {
  const changed = Object.entries(changedFields('tasks', tidy(before), tidy(after)));
  const edit = (date: LocalDate, entries: typeof changed): TaskEdit[] =>
    entries.length > 0 ? [{ id: datedId(first.taskId, date), fields: Object.fromEntries(entries) }] : [];
  if (first.from > days.from) {
    const start = after.firstDay && after.firstDay !== before.firstDay && laterDate(days.from, after.firstDay);
    return start ? edit(start, [...changed, ['from', start]]) : edit(first.from, changed);
  }
  const isLater = ([name]: [string, unknown]): boolean =>
    days.doseFrom > days.from && (name === 'kind' || name === 'dose');
  const atOnce = changed.filter((entry) => !isLater(entry));
  return [...edit(days.from, atOnce), ...edit(days.doseFrom, changed.filter(isLater))];
};

const STATES = {
  paused: { active: false },
  active: { active: true },
  deleted: { active: false, deleted: true, endsItem: true },
  /** One dose leaves an item that goes on. */
  dropped: { active: false, deleted: true },
} satisfies Record<string, Pick<Task, 'active' | 'deleted' | 'endsItem'>>;

export type TaskState = keyof typeof STATES;

/** Pauses, resumes or deletes. A dose that was to start tomorrow still does. */
export const setTaskState = (first: TaskVersion, state: TaskState, days: OpenDays): TaskEdit => ({
  id: datedId(first.taskId, laterDate(days.from, first.from)),
  fields: STATES[state],
});

/**
 * A stop that is written as a whole version removes those that were still to come when it was made.
 * The server applies this, since whoever made the stop may not have known them all. `versions` are in order.
 */
export const supersededVersions = (versions: readonly Task[], zone: string): Task[] => {
  let lastStop: { at: number; on: LocalDate; isFinal: boolean } | undefined;
  return versions.filter(({ from, active, deleted, source, updatedAt }) => {
    const at = instantOf(updatedAt);
    if (lastStop && lastStop.at > at && lastStop.on < from && (active || lastStop.isFinal)) {
      return true;
    }
    if (!active && at > (lastStop?.at ?? 0)) {
      lastStop = { at, on: dateAt(at, zone), isFinal: Boolean(deleted) || source === 'assigned' };
    }
    return false;
  });
};
