import { FILE_ROW_PREFIX } from '@protocol/core/records';
import { keyOfRow } from '@protocol/core/sync';
import type { Db } from '../db/database';
import type { CheckedWrite } from './checkWrite';
import { currentData, fieldsIn, hasSameRecord } from './storedRows';
import type { WorkingSet } from './workingSet';

const isFromFile = (write: CheckedWrite): boolean =>
  write.collection === 'readings' && String(fieldsIn(write)?.externalId).startsWith(FILE_ROW_PREFIX);

/**
 * Two phones that import one file before they sync give its readings different ids. The test that this returns
 * tells a new reading that is the same, in every field, as one that still stands.
 */
export const repeatedImports = async (
  db: Db,
  owner: string,
  rows: WorkingSet,
  writes: readonly CheckedWrite[],
): Promise<(write: CheckedWrite) => boolean> => {
  // One that is corrected in the same batch must be stored, or the correction would be lost with it.
  const edited = new Set(writes.filter(({ kind }) => kind === 'edit').map(({ key }) => key));
  const fresh = new Set(writes.filter((write) => isFromFile(write) && !rows.get(write.key) && !edited.has(write.key)));
  if (fresh.size === 0) {
    return () => false;
  }
  const held = await db
    .selectFrom('records')
    .select(['collection', 'id', 'data'])
    .where('owner', '=', owner)
    .where('collection', '=', 'readings')
    .where('day', 'in', [...new Set([...fresh].map(({ day }) => day))])
    .where('data', 'like', `%"${FILE_ROW_PREFIX}%`)
    .execute();
  const idsByData = new Map(held.map((row) => [currentData(row), row.id]));
  return (write) => {
    const id = fresh.has(write) && !rows.get(write.key) ? idsByData.get(write.data) : undefined;
    // An earlier write of this batch may have deleted or changed the other one.
    const other = id === undefined ? undefined : rows.get(keyOfRow({ collection: 'readings', id }));
    return other ? hasSameRecord(other, write) : id !== undefined;
  };
};
