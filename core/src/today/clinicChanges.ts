import type { Plan } from '../adherence';
import { instantOf, isWithin, MINUTE_MS, shiftDate, type LocalDate } from '../calendar';
import { compareText, compareWords } from '../order';
import type { Acknowledgement, DraftOf, Task } from '../records';

/** A pill box holds a week. */
const DAYS_AHEAD = 7;
const DAYS_BACK = 90;
/** Whatever is published this soon after a patient's very first task is the first plan, and changes nothing. */
const FIRST_PLAN_MS = 10 * MINUTE_MS;

export type SeenTask = NonNullable<Acknowledgement['task']>;

const ASPECTS = {
  title: ({ title }): unknown => title,
  dose: ({ dose }): unknown => dose || null,
  slot: ({ slot }): unknown => slot,
  timing: ({ repeatDays, schedule, until }): unknown => [
    [...new Set(repeatDays)].sort(),
    Object.entries(schedule ?? {}).sort(),
    until ?? null,
  ],
  reminderTimes: ({ reminderTimes }): unknown => [...new Set(reminderTimes)].sort(),
  instructions: ({ instructions }): unknown => instructions || null,
} satisfies Record<string, (task: SeenTask) => unknown>;

export type TaskAspect = keyof typeof ASPECTS;

export type ClinicChange = { task: Task } & (
  | { type: 'added' }
  | { type: 'stopped'; before: SeenTask }
  | { type: 'changed'; before: SeenTask; aspects: TaskAspect[] }
);

const changeFrom = (before: SeenTask | undefined, task: Task): ClinicChange | undefined => {
  if (!before?.active) return task.active ? { type: 'added', task } : undefined;
  if (!task.active) return { type: 'stopped', task, before };
  const aspects = (Object.keys(ASPECTS) as TaskAspect[]).filter(
    (aspect) => JSON.stringify(ASPECTS[aspect](before)) !== JSON.stringify(ASPECTS[aspect](task)),
  );
  return aspects.length > 0 ? { type: 'changed', task, before, aspects } : undefined;
};

const firstPlanOf = (plan: Plan): Set<Task> => {
  const starts = [...plan.values()].flatMap((versions) => versions[0] ?? []);
  const firstDate = starts.map(({ from }) => from).sort()[0];
  const ofFirstDate = starts.filter(({ from }) => from === firstDate);
  const end = Math.min(...ofFirstDate.map(({ updatedAt }) => instantOf(updatedAt))) + FIRST_PLAN_MS;
  return new Set(ofFirstDate.filter(({ updatedAt }) => instantOf(updatedAt) <= end));
};

/** What the clinic has changed that the patient has not acknowledged, oldest first. */
export const unreadClinicChanges = (
  plan: Plan,
  acknowledgements: readonly Acknowledgement[],
  today: LocalDate,
): ClinicChange[] => {
  const range = { from: shiftDate(today, -DAYS_BACK), to: shiftDate(today, DAYS_AHEAD) };
  const seen = new Map(acknowledgements.map(({ id, task }) => [id, task]));
  const firstPlan = firstPlanOf(plan);
  return [...plan.values()]
    .flatMap((versions) =>
      versions.flatMap((task, index) => {
        const before = seen.get(task.id) ?? versions[index - 1];
        const isNews = task.source === 'assigned' && isWithin(task.from, range) && (before || !firstPlan.has(task));
        return (isNews && changeFrom(before, task)) || [];
      }),
    )
    .sort((a, b) => compareText(a.task.from, b.task.from) || compareWords(a.task.title, b.task.title));
};

/** The schema keeps only the version's details. */
export const acknowledgementOf = ({ task }: ClinicChange): DraftOf<'acknowledgements'> => ({ id: task.id, task });
