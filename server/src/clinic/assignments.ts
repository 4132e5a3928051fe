import { randomUUID } from 'node:crypto';
import { versionOn, type Plan } from '@protocol/core/adherence';
import type { LocalDate } from '@protocol/core/calendar';
import { datedId, type Task, type TaskDetails } from '@protocol/core/records';
import type { Write } from '../records/checkWrite';
import { removing, saving } from '../records/recordStore';

export interface Assignment {
  details: TaskDetails;
  /** Today, if left out. */
  from?: LocalDate;
  /** Its line in a plan file. */
  line?: number;
}

const titleKey = ({ title }: { title: string }): string => title.trim().toLowerCase();
const taskKey = (task: TaskDetails): string => `${task.slot} ${titleKey(task)}`;

const fingerprint = ({ kind, title, slot, repeatDays, reminderTimes, dose }: TaskDetails): string =>
  JSON.stringify([kind, title, slot, repeatDays, reminderTimes, dose || null]);

const refusal = ({ line }: Assignment, message: string): Error =>
  new Error(line ? `Line ${line}: ${message}` : message);

type Step = TaskDetails & Pick<Task, 'from' | 'active'>;

const version = (taskId: string, from: LocalDate, details: TaskDetails, active: boolean): Write =>
  saving('tasks', { ...details, id: datedId(taskId, from), taskId, from, source: 'assigned', active });

const latestVersions = (plan: Plan): Task[] => [...plan.values()].flatMap((versions) => versions.at(-1) ?? []);

/** The latest version of the one task that staff mean. */
export const findTask = (plan: Plan, title: string, slot?: string): Task => {
  const named = latestVersions(plan).filter(
    (task) => titleKey(task) === titleKey({ title }) && (!slot || task.slot === slot),
  );
  const [task, another] = named.some(({ active }) => active) ? named.filter(({ active }) => active) : named;
  if (!task || another) {
    throw new Error(`title: ${task ? 'Several tasks have this title. Pick one with --in' : `No task is "${title}"`}`);
  }
  return task;
};

/**
 * Each row is compared with the task as the rows before it leave it, and gives nothing if the task already is that way
 * on that day. So a command can be run again, also days later.
 */
export const changeWrites = (
  versions: readonly Step[],
  taskId: string,
  rows: readonly Assignment[],
  today: LocalDate,
): Write[] => {
  let steps = versions;
  const byDay = (a: { from?: LocalDate }, b: { from?: LocalDate }): number =>
    (a.from ?? today).localeCompare(b.from ?? today);
  return [...rows].sort(byDay).flatMap((row) => {
    const { details, from = today } = row;
    const inForce = steps.findLast((step) => step.from <= from);
    if (inForce?.active && fingerprint(inForce) === fingerprint(details)) {
      return [];
    }
    if (from < today) {
      throw refusal(row, `from: ${from} has passed. Changes start today (${today}) or later`);
    }
    steps = [...steps, { ...details, from, active: true }].sort(byDay);
    return [version(taskId, from, details, true)];
  });
};

export const stopWrites = (plan: Plan, task: Task, from: LocalDate): Write[] => {
  const versions = plan.get(task.taskId) ?? [];
  const inForce = versionOn(versions, from);
  const later = versions.filter((each) => each.from > from);
  if (!inForce?.active && !later.some(({ active }) => active)) {
    return [];
  }
  return [version(task.taskId, from, inForce ?? task, false), ...later.map(({ id }) => removing('tasks', id))];
};

/**
 * A task is known by its title and slot. In a whole plan, a title that has left its slot for another has moved,
 * so that the patient is not given it twice, and a task's future steps are those of its rows and no others.
 */
export const assignWrites = (plan: Plan, rows: readonly Assignment[], today: LocalDate, isWhole: boolean): Write[] => {
  const existing = latestVersions(plan).sort((a, b) => Number(a.active) - Number(b.active));
  const idsByKey = new Map(existing.map((task) => [taskKey(task), task.taskId]));
  const keys = new Set(rows.map(({ details }) => taskKey(details)));
  const movable = new Set(isWhole ? existing.filter((task) => task.active && !keys.has(taskKey(task))) : []);
  const seen = new Set<string>();
  const rowsByTask = new Map<string, Assignment[]>();

  for (const row of rows) {
    const key = taskKey(row.details);
    // An undated row is the start of a taper whose next step has already come.
    const isOvertaken =
      !row.from && rows.some(({ details, from }) => from && from <= today && taskKey(details) === key);
    const start = `${key} ${row.from}`;
    if (seen.has(start)) {
      throw refusal(row, 'title: An earlier line has the same title, slot and first day');
    }
    seen.add(start);
    const moved = [...movable].find((task) => titleKey(task) === titleKey(row.details));
    const isRunning = existing.some((task) => task.active && task.taskId === idsByKey.get(key));
    if (moved && !isRunning) {
      movable.delete(moved);
      idsByKey.set(key, moved.taskId);
    }
    const taskId = idsByKey.get(key) ?? randomUUID();
    idsByKey.set(key, taskId);
    rowsByTask.set(taskId, [...(rowsByTask.get(taskId) ?? []), ...(isOvertaken ? [] : [row])]);
  }

  return [...rowsByTask].flatMap(([taskId, taskRows]) => {
    const versions = plan.get(taskId) ?? [];
    // A file cannot say "stop", so a stop that is planned stays.
    const dropped = versions.filter(
      ({ from, active }) => isWhole && active && from > today && !taskRows.some((row) => row.from === from),
    );
    const kept = versions.filter((each) => !dropped.includes(each));
    return [...dropped.map(({ id }) => removing('tasks', id)), ...changeWrites(kept, taskId, taskRows, today)];
  });
};

/** The running tasks that a plan file does not have. */
export const tasksLeftOut = (plan: Plan, rows: readonly Assignment[]): Task[] =>
  latestVersions(plan).filter((task) => task.active && !rows.some(({ details }) => taskKey(details) === taskKey(task)));
