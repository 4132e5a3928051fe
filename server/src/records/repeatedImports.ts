import { shiftDate } from '@protocol/core/calendar';
import { copyFinder } from '@protocol/core/meter-files';
import { FILE_ROW_PREFIX, type Reading } from '@protocol/core/records';
import { keyOfRow, stampAfter } from '@protocol/core/sync';
import type { Db } from '../db/database';
import type { CheckedWrite } from './checkWrite';
import { fieldsIn, recordOfRow } from './storedRows';
import type { WorkingSet } from './workingSet';

const isFromFile = (write: CheckedWrite): boolean =>
  write.collection === 'readings' && String(fieldsIn(write)?.externalId).startsWith(FILE_ROW_PREFIX);

const importOf = ({ id }: Pick<Reading, 'id'>): string => id.slice(0, id.lastIndexOf('.'));
const keyOf = ({ id }: Pick<Reading, 'id'>): string => keyOfRow({ collection: 'readings', id });

/**
 * A phone that imports a file before it syncs may add readings that the server holds under other ids, and perhaps
 * under another zone's offset. The function that this returns leaves one copy, and says if it has dealt with the write.
 */
export const repeatedImports = async (
  db: Db,
  owner: string,
  rows: WorkingSet,
  writes: readonly CheckedWrite[],
): Promise<(write: CheckedWrite) => boolean> => {
  const edited = new Set(writes.filter(({ kind }) => kind === 'edit').map(({ key }) => key));
  const fresh = new Set(writes.filter((write) => !write.kind && isFromFile(write) && !rows.get(write.key)));
  if (fresh.size === 0) {
    return () => false;
  }
  const days = [...new Set([...fresh].map(({ day }) => day as string))];
  const held = await db
    .selectFrom('records')
    .select(['id', 'stamp', 'data', 'merge_notes'])
    .where('owner', '=', owner)
    .where('collection', '=', 'readings')
    .where('day', 'in', [...new Set(days.flatMap((day) => [shiftDate(day, -1), day, shiftDate(day, 1)]))])
    .execute();
  const heldRows = new Map(held.map((row) => [row.id, row]));
  const findCopy = copyFinder(held.map((row) => recordOfRow('readings', row)));
  return (write) => {
    if (!fresh.has(write) || rows.get(write.key)) {
      return false;
    }
    // A file may hold one value twice in two minutes, and an earlier write of this batch may have deleted the copy.
    const copy = findCopy(
      recordOfRow('readings', { ...write, stamp: 0 }),
      (other) => importOf(other) !== importOf(write) && rows.get(keyOf(other))?.data !== null,
    );
    if (!copy || !edited.has(write.key)) {
      return Boolean(copy);
    }
    // The patient's correction must not be lost, so this one stays. The other goes, unless it too has their work in it.
    const { stamp = 0, merge_notes } = heldRows.get(copy.id) ?? {};
    rows.put(write);
    if (copy.source === 'import' && !merge_notes && !edited.has(keyOf(copy))) {
      rows.put({ ...write, id: copy.id, key: keyOf(copy), day: null, data: null, stamp: stampAfter(stamp, rows.now) });
    }
    return true;
  };
};
