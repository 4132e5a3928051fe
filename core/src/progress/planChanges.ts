import type { Plan } from '../adherence';
import { isWithin, type DateRange, type LocalDate } from '../calendar';
import { compareText, compareWords } from '../order';
import type { Task } from '../records';

// Reminder times are left out, since they do not change what is due.
const PLAN_FIELDS = ['title', 'kind', 'dose', 'slot', 'repeatDays'] as const;

export type PlanField = (typeof PLAN_FIELDS)[number];

export interface PlanChange {
  date: LocalDate;
  type: 'started' | 'changed' | 'paused' | 'resumed' | 'stopped';
  task: Task;
  before?: Task;
  /** What differs from `before`. */
  fields: PlanField[];
}

const valueOf = (task: Task, field: PlanField): string =>
  field === 'repeatDays' ? [...new Set(task.repeatDays)].sort().join() : (task[field] ?? '');

const typeOf = (task: Task, before: Task | undefined, isEdited: boolean): PlanChange['type'] | undefined => {
  if (!before) return task.active ? 'started' : undefined;
  if (task.deleted) return before.deleted ? undefined : 'stopped';
  if (task.active !== before.active) return task.active ? 'resumed' : 'paused';
  return isEdited ? 'changed' : undefined;
};

/** Oldest first. */
export const planChangesIn = (plan: Plan, range: DateRange): PlanChange[] =>
  [...plan.values()]
    .flatMap((versions) =>
      versions.flatMap((task, index): PlanChange[] => {
        if (!isWithin(task.from, range)) return [];
        const before = versions[index - 1];
        const fields = before ? PLAN_FIELDS.filter((field) => valueOf(task, field) !== valueOf(before, field)) : [];
        const type = typeOf(task, before, fields.length > 0);
        return type ? [{ date: task.from, type, task, before, fields }] : [];
      }),
    )
    .sort(
      (a, b) =>
        compareText(a.date, b.date) || compareWords(a.task.title, b.task.title) || compareText(a.task.id, b.task.id),
    );
