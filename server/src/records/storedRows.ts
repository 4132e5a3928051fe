import type { Collection, RecordOf } from '@protocol/core/records';
import { draftOf, fieldsOf, keyOfRow, recordOf, type Fields, type RowKey } from '@protocol/core/sync';
import type { Db } from '../db/database';
import { prepared } from '../db/prepared';
import type { RecordsTable } from '../db/tables';

export type StoredRow = Omit<RecordsTable, 'owner' | 'seq'>;

/** What a device is sent of a row. */
export type SentRow = Pick<StoredRow, 'collection' | 'id' | 'stamp' | 'data'>;

// Few enough that statements repeat, and so are prepared once.
const ROWS_PER_STATEMENT = 100;

const inChunks = <T>(items: readonly T[], size = ROWS_PER_STATEMENT): T[][] => {
  const chunks: T[][] = [];
  for (let start = 0; start < items.length; start += size) {
    chunks.push(items.slice(start, start + size));
  }
  return chunks;
};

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

const KEY_COLUMNS = ['collection', 'id'] as const;
const VALUE_COLUMNS = ['stamp', 'day', 'data', 'task_source', 'lowered_stamps', 'merge_notes'] as const;
const SAVED_COLUMNS = ['seq', ...KEY_COLUMNS, ...VALUE_COLUMNS] as const;

/** Without ids, the whole collection. */
const selectRows = prepared((db, owner: string, collection: Collection, ...ids: string[]) =>
  db
    .selectFrom('records')
    .select([...KEY_COLUMNS, ...VALUE_COLUMNS])
    .where('owner', '=', owner)
    .where('collection', '=', collection)
    .$if(ids.length > 0, (query) => query.where('id', 'in', ids)),
);

/** The rows, markers included, under these keys, and every row of the `whole` collections. By `keyOfRow`. */
export const loadRows = async (
  db: Db,
  owner: string,
  keys: readonly RowKey[],
  whole: readonly Collection[],
): Promise<Map<string, StoredRow>> => {
  const rows = new Map<string, StoredRow>();
  for (const collection of new Set(keys.map((key) => key.collection))) {
    const ids = keys.filter((key) => key.collection === collection).map(({ id }) => id);
    for (const some of whole.includes(collection) ? [[]] : inChunks(ids)) {
      (await selectRows(db, owner, collection, ...some)).forEach((row) => rows.set(keyOfRow(row), row));
    }
  }
  return rows;
};

/** The values are those of `SAVED_COLUMNS`, row after row. */
const upsertRows = prepared((db, owner: string, ...values: unknown[]) =>
  db
    .insertInto('records')
    .values(
      inChunks(values, SAVED_COLUMNS.length).map(
        (row) =>
          ({ owner, ...Object.fromEntries(SAVED_COLUMNS.map((name, place) => [name, row[place]])) }) as RecordsTable,
      ),
    )
    .onConflict((conflict) =>
      conflict
        .columns(['owner', ...KEY_COLUMNS])
        .doUpdateSet(({ ref }) =>
          Object.fromEntries((['seq', ...VALUE_COLUMNS] as const).map((name) => [name, ref(`excluded.${name}`)])),
        ),
    ),
);

/** Gives the rows the places after `lastSeq`, in order. */
export const saveRows = async (db: Db, owner: string, rows: readonly StoredRow[], lastSeq: number): Promise<void> => {
  let seq = lastSeq;
  for (const chunk of inChunks(rows)) {
    const values: unknown[] = [];
    for (const { collection, id, stamp, day, data, task_source, lowered_stamps, merge_notes } of chunk) {
      values.push(++seq, collection, id, stamp, day, data, task_source, lowered_stamps, merge_notes);
    }
    await upsertRows(db, owner, ...values);
  }
};
