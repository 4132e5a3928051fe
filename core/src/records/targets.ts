import { z } from 'zod';
import { commonFields } from './fields';
import { allowedRange, type ValueRange } from './readings';

export const TARGETS_ID = 'current';

export const DEFAULT_TARGETS = {
  ketone: { min: 0.5, max: 3 },
  fastingGlucose: { min: 70, max: 99 },
  higherRisk: false,
};

const rangeWithin = (limits: ValueRange): z.ZodType<ValueRange, ValueRange> => {
  const end = z.number().min(limits.min).max(limits.max);
  return z
    .strictObject({ min: end, max: end })
    .refine(({ min, max }) => min <= max, { path: ['min'], error: 'Must not be above "max"' });
};

// Strict, because a misspelt range would otherwise leave a patient on the default without a word.
export const targetsSchema = z.strictObject({
  ...commonFields,
  id: z.literal(TARGETS_ID),
  ketone: rangeWithin(allowedRange('ketone', 'mmol/L')).default(DEFAULT_TARGETS.ketone).describe('In mmol/L'),
  fastingGlucose: rangeWithin(allowedRange('glucose', 'mg/dL'))
    .default(DEFAULT_TARGETS.fastingGlucose)
    .describe('In mg/dL'),
  higherRisk: z.boolean().default(DEFAULT_TARGETS.higherRisk),
});

export type TargetsRecord = z.output<typeof targetsSchema>;
export type Targets = Omit<TargetsRecord, 'id' | 'updatedAt'>;
