import { isRunningOn, scheduleInEnglish, type Plan } from '../adherence';
import { isWithin, shiftDate, type DateRange, type LocalDate } from '../calendar';
import { compareText, compareWords } from '../order';
import { SLOTS, type Task } from '../records';

// Reminder times are left out, since they do not change what is due.
const PLAN_FIELDS = ['title', 'kind', 'dose', 'slot', 'schedule', 'until', 'instructions'] as const;

export type PlanField = (typeof PLAN_FIELDS)[number];

export interface PlanChange {
  /** The first day that it holds; for `finished`, the task's last day. */
  date: LocalDate;
  /** The patient pauses. The clinic stops, and so does a delete. */
  type: 'started' | 'changed' | 'paused' | 'resumed' | 'stopped' | 'finished';
  task: Task;
  before?: Task;
  /** What differs from `before`. */
  fields: PlanField[];
}

const valueOf = (task: Task, field: PlanField): string =>
  field === 'schedule' ? scheduleInEnglish(task) : (task[field] ?? '');

const typeOf = (task: Task, before: Task | undefined, isEdited: boolean): PlanChange['type'] | undefined => {
  if (!before) return task.active ? 'started' : undefined;
  const wasRunning = isRunningOn(before, shiftDate(task.from, -1));
  if (!wasRunning && isRunningOn(task, task.from)) return 'resumed';
  if (wasRunning && !task.active) return task.deleted || task.source === 'assigned' ? 'stopped' : 'paused';
  if (task.deleted) return !before.active && !before.deleted && task.source === 'custom' ? 'stopped' : undefined;
  return isEdited ? 'changed' : undefined;
};

/** The version's last day, if the task ran until then and no later step carries straight on. */
const finishOf = ({ active, from, until }: Task, next: Task | undefined): LocalDate | undefined => {
  if (!active || !until || until < from) return undefined;
  const isCarriedOn =
    next && (next.from <= until || (next.from === shiftDate(until, 1) && isRunningOn(next, next.from)));
  return isCarriedOn ? undefined : until;
};

const changesOf = (versions: readonly Task[], range: DateRange): PlanChange[] =>
  versions.flatMap((task, index) => {
    const changes: PlanChange[] = [];
    const [before, next] = [versions[index - 1], versions[index + 1]];
    const finish = finishOf(task, next);
    if (isWithin(task.from, range)) {
      const fields = before ? PLAN_FIELDS.filter((field) => valueOf(task, field) !== valueOf(before, field)) : [];
      const type = typeOf(task, before, fields.length > 0);
      const isEnded = type === 'stopped' && before?.until && finishOf(before, task);
      if (type && !isEnded) changes.push({ date: task.from, type, task, before, fields });
    }
    if (finish && isWithin(finish, range)) changes.push({ date: finish, type: 'finished', task, fields: [] });
    return changes;
  });

/** Oldest first. */
export const planChangesIn = (plan: Plan, range: DateRange): PlanChange[] =>
  [...plan.values()]
    .flatMap((versions) => changesOf(versions, range))
    .sort(
      (a, b) =>
        compareText(a.date, b.date) ||
        compareWords(a.task.title, b.task.title) ||
        SLOTS.indexOf(a.task.slot) - SLOTS.indexOf(b.task.slot) ||
        compareText(a.task.id, b.task.id),
    );
