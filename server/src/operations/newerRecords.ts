// Decides which of a replaced database's records are newer than the restored one's.
import { keyOfRow } from '@protocol/core/sync';
import type { Db } from '../db/database';
import type { RecordsTable } from '../db/tables';
import { notesOf } from '../records/workingSet';
import type { ReplacedDatabase } from './replacedDatabase';

/** `held` is the restored database's row for the same record. */
export interface NewerRecord {
  row: RecordsTable;
  held?: RecordsTable;
}

const PLACES_AT_ONCE = 1000;

/** As in a sync, edits do not count against a delete. A task's version may be made anew by one. */
const stampAgainst = (row: RecordsTable, rival: RecordsTable): number =>
  rival.data === null && row.collection !== 'tasks' ? (notesOf(row).whole ?? row.stamp) : row.stamp;

/** An Undo lowers a row's stamp, and notes the one that it took back. In 1.2.0 it left only the stamp 0. */
const winsByStamp = (row: RecordsTable, held: RecordsTable): boolean =>
  !notesOf(held).undone?.includes(row.stamp) &&
  (stampAgainst(row, held) >= stampAgainst(held, row) ||
    (notesOf(row).undone?.includes(held.stamp) ?? row.stamp === 0));

/** A row that won with the lower stamp must not lose to another copy of the one that it beat. */
const notingUndone = ({ row, held }: NewerRecord): NewerRecord => {
  if (!held || held.stamp <= row.stamp) {
    return { row, held };
  }
  const { undone = [], ...notes } = notesOf(row);
  return { row: { ...row, merge_notes: JSON.stringify({ ...notes, undone: [...undone, held.stamp] }) }, held };
};

const withHeldRows = async (db: Db, owner: string, rows: RecordsTable[]): Promise<NewerRecord[]> => {
  const [collections, ids] = [[...new Set(rows.map(({ collection }) => collection))], rows.map(({ id }) => id)];
  const owned = db.selectFrom('records').selectAll().where('owner', '=', owner);
  const found =
    ids.length > 0 ? await owned.where('collection', 'in', collections).where('id', 'in', ids).execute() : [];
  const held = new Map(found.map((row) => [keyOfRow(row), row]));
  return rows.map((row) => ({ row, held: held.get(keyOfRow(row)) }));
};

/** One owner's rows that are newer than those that `db` has under `heir`, in batches from the latest back. */
export async function* newerRecords(
  replaced: ReplacedDatabase,
  owner: string,
  db: Db,
  heir: string,
): AsyncGenerator<NewerRecord[]> {
  const feed = await replaced.feedOf(owner);
  const restored = await db.selectFrom('feeds').selectAll().where('owner', '=', heir).executeTakeFirst();
  // Within one epoch, places say exactly what came later, and both sides agree up to the last row that they share.
  const restoredEnd = restored && restored.epoch === feed.epoch ? restored.seq : Infinity;
  const isSame = ({ row, held }: NewerRecord): boolean => row.stamp === held?.stamp && row.data === held.data;
  const wins = ({ row, held }: NewerRecord): boolean => !held || row.seq > restoredEnd || winsByStamp(row, held);
  for (let through = feed.seq; through > 0; through -= PLACES_AT_ONCE) {
    const pairs = await withHeldRows(db, heir, await replaced.records(owner, through - PLACES_AT_ONCE, through));
    yield pairs.filter((pair) => !isSame(pair) && wins(pair)).map(notingUndone);
    if (restoredEnd < Infinity && pairs.some((pair) => isSame(pair) && pair.row.seq === pair.held?.seq)) {
      return;
    }
  }
}
