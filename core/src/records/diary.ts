import { z } from 'zod';
import { clockTimeField, commonFields, idField, livedTimeField, optionalText, requiredText } from './fields';
import { LIMITS } from './limits';
import { DEFAULT_BEDTIME } from './profile';

export const MEAL_TYPES = ['breakfast', 'lunch', 'dinner', 'snack'] as const;
export const MEAL_TAGS = ['keto-friendly', 'sugar', 'grains', 'processed'] as const;

export const mealSchema = z.object({
  ...commonFields,
  eatenAt: livedTimeField,
  type: z.enum(MEAL_TYPES),
  description: requiredText(300),
  bedtime: clockTimeField.default(DEFAULT_BEDTIME),
  tags: z.array(z.enum(MEAL_TAGS)).max(MEAL_TAGS.length).default([]),
});

export const journalEntrySchema = z.object({
  ...commonFields,
  createdAt: livedTimeField,
  kind: z.enum(['text', 'video']),
  title: optionalText(200),
  body: z.string().max(10_000, 'Use at most 10,000 characters').nullish(),
  mood: z.int().min(1).max(5).nullish(),
  durationSec: z.int().min(0).max(LIMITS.videoSeconds, 'A video lasts at most 3 minutes').nullish(),
  isCopy: z.boolean().nullish().describe('It holds writing that a change on another device replaced or deleted'),
});

/**
 * The server's note that it holds a meal's photo or an entry's video. It is a record of its own, with the id
 * `{collection}:{recordId}`, so that no edit to the meal or entry can conflict with it.
 */
export const attachmentSchema = z.object({
  ...commonFields,
  fileId: idField,
  contentType: z.string().max(100),
  bytes: z.int().min(0),
});

export type Meal = z.output<typeof mealSchema>;
export type JournalEntry = z.output<typeof journalEntrySchema>;
export type Attachment = z.output<typeof attachmentSchema>;
