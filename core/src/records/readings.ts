import { z } from 'zod';
import { commonFields, livedTimeField, optionalText } from './fields';
import { PROVIDERS } from './wearables';

export const READING_TYPES = ['ketone', 'glucose'] as const;
export const UNITS = ['mg/dL', 'mmol/L'] as const;
export const READING_CONTEXTS = ['fasting', 'post-meal', 'random'] as const;
export const OUT_OF_RANGE = 'Value out of range';

export type ReadingType = (typeof READING_TYPES)[number];
export type Unit = (typeof UNITS)[number];

export interface ValueRange {
  min: number;
  max: number;
}

const KETONE_RANGE: ValueRange = { min: 0, max: 10 };
const GLUCOSE_RANGES: Record<Unit, ValueRange> = {
  'mg/dL': { min: 20, max: 600 },
  'mmol/L': { min: 1.1, max: 33.3 },
};

export const allowedRange = (type: ReadingType, unit: Unit): ValueRange =>
  type === 'ketone' ? KETONE_RANGE : GLUCOSE_RANGES[unit];

export const isInRange = (value: number, { min, max }: ValueRange): boolean => value >= min && value <= max;

/** Begins the `externalId` of a reading that the app took from a meter's file. */
export const FILE_ROW_PREFIX = 'file:';

export const readingSchema = z
  .object({
    ...commonFields,
    type: z.enum(READING_TYPES),
    value: z.number().nullable().default(null),
    unit: z.enum(UNITS),
    measuredAt: livedTimeField,
    context: z.enum(READING_CONTEXTS).default('random'),
    source: z.enum(['manual', 'import', ...PROVIDERS]).default('manual'),
    note: optionalText(500).nullish(),
    qualifier: z.enum(['high', 'low']).nullish(),
    externalId: z.string().max(200).nullish(),
  })
  .refine(({ type, unit }) => type === 'glucose' || unit === 'mmol/L', {
    path: ['unit'],
    error: 'Ketones are measured in mmol/L',
  })
  .refine(({ value, qualifier }) => (value === null) === Boolean(qualifier), {
    path: ['value'],
    error: 'Give either a number or a qualifier (high or low)',
  })
  .refine(({ type, unit, value }) => value === null || isInRange(value, allowedRange(type, unit)), {
    path: ['value'],
    error: OUT_OF_RANGE,
  });

export type Reading = z.output<typeof readingSchema>;
export type ReadingContext = Reading['context'];
