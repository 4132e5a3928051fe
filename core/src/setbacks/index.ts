// A restore that lost the clinic's latest changes takes a patient's plan back in time.
import { buildPlan, isRunningOn, versionOn } from '../adherence';
import type { LocalDate } from '../calendar';
import { splitDatedId, taskDetailsFields, type Targets, type Task } from '../records';
import { isSameValue, recordOf, type Row } from '../sync';

/** `before` or `after` is null where the task is not to be done. */
export interface TaskSetback {
  type: 'task';
  taskId: string;
  /** The first day on which they differ. */
  from: LocalDate;
  before: Task | null;
  after: Task | null;
}

/** `after` is null where the default targets hold again. */
export interface TargetsSetback {
  type: 'targets';
  before: Targets | null;
  after: Targets | null;
}

export type Setback = TaskSetback | TargetsSetback;

const DETAILS = Object.keys(taskDetailsFields) as (keyof typeof taskDetailsFields)[];

const isLost = (held: Row, restored: Row | undefined): boolean =>
  restored ? restored.stamp < held.stamp : held.fields !== null;

const assignedIn = (rows: readonly Row[]): Task[] =>
  rows.flatMap(({ id, stamp, fields }) => (fields?.source === 'assigned' ? recordOf('tasks', id, stamp, fields) : []));

const runningOn = (versions: readonly Task[], date: LocalDate): Task | null => {
  const version = versionOn(versions, date);
  return version && isRunningOn(version, date) ? version : null;
};

/** The assigned tasks that lost a change, and that differ for it today or later. The rows include delete markers. */
export const taskSetbacks = (held: readonly Row[], restored: readonly Row[], today: LocalDate): TaskSetback[] => {
  const restoredRows = new Map(restored.map((row) => [row.id, row]));
  const lost = held.filter((row) => isLost(row, restoredRows.get(row.id)));
  const [oldPlan, newPlan] = [buildPlan(assignedIn(held)), buildPlan(assignedIn(restored))];
  return [...new Set(lost.map(({ id }) => splitDatedId(id).taskId))].flatMap((taskId) => {
    const [was, is] = [oldPlan.get(taskId) ?? [], newPlan.get(taskId) ?? []];
    const laterDays = [...was, ...is].map(({ from }) => from).filter((from) => from > today);
    for (const from of [today, ...laterDays.sort()]) {
      const [before, after] = [runningOn(was, from), runningOn(is, from)];
      if (DETAILS.some((name) => !isSameValue(before?.[name], after?.[name]))) {
        return { type: 'task' as const, taskId, from, before, after };
      }
    }
    return [];
  });
};

export const targetsSetback = (held: Row | undefined, restored: Row | undefined): TargetsSetback | undefined => {
  const targetsOf = (row: Row | undefined): Targets | null =>
    row?.fields ? recordOf('targets', row.id, row.stamp, row.fields) : null;
  return held && isLost(held, restored) && !isSameValue(held.fields, restored?.fields)
    ? { type: 'targets', before: targetsOf(held), after: targetsOf(restored) }
    : undefined;
};
