import { z } from 'zod';
import { commonFields, dateField, optionalText } from './fields';

export const ABSENCE_REASONS = ['unwell', 'hospital', 'travel', 'other'] as const;

const absenceDetails = z.object({
  from: dateField,
  /** Without it the absence goes on. */
  to: dateField.nullish(),
  reason: z.enum(ABSENCE_REASONS, 'Choose a reason'),
  note: optionalText(500).nullish(),
  silenceReminders: z.boolean().nullish(),
});

export const absenceDetailsSchema = absenceDetails
  .refine(({ from, to }) => !to || to >= from, { path: ['to'], error: 'The last day cannot be before the first' })
  .refine(({ to, silenceReminders }) => to || !silenceReminders, {
    path: ['to'],
    error: 'Silencing reminders needs a last day',
  });

export const absenceSchema = absenceDetailsSchema.safeExtend(commonFields);

export type Absence = z.output<typeof absenceSchema>;
export type AbsenceDetails = z.output<typeof absenceDetailsSchema>;
