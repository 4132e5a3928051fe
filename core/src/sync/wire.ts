import { z } from 'zod';
import { COLLECTION_NAMES, LIMITS } from '../records';

export const ROWS_PER_PULL = 5000;

/** The last instant that a `Date` can hold. */
const LAST_STAMP = 8.64e15;

/** Loose on purpose: each write is checked on its own, so that a bad one does not hold up the others. */
const writeSchema = z
  .tuple([z.string(), z.string(), z.int().min(0).max(LAST_STAMP), z.array(z.unknown()).nullable()])
  .describe('[collection, id, stamp in milliseconds, packed values or null for a delete]');

export const syncRequestSchema = z.object({
  cursor: z.string().max(200).nullish(),
  limit: z.int().min(1).max(ROWS_PER_PULL).default(ROWS_PER_PULL),
  packTimes: z
    .boolean()
    .optional()
    .describe("Send a lived time as [its wall clock's seconds ahead of the stamp, the text after its seconds]"),
  writes: z
    .array(z.unknown())
    .max(LIMITS.writesPerSync, { error: `Send at most ${LIMITS.writesPerSync} writes at once`, abort: true })
    .pipe(z.array(writeSchema))
    .default([]),
});

/** A collection's rows by column, which compresses far better than row by row. */
const columnsSchema = z.object({
  collection: z.enum(COLLECTION_NAMES),
  ids: z.array(z.string()),
  stampSteps: z.array(z.int()).describe('Each stamp less the one before it'),
  values: z.array(z.array(z.unknown()).nullable()),
});

export const syncReplySchema = z.object({
  now: z.int().describe("The server's clock, in milliseconds"),
  cursor: z.string(),
  more: z.boolean(),
  restarted: z.boolean().describe('The cursor was from before a restore: send every record that you hold'),
  refused: z.array(z.object({ index: z.int(), message: z.string() })),
  changes: z.array(columnsSchema),
});

export type WireWrite = z.output<typeof writeSchema>;
export type SyncRequest = z.output<typeof syncRequestSchema>;
export type SyncReply = z.output<typeof syncReplySchema>;
