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

/** Nothing, if the task already is that way on that day. So a command can be run again, also days later. */
export const changeWrites = (plan: Plan, taskId: string, assignment: Assignment, today: LocalDate): Write[] => {
  const { details, from = today } = assignment;
  const inForce = versionOn(plan.get(taskId) ?? [], from);
  if (inForce?.active && fingerprint(inForce) === fingerprint(details)) {
    return [];
  }
  if (from < today) {
    throw refusal(assignment, `from: ${from} has passed. Changes start today (${today}) or later`);
  }
  return [version(taskId, from, details, true)];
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
 * so that the patient is not given it twice.
 */
export const assignWrites = (plan: Plan, rows: readonly Assignment[], today: LocalDate, isWhole: boolean): Write[] => {
  const existing = latestVersions(plan).sort((a, b) => Number(a.active) - Number(b.active));
  const idsByKey = new Map(existing.map((task) => [taskKey(task), task.taskId]));
  const keys = new Set(rows.map(({ details }) => taskKey(details)));
  const movable = new Set(isWhole ? existing.filter((task) => task.active && !keys.has(taskKey(task))) : []);
  const seen = new Set<string>();

  return rows.flatMap((row) => {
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
    return isOvertaken ? [] : changeWrites(plan, taskId, row, today);
  });
};

/** The running tasks that a plan file does not have. */
export const tasksLeftOut = (plan: Plan, rows: readonly Assignment[]): Task[] =>
  latestVersions(plan).filter((task) => task.active && !rows.some(({ details }) => taskKey(details) === taskKey(task)));
