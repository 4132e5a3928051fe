import type { PlanChange, PlanField } from '@protocol/core/progress';
import type { Task } from '@protocol/core/records';
import type { TFunction } from 'i18next';
import { formatMediumDate } from '../locales/format';
import { describeSchedule, describeTiming } from '../plan/wording';

const fieldInWords = (t: TFunction, task: Task, field: PlanField): string => {
  if (field === 'kind') return t(`tasks.kinds.${task.kind}`);
  if (field === 'slot') return t(`tasks.slots.${task.slot}`);
  if (field === 'schedule') return describeSchedule(task);
  if (field === 'until' && task.until) return formatMediumDate(task.until);
  return task[field] || t('history.none');
};

/** The routine, which an as-needed task does not have. */
export const routineInWords = (t: TFunction, task: Task): string | undefined =>
  task.schedule?.type === 'as-needed' ? undefined : fieldInWords(t, task, 'slot');

/** A line for each field that changed, or the whole task where there was none before. */
export const changeInWords = (t: TFunction, { task, before, fields }: PlanChange): string[] =>
  before
    ? fields.map((field) =>
        t('history.fromTo', {
          field: t(`history.fields.${field}`),
          before: fieldInWords(t, before, field),
          after: fieldInWords(t, task, field),
        }),
      )
    : [[task.dose, routineInWords(t, task), describeTiming(task)].filter(Boolean).join(' · ')];

/** Tells the doses of one item apart: "Morning", or "Evening 2" where two share a routine. They are in the order of the day. */
export const routineNamer =
  (t: TFunction, doses: readonly Task[]) =>
  (task: Task): string => {
    const inRoutine = doses.filter(({ slot }) => slot === task.slot);
    const routine = fieldInWords(t, task, 'slot');
    return inRoutine.length > 1 ? `${routine} ${inRoutine.indexOf(task) + 1}` : routine;
  };
