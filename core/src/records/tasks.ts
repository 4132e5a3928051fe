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

/** The id of a task's version from `date`, and of its completion on `date`. */
export const datedId = (taskId: string, date: LocalDate): string => `${taskId}:${date}`;

export const splitDatedId = (id: string): { taskId: string; date: LocalDate } => ({
  taskId: id.slice(0, -11),
  date: id.slice(-10),
});

/** What a person decides about a task. */
export const taskDetailsFields = {
  kind: z.enum(TASK_KINDS),
  title: requiredText(80),
  slot: z.enum(SLOTS).default('morning'),
  repeatDays: z.array(z.int().min(0).max(6)).min(1, 'Choose at least one day').max(7),
  reminderTimes: z.array(clockTimeField).max(MOST_REMINDERS, `Use at most ${MOST_REMINDERS} reminders`).default([]),
  dose: optionalText(80).nullish(),
};

export const taskSchema = z
  .object({
    ...commonFields,
    taskId: taskIdField,
    from: dateField,
    source: z.enum(['assigned', 'custom']),
    active: z.boolean().default(true),
    ...taskDetailsFields,
    deleted: z.boolean().nullish(),
  })
  .refine((task) => task.id === datedId(task.taskId, task.from), { path: ['id'], error: 'Must be {taskId}:{from}' })
  .refine((task) => task.kind === 'supplement' || !task.dose, { path: ['dose'], error: 'Only a supplement has a dose' })
  .refine((task) => !(task.deleted && task.active), { path: ['active'], error: 'A deleted task cannot be active' });

export const completionSchema = z
  .object({
    ...commonFields,
    taskId: taskIdField,
    date: dateField,
    completedAt: livedTimeField,
    status: z.enum(['done', 'skipped']).default('done'),
    reason: optionalText(200).nullish(),
  })
  .refine((tick) => tick.id === datedId(tick.taskId, tick.date), { path: ['id'], error: 'Must be {taskId}:{date}' });

export type Task = z.output<typeof taskSchema>;
export type TaskDetails = Pick<Task, keyof typeof taskDetailsFields>;
export type Slot = Task['slot'];
export type Completion = z.output<typeof completionSchema>;
