import { dateAt, instantOf, laterDate, shiftDate, type LocalDate } from '../calendar';
import { datedId, type Task, type TaskDetails } from '../records';
import { versionOn } from './plan';

export type TaskVersion = Omit<Task, 'updatedAt'>;

/** The versions to write and the ids of those to delete, in one step. */
export interface Revision {
  save: TaskVersion[];
  remove: string[];
}

type TaskState = Pick<Task, 'active' | 'deleted'>;

type Dosing = Pick<TaskDetails, 'kind' | 'dose'>;

const doseOf = ({ kind, dose }: Dosing): string | undefined => (kind === 'supplement' && dose?.trim()) || undefined;

export const changesDose = (before: Dosing, after: Dosing): boolean => doseOf(before) !== doseOf(after);

const customVersion = (taskId: string, from: LocalDate, details: TaskDetails, state: TaskState): TaskVersion => ({
  id: datedId(taskId, from),
  taskId,
  from,
  source: 'custom',
  kind: details.kind,
  title: details.title,
  slot: details.slot,
  repeatDays: [...new Set(details.repeatDays)].sort(),
  reminderTimes: [...new Set(details.reminderTimes)].sort(),
  dose: doseOf(details),
  active: state.active,
  deleted: state.deleted,
});

const replacingFrom = (versions: readonly Task[], today: LocalDate, save: TaskVersion[]): Revision => ({
  save,
  remove: versions.filter(({ id, from }) => from >= today && !save.some((kept) => kept.id === id)).map(({ id }) => id),
});

export const createTask = (taskId: string, details: TaskDetails, firstDay: LocalDate): Revision => ({
  save: [customVersion(taskId, firstDay, details, { active: true })],
  remove: [],
});

const endsOf = (versions: readonly Task[]): [first: Task, latest: Task] => {
  const [first, latest] = [versions[0], versions.at(-1)];
  if (!first || !latest) {
    throw new Error('A task has at least one version');
  }
  return [first, latest];
};

interface EditOptions {
  today: LocalDate;
  isDoneToday: boolean;
  /** Moves the start of a task that has not begun. */
  firstDay?: LocalDate;
}

/** An edit holds from today, except that a dose which was already taken today stays on record as it was. */
export const editTask = (versions: readonly Task[], details: TaskDetails, options: EditOptions): Revision => {
  const { today, isDoneToday, firstDay } = options;
  const [first, latest] = endsOf(versions);
  const current = versionOn(versions, today);
  const from = current ? today : laterDate(today, firstDay ?? first.from);
  const edited = customVersion(first.taskId, from, details, current ?? latest);
  if (!current || !isDoneToday || !changesDose(current, details)) {
    return replacingFrom(versions, today, [edited]);
  }
  return replacingFrom(versions, today, [
    { ...edited, kind: current.kind, dose: current.dose },
    customVersion(first.taskId, shiftDate(today, 1), details, current),
  ]);
};

const STATES = {
  paused: { active: false },
  active: { active: true },
  deleted: { active: false, deleted: true },
} satisfies Record<string, TaskState>;

/** Pauses, resumes or deletes from today. Today keeps its dose, and one that was to start tomorrow still does. */
export const setTaskState = (versions: readonly Task[], state: keyof typeof STATES, today: LocalDate): Revision => {
  const [first, latest] = endsOf(versions);
  const from = laterDate(today, first.from);
  const current = versionOn(versions, today) ?? latest;
  const changed = [customVersion(first.taskId, from, current, STATES[state])];
  if (state !== 'deleted' && latest.from > from) {
    changed.push(customVersion(first.taskId, latest.from, latest, STATES[state]));
  }
  return replacingFrom(versions, today, changed);
};

/**
 * A patient's edit, and any stop, removes the versions that were still to come when it was made.
 * The server applies this too, since the phone that made the change may not have known them all.
 */
export const supersededVersions = (versions: readonly Task[], zone: string): Task[] =>
  versions.filter((later) =>
    versions.some(
      (change) =>
        change.from < later.from &&
        (change.source === 'custom' || !change.active) &&
        instantOf(change.updatedAt) > instantOf(later.updatedAt) &&
        dateAt(instantOf(change.updatedAt), zone) < later.from,
    ),
  );
