import { z } from 'zod';
import { clockTimeField, commonFields, idField, livedTimeField } from './fields';
import { READING_TYPES, UNITS } from './readings';
import { runsField } from './sensor';

/** Readings, or days of a sensor. */
export const IMPORT_PART_SIZE = 500;

export const MOST_APART = 1000;

export const LONGEST_FILE_NAME = 200;

/** Whether a reading's id has the form that an import gives. */
export const isImportedId = (id: string): boolean => /\.\d+$/.test(id);

export const MOST_FILE_COLUMNS = 200;

const byHeading = <Value extends z.ZodType>(value: Value): z.ZodRecord<z.ZodString, Value> =>
  z.record(z.string().max(200), value).refine((entries) => Object.keys(entries).length <= MOST_FILE_COLUMNS);

/** What the patient said of files with certain headings. */
export const layoutAnswersSchema = z.object({
  /** A checksum of the headings. */
  layout: z.number(),
  columns: byHeading(z.string().max(20)).optional(),
  times: byHeading(clockTimeField).optional(),
  dateOrder: z.enum(['dmy', 'mdy']).optional(),
  unit: z.enum(UNITS).optional(),
  halfOfDay: z.enum(['am', 'pm', 'both']).optional(),
  /** A column that looked like names holds none. A name itself is never kept. */
  person: z.literal('all').optional(),
});

/**
 * Part of the log of one import. Its id is `{import}.{n}`, and its readings have the ids from there on.
 * The import's sensor days have the ids `{import}:{date}`.
 */
export const importPartSchema = z
  .object({
    ...commonFields,
    fileName: z.string().max(LONGEST_FILE_NAME).default(''),
    importedAt: livedTimeField,
    /** The type of each reading, at its time. */
    readings: runsField(z.enum(READING_TYPES), IMPORT_PART_SIZE).default([]),
    /** The number of each day's values, at the time of the first. */
    sensorDays: runsField(z.int().min(1), IMPORT_PART_SIZE).default([]),
    /** The file gave these readings no time of day, so theirs was an answer. */
    untimed: z.boolean().nullish(),
    /** In an import's first part. */
    answers: layoutAnswersSchema.nullish(),
    /** What the importing phone held and found to be no copy: imports at the same times, and equal readings. */
    apartFrom: z.array(idField).max(MOST_APART).default([]),
  })
  .refine(({ id }) => /^.{1,100}\.\d{1,9}$/.test(id), { path: ['id'], error: 'End the id with a dot and a number' })
  .refine(({ readings, sensorDays }) => readings.length + sensorDays.length > 0, {
    path: ['readings'],
    error: 'Give readings or sensor days',
  });

export type ImportPart = z.output<typeof importPartSchema>;
