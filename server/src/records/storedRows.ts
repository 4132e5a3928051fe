import type { Collection, RecordOf } from '@protocol/core/records';
import { draftOf, fieldsOf, keyOfRow, recordOf, type Fields, type RowKey } from '@protocol/core/sync';
import { CompiledQuery } from 'kysely';
import type { Db } from '../db/database';
import type { RecordsTable } from '../db/tables';

export type StoredRow = Omit<RecordsTable, 'owner' | 'seq'>;

/** What a device is sent of a row. */
export type SentRow = Pick<StoredRow, 'collection' | 'id' | 'stamp' | 'data'>;

// Few enough that statements repeat, and so are prepared once.
const ROWS_PER_STATEMENT = 100;

const inChunks = <T>(items: readonly T[]): T[][] =>
  Array.from({ length: Math.ceil(items.length / ROWS_PER_STATEMENT) }, (_, index) =>
    items.slice(index * ROWS_PER_STATEMENT, (index + 1) * ROWS_PER_STATEMENT),
  );

export const fieldsIn = ({ data }: Pick<StoredRow, 'data'>): Fields | null =>
  data === null ? null : (JSON.parse(data) as Fields);

export const recordOfRow = <C extends Collection>(collection: C, row: Omit<SentRow, 'collection'>): RecordOf<C> =>
  recordOf(collection, row.id, row.stamp, fieldsIn(row) as Fields);

/** The text that the row's record would be stored as today, when its schema may have gained fields. */
const currentData = (row: Omit<SentRow, 'stamp'>): string | null => {
  const fields = fieldsIn(row);
  return fields && JSON.stringify(fieldsOf(row.collection, draftOf(row.collection, row.id, fields)));
};

export const hasSameRecord = (stored: StoredRow | undefined, write: Pick<StoredRow, 'data'>): boolean =>
  stored !== undefined && currentData(stored) === write.data;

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
      .select(['collection', 'id', 'stamp', 'day', 'data', 'task_source', 'lowered_stamps', 'merge_notes'])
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

const COLUMNS = [
  'owner',
  'collection',
  'id',
  'seq',
  'stamp',
  'day',
  'data',
  'task_source',
  'lowered_stamps',
  'merge_notes',
] as const;
const BLANK_ROW = Object.fromEntries(COLUMNS.map((column) => [column, '']));

// Building an upsert takes as long as running it, so its text is kept for each database's dialect and row count.
const upserts = new WeakMap<object, string[]>();

const upsertText = (db: Db, rowCount: number): string => {
  const dialect = db.getExecutor().adapter;
  const texts = upserts.get(dialect) ?? [];
  upserts.set(dialect, texts);
  return (texts[rowCount] ??= db
    .insertInto('records')
    .values(Array(rowCount).fill(BLANK_ROW))
    .onConflict((conflict) =>
      conflict
        .columns(COLUMNS.slice(0, 3))
        .doUpdateSet(({ ref }) => Object.fromEntries(COLUMNS.slice(3).map((name) => [name, ref(`excluded.${name}`)]))),
    )
    .compile().sql);
};

/** Gives the rows the places after `lastSeq`, in order. */
export const saveRows = async (db: Db, owner: string, rows: readonly StoredRow[], lastSeq: number): Promise<void> => {
  let seq = lastSeq;
  for (const chunk of inChunks(rows)) {
    const values: RecordsTable[keyof RecordsTable][] = [];
    for (const { collection, id, stamp, day, data, task_source, lowered_stamps, merge_notes } of chunk) {
      values.push(owner, collection, id, ++seq, stamp, day, data, task_source, lowered_stamps, merge_notes);
    }
    await db.executeQuery(CompiledQuery.raw(upsertText(db, chunk.length), values));
  }
};
