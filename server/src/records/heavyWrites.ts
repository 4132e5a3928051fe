// Most writes read only their own rows. Those that may read or check thousands of things are told apart here, by counts that stop early.
import { COLLECTIONS, dateField, idField, splitDatedId, type Collection } from '@protocol/core/records';
import { shiftDate } from '@protocol/core/calendar';
import { keyOfRow } from '@protocol/core/sync';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Db } from '../db/database';
import type { Tables } from '../db/tables';
import type { Write } from './checkWrite';

type Rows = SelectQueryBuilder<Tables, 'records', { id: string }>;

// Each takes some 10 ms.
const MOST_COUNTED = 100_000;
const MOST_READ = 2000;
const MOST_VERSIONS_WRITTEN = 200;
const MOST_LIST_ITEMS = 2000;
const MOST_STORED_BYTES = 200_000;

const WITH_LONG_RECORDS: readonly Collection[] = ['sensor-days', 'imports', 'journal-entries'];

export const exceeds = async (rows: Rows, most: number): Promise<boolean> =>
  Boolean(await rows.clearSelect().select('collection').limit(1).offset(most).executeTakeFirst());

/** A write to a task reads every version of every task, and an edit may rewrite all of its own task's. */
const hasManyVersions = async (held: Rows, writes: readonly Write[]): Promise<boolean> => {
  const stored = await held.limit(MOST_READ + 1).execute();
  const versions = new Map<string, number>();
  for (const { taskId } of [...stored, ...writes].map(({ id }) => splitDatedId(id))) {
    versions.set(taskId, (versions.get(taskId) ?? 0) + 1);
  }
  const written = writes.map(({ id, kind }) => (kind === 'edit' && versions.get(splitDatedId(id).taskId)) || 1);
  return stored.length > MOST_READ || written.reduce((sum, count) => sum + count) > MOST_VERSIONS_WRITTEN;
};

/** A reading is compared with the others of its day and of the days beside it. */
const hasManyNeighbours = async (held: Rows, writes: readonly Write[]): Promise<boolean> => {
  const sent = new Set(
    writes.map(({ record }) => String(record && 'measuredAt' in record && record.measuredAt).slice(0, 10)),
  );
  const days = [...sent].filter((day) => dateField.safeParse(day).success).sort();
  const [first, last] = [days[0], days.at(-1)];
  return Boolean(
    first &&
    last &&
    (await exceeds(held.where('day', '>=', shiftDate(first, -1)).where('day', '<=', shiftDate(last, 1)), MOST_READ)),
  );
};

/** Even the shortest write reads all of its record, and each edit checks it again. Short records are not counted. */
export const storedBytesOf = async (db: Db, owner: string, writes: readonly Write[]): Promise<number> => {
  const long = writes.filter(
    ({ collection, id }) => WITH_LONG_RECORDS.includes(collection) && idField.safeParse(id).success,
  );
  if (long.length === 0) {
    return 0;
  }
  const rows = await db
    .selectFrom('records')
    .select(['collection', 'id', sql<number | null>`octet_length(data)`.as('bytes')])
    .where('owner', '=', owner)
    .where('collection', 'in', WITH_LONG_RECORDS)
    .where(
      'id',
      'in',
      long.map(({ id }) => id),
    )
    .execute();
  const sizes = new Map(rows.map((row) => [keyOfRow(row), row.bytes]));
  return long.reduce((sum, write) => sum + (sizes.get(keyOfRow(write)) ?? 0), 0);
};

/** Each may be wrong, and the schemas work out a message for every one that is. It stops once past `most`. */
const listItemsIn = (value: unknown, most: number): number => {
  if (typeof value !== 'object' || value === null) {
    return 0;
  }
  let count = Array.isArray(value) ? value.length : 0;
  for (const member of count > most ? [] : Object.values(value)) {
    count += listItemsIn(member, most - count);
  }
  return count;
};

const CHECKS: Partial<Record<Collection, typeof hasManyVersions>> = {
  tasks: hasManyVersions,
  readings: hasManyNeighbours,
};

export const isHeavy = async (
  db: Db,
  owner: string,
  writes: readonly Write[],
  feedLength: number,
): Promise<boolean> => {
  const listItems = writes.reduce((count, { record }) => count + listItemsIn(record, MOST_LIST_ITEMS), 0);
  if (listItems > MOST_LIST_ITEMS || (await storedBytesOf(db, owner, writes)) > MOST_STORED_BYTES) {
    return true;
  }
  for (const collection of new Set(writes.map((write) => write.collection))) {
    const held = (): Rows =>
      db.selectFrom('records').select('id').where('owner', '=', owner).where('collection', '=', collection);
    const isCounted = feedLength > Math.max(MOST_COUNTED, COLLECTIONS[collection].cap - 2 * writes.length);
    if (
      (isCounted && (await exceeds(held(), MOST_COUNTED))) ||
      (await CHECKS[collection]?.(
        held(),
        writes.filter((write) => write.collection === collection),
      ))
    ) {
      return true;
    }
  }
  return false;
};
