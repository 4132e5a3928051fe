import { z } from 'zod';
import { COLLECTION_NAMES, LIMITS, type Collection } from '../records';
import type { Row, Values } from './rows';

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

interface Columns<V> {
  collection: Collection;
  ids: string[];
  stampSteps: number[];
  values: V[];
}

/** Generic in its values, so that the server can pass stored JSON through unparsed. */
export const toColumns = <V>(rows: readonly (Omit<Row, 'values'> & { values: V })[]): Columns<V>[] => {
  const groups = new Map<Collection, { columns: Columns<V>; lastStamp: number }>();
  for (const { collection, id, stamp, values } of rows) {
    let group = groups.get(collection);
    if (!group) {
      group = { columns: { collection, ids: [], stampSteps: [], values: [] }, lastStamp: 0 };
      groups.set(collection, group);
    }
    group.columns.ids.push(id);
    group.columns.stampSteps.push(stamp - group.lastStamp);
    group.columns.values.push(values);
    group.lastStamp = stamp;
  }
  return [...groups.values()].map(({ columns }) => columns);
};

export const fromColumns = (changes: readonly Columns<Values | null>[]): Row[] => {
  const rows: Row[] = [];
  for (const { collection, ids, stampSteps, values } of changes) {
    let stamp = 0;
    ids.forEach((id, index) => {
      stamp += stampSteps[index] ?? 0;
      rows.push({ collection, id, stamp, values: values[index] ?? null });
    });
  }
  return rows;
};
