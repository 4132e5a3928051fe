import { z } from 'zod';
import { COLLECTION_NAMES, LIMITS } from '../records';
import { tableSchema } from './columns';

/** Raise this when an app of the last release would misread what the server sends. That app is then told to update. */
export const SYNC_PROTOCOL = 2;

/** On every reply, so that the app can tell the server's answer from a proxy's or a hotel's sign-in page. */
export const SERVER_HEADER = 'patient-protocol';

export const ROWS_PER_PULL = 5000;

/** The last instant that a `Date` can hold. */
const LAST_STAMP = 8.64e15;

/** Loose on purpose: each write is checked on its own, so that a bad one does not hold up the others. */
const writeSchema = z.object({
  collection: z.string(),
  id: z.string(),
  stamp: z.int().min(0).max(LAST_STAMP).describe('In milliseconds'),
  fields: z.record(z.string(), z.unknown()).nullable().describe('By name, or null for a delete'),
  kind: z
    .enum(['edit', 'withdraw'])
    .optional()
    .describe('An edit has only the changed fields, null where emptied. A withdraw repeats a tick to take it back'),
  saw: z
    .record(z.string(), z.number())
    .optional()
    .describe("Checksums of a journal entry's text before the change. Empty when a person deletes a reading"),
});

export const syncRequestSchema = z.object({
  protocol: z.literal(SYNC_PROTOCOL),
  cursor: z.string().max(200).nullish(),
  limit: z.int().min(1).max(ROWS_PER_PULL).default(ROWS_PER_PULL),
  writes: z
    .array(z.unknown())
    .max(LIMITS.writesPerSync, { error: `Send at most ${LIMITS.writesPerSync} writes at once`, abort: true })
    .pipe(z.array(writeSchema))
    .default([]),
});

const changesSchema = tableSchema
  .extend({ collection: z.enum(COLLECTION_NAMES) })
  .describe("A lived time is sent as [its wall clock's seconds ahead of the stamp, the text after its seconds]");

export const syncReplySchema = z.object({
  now: z.int().describe("The server's clock, in milliseconds"),
  cursor: z.string(),
  more: z.boolean(),
  completeFrom: z.iso
    .date()
    .optional()
    .describe('This first reply has the plan, and the ticks, meals and readings from this day on'),
  restarted: z
    .boolean()
    .describe(
      'The cursor was from before a restore, and no write was applied. Send every record that you hold, then the writes',
    ),
  refused: z.array(z.object({ index: z.int(), message: z.string() })),
  changes: z.array(changesSchema),
});

export type WireWrite = z.output<typeof writeSchema>;
export type SyncRequest = z.output<typeof syncRequestSchema>;
export type SyncReply = z.output<typeof syncReplySchema>;
