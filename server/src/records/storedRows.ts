import type { Collection, RecordOf } from '@protocol/core/records';
import { keyOfRow, unpackRecord, type RowKey, type Values } from '@protocol/core/sync';
import type { Db } from '../db/database';
import type { RecordsTable } from '../db/tables';

export type StoredRow = Omit<RecordsTable, 'owner' | 'seq'>;

/** What a device is sent of a row. */
export type SentRow = Pick<StoredRow, 'collection' | 'id' | 'stamp' | 'data'>;

// Both databases take at least 32,766 parameters in one statement.
const ROWS_PER_STATEMENT = 2000;

const inChunks = <T>(items: readonly T[]): T[][] =>
  Array.from({ length: Math.ceil(items.length / ROWS_PER_STATEMENT) }, (_, index) =>
    items.slice(index * ROWS_PER_STATEMENT, (index + 1) * ROWS_PER_STATEMENT),
  );

export const recordOfRow = <C extends Collection>(collection: C, row: Omit<SentRow, 'collection'>): RecordOf<C> =>
  unpackRecord(collection, row.id, row.stamp, JSON.parse(row.data as string) as Values);

/** The rows, markers included, under these keys, and every row of the `whole` collections. By `keyOfRow`. */
export const loadRows = async (
  db: Db,
  owner: string,
  keys: readonly RowKey[],
  whole: readonly Collection[],
): Promise<Map<string, StoredRow>> => {
  const rows = new Map<string, StoredRow>();
  for (const collection of new Set(keys.map((key) => key.collection))) {
    const query = db
      .selectFrom('records')
      .select(['collection', 'id', 'stamp', 'day', 'data', 'task_source', 'lowered_stamps'])
      .where('owner', '=', owner)
      .where('collection', '=', collection);
    const ids = keys.filter((key) => key.collection === collection).map(({ id }) => id);
    const queries = whole.includes(collection) ? [query] : inChunks(ids).map((some) => query.where('id', 'in', some));
    for (const each of queries) {
      (await each.execute()).forEach((row) => rows.set(keyOfRow(row), row));
    }
  }
  return rows;
};

/** Gives the rows the places after `lastSeq`, in order. */
export const saveRows = async (db: Db, owner: string, rows: readonly StoredRow[], lastSeq: number): Promise<void> => {
  for (const chunk of inChunks(rows.map((row, index) => ({ owner, seq: lastSeq + index + 1, ...row })))) {
    await db
      .insertInto('records')
      .values(chunk)
      .onConflict((conflict) =>
        conflict.columns(['owner', 'collection', 'id']).doUpdateSet(({ ref }) => ({
          seq: ref('excluded.seq'),
          stamp: ref('excluded.stamp'),
          day: ref('excluded.day'),
          data: ref('excluded.data'),
          task_source: ref('excluded.task_source'),
          lowered_stamps: ref('excluded.lowered_stamps'),
        })),
      )
      .execute();
  }
};
