import { z } from 'zod';
import type { LocalDate } from '../calendar';
import {
  clockTimeField,
  commonFields,
  dateField,
  livedTimeField,
  optionalText,
  requiredText,
  taskIdField,
} from './fields';

export const SLOTS = ['morning', 'midday', 'evening'] as const;
export const TASK_KINDS = ['routine', 'supplement'] as const;
export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6] as const;
export const MOST_REMINDERS = 6;
export const MOST_DOSES = 6;
export const MOST_CYCLE_DAYS = 365;

/** The id of a task's version from `date`, and of its completion on `date`. */
export const datedId = (taskId: string, date: LocalDate): string => `${taskId}:${date}`;

export const splitDatedId = (id: string): { taskId: string; date: LocalDate } => ({
  taskId: id.slice(0, -11),
  date: id.slice(-10),
});

const countUpTo = (most: number): z.ZodInt => {
  const error = `Use a whole number from 1 to ${most}`;
  return z.int(error).min(1, error).max(most, error);
};

const scheduleSchema = z.discriminatedUnion(
  'type',
  [
    z.object({
      type: z.literal('cycle'),
      onDays: countUpTo(MOST_CYCLE_DAYS),
      offDays: countUpTo(MOST_CYCLE_DAYS),
      /** The first day of one of its runs. */
      anchor: dateField,
    }),
    z.object({ type: z.literal('weekly'), times: countUpTo(EVERY_DAY.length) }),
    z.object({ type: z.literal('as-needed') }),
  ],
  'Use the type cycle, weekly or as-needed',
);

/** What a person decides about a task. */
export const taskDetailsFields = {
  kind: z.enum(TASK_KINDS),
  title: requiredText(80),
  slot: z.enum(SLOTS).default('morning'),
  repeatDays: z.array(z.int().min(0).max(6)).min(1, 'Choose at least one day').max(7),
  reminderTimes: z.array(clockTimeField).max(MOST_REMINDERS, `Use at most ${MOST_REMINDERS} reminders`).default([]),
  dose: optionalText(80).nullish(),
  instructions: optionalText(500).nullish(),
  /** The last day. */
  until: dateField.nullish(),
  schedule: scheduleSchema.nullish(),
  /** The answer that reminders hours apart are all for one dose. */
  isOneDose: z.boolean().nullish(),
};

/** What the patient saw, which stays whatever becomes of the plan. */
const seenFields = { title: taskDetailsFields.title.nullish(), dose: taskDetailsFields.dose };

export const taskSchema = z
  .object({
    ...commonFields,
    taskId: taskIdField,
    /** Shared by the doses of one item. Without it the item is named by `taskId`. */
    itemId: taskIdField.nullish(),
    from: dateField,
    source: z.enum(['assigned', 'custom']),
    active: z.boolean().default(true),
    ...taskDetailsFields,
    deleted: z.boolean().nullish(),
    /** The whole item was deleted, and not only this dose. */
    endsItem: z.boolean().nullish(),
  })
  .refine((task) => task.id === datedId(task.taskId, task.from), { path: ['id'], error: 'Must be {taskId}:{from}' })
  .refine((task) => task.kind === 'supplement' || !task.dose, { path: ['dose'], error: 'Only a supplement has a dose' })
  .refine((task) => !task.schedule || new Set(task.repeatDays).size === EVERY_DAY.length, {
    path: ['repeatDays'],
    error: 'A task with a schedule has all seven days',
  })
  .refine((task) => !(task.deleted && task.active), { path: ['active'], error: 'A deleted task cannot be active' });

export const completionSchema = z
  .object({
    ...commonFields,
    taskId: taskIdField,
    date: dateField,
    completedAt: livedTimeField,
    status: z.enum(['done', 'skipped']).default('done'),
    reason: optionalText(200).nullish(),
    ...seenFields,
  })
  .refine((tick) => tick.id === datedId(tick.taskId, tick.date), { path: ['id'], error: 'Must be {taskId}:{date}' });

/** One taking of an as-needed task. */
export const takingSchema = z.object({ ...commonFields, taskId: taskIdField, takenAt: livedTimeField, ...seenFields });

export type Task = z.output<typeof taskSchema>;
export type TaskDetails = Pick<Task, keyof typeof taskDetailsFields>;
export type Slot = Task['slot'];
export type Completion = z.output<typeof completionSchema>;
export type Schedule = z.output<typeof scheduleSchema>;
export type Taking = z.output<typeof takingSchema>;
