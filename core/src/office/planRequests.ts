import { z } from 'zod';
import { scheduleInEnglish } from '../adherence';
import { DATE_ORDERS } from '../csv';
import { idField, MOST_DOSES, taskIdField, type TaskDetails } from '../records';
import { ANSWERS } from './replies';

const typed = z.string().max(2000).optional();

const ownFields = { slot: typed, dose: typed, reminders: typed, doses: typed };

/** A task as staff type it: in a spreadsheet's cells, a command's options or the page. What is left out stays as it is. */
const typedTaskSchema = z.strictObject({
  ...{ title: typed, kind: typed, days: typed, until: typed, instructions: typed },
  ...ownFields,
});

const anyRequest = {
  answers: z
    .array(z.strictObject({ answer: z.enum(ANSWERS), title: typed.describe('If left out, every task') }))
    .max(1000)
    .optional(),
  revision: typed.describe('That of the plan as it was read. The change is refused if the plan has changed since'),
  dryRun: z.boolean().optional(),
};

const oneItem = {
  title: typed,
  itemId: taskIdField.optional(),
  in: typed.describe('The slot of one dose, or the days of one of several tasks with this title'),
  from: typed,
};

export const planRequestSchema = z.discriminatedUnion('action', [
  z.strictObject({
    action: z.literal('assign'),
    rows: z.array(typedTaskSchema).min(1).max(MOST_DOSES),
    from: typed,
    ...anyRequest,
  }),
  z.strictObject({
    action: z.literal('change'),
    ...oneItem,
    fields: typedTaskSchema,
    eachDose: z
      .array(z.strictObject({ taskId: taskIdField.optional(), ...ownFields }))
      .min(1)
      .max(MOST_DOSES)
      .optional()
      .describe('All of the doses. One with no taskId is new, and one that is left out stops'),
    ...anyRequest,
  }),
  z.strictObject({ action: z.literal('stop'), ...oneItem, ...anyRequest }),
  z.strictObject({
    action: z.literal('load'),
    csv: z.string(),
    dateOrder: z.enum(DATE_ORDERS).optional(),
    stopOthers: z.boolean().optional(),
    ...anyRequest,
  }),
  z.strictObject({ action: z.literal('copy'), patientId: idField, stopOthers: z.boolean().optional(), ...anyRequest }),
]);

export type TypedTask = z.output<typeof typedTaskSchema>;
export type PlanRequest = z.output<typeof planRequestSchema>;

/** Spelled so that it reads back as the same task. */
export const typedOf = (task: TaskDetails): Required<TypedTask> => ({
  title: task.title,
  kind: task.kind,
  days: scheduleInEnglish(task),
  until: task.until ?? '',
  instructions: task.instructions ?? '',
  slot: task.slot,
  dose: task.dose ?? '',
  reminders: task.reminderTimes.join(', '),
  doses: task.isOneDose ? '1' : '',
});
