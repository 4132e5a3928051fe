import { z } from 'zod';
import { commonFields, dateField, livedTimeField } from './fields';
import { taskDetailsFields } from './tasks';

/**
 * Something that the patient has read on one device, so that no device tells of it again. The id is that of a task's
 * version, or else `reports`, `assessments` or `yesterday`.
 */
export const acknowledgementSchema = z.object({
  ...commonFields,
  /** The version as it was read, since the clinic may rewrite it. */
  task: z.object({ ...taskDetailsFields, active: z.boolean() }).nullish(),
  /** The `updatedAt` of the newest report or score that was seen. */
  through: livedTimeField.nullish(),
  /** The last day that the app offered to fill in. */
  date: dateField.nullish(),
});

export type Acknowledgement = z.output<typeof acknowledgementSchema>;
