import type { RecordOf } from '@protocol/core/records';
import { keyOfRow, type RowKey } from '@protocol/core/sync';
import type { RecordStore } from '../records/recordStore';

export const PATIENT_COLLECTIONS = ['tasks', 'reports', 'assessments', 'care-team', 'targets'] as const;
export type Published = (typeof PATIENT_COLLECTIONS)[number] | 'content';

/** Published records as they stand at one moment, by `keyOfRow`. */
export type Snapshot = ReadonlyMap<string, { collection: Published; id: string; record: RecordOf<Published> }>;

export const isPatientsOwn = (record: object): boolean => 'source' in record && record.source === 'custom';

export const publishedIn = async <C extends Published>(records: RecordStore, collection: C): Promise<RecordOf<C>[]> =>
  (await records.all(collection)).filter((record) => !isPatientsOwn(record));

export const recordsIn = <C extends Published>(snapshot: Snapshot, collection: C): RecordOf<C>[] =>
  [...snapshot.values()].filter((each) => each.collection === collection).map(({ record }) => record as RecordOf<C>);

/** Every record that these writes can change. One task version or report can change its neighbours. */
export const snapshotFor = async (records: RecordStore, writes: readonly RowKey[]): Promise<Snapshot> => {
  const found = [];
  for (const collection of new Set(writes.map((write) => write.collection as Published))) {
    const ids = writes.filter((write) => write.collection === collection).map(({ id }) => id);
    const reached = await (['tasks', 'reports'].includes(collection)
      ? publishedIn(records, collection)
      : Promise.all(ids.map((id) => records.get(collection, id))));
    found.push(reached.flatMap((record) => (record ? [{ collection, id: record.id, record }] : [])));
  }
  return new Map(found.flat().map((each) => [keyOfRow(each), each]));
};
