import { DAY_MS, instantOf, latestDateOnEarth } from '@protocol/core/calendar';
import {
  COLLECTIONS,
  idField,
  PROVIDERS,
  sensorDateOf,
  type Collection,
  type Task,
  type Writer,
} from '@protocol/core/records';
import { dayOfRow, packRecord, type RowKey } from '@protocol/core/sync';
import { HttpError, parseOrRefuse } from '../http/httpError';
import type { StoredRow } from './storedRows';

export interface Write extends RowKey {
  /** Null leaves the stamp to the server, so the write always stands. */
  stamp: number | null;
  /** Null deletes. The id and `updatedAt` in it are ignored. */
  record: object | null;
}

export type CheckedWrite = Omit<StoredRow, 'stamp' | 'lowered_stamps'> & Pick<Write, 'stamp'>;

export const TASK_SOURCES: Partial<Record<Writer, Task['source']>> = { patient: 'custom', clinic: 'assigned' };

// The schemas ask for a stamp, but a write's own is kept beside its record.
const ANY_STAMP = '2000-01-01T00:00:00Z';

const checkWriter = (writer: Writer, { collection, id, record }: Write): void => {
  if (writer !== 'server' && !COLLECTIONS[collection].writers.includes(writer)) {
    throw new HttpError(403, `The ${writer} cannot write ${collection}`);
  }
  if (collection === 'profile' && !record) {
    throw new HttpError(403, 'The profile is deleted only with the account');
  }
  if (writer !== 'server' && collection === 'readings') {
    const source = record && 'source' in record ? record.source : undefined;
    if (sensorDateOf(id) || PROVIDERS.some((provider) => provider === source)) {
      throw new HttpError(403, "source: A wearable's readings are read-only");
    }
  }
};

const checkTimes = (collection: Collection, record: Record<string, unknown>, now: number): void => {
  const { livedField } = COLLECTIONS[collection];
  if (collection === 'completions' && (record.date as string) > latestDateOnEarth(now)) {
    throw new HttpError(400, 'date: A task cannot be completed for a future date');
  }
  if (livedField && instantOf(record[livedField] as string) > now + DAY_MS) {
    throw new HttpError(400, `${livedField}: This time is in the future`);
  }
};

/** The checks that need no stored row. Throws the refusal. */
export const checkWrite = (writer: Writer, write: Write, now: number): CheckedWrite => {
  checkWriter(writer, write);
  const { collection, id, stamp } = write;
  if (!write.record) {
    return { collection, id: parseOrRefuse(idField, id), stamp, day: null, data: null, task_source: null };
  }
  const record = parseOrRefuse(COLLECTIONS[collection].schema, { ...write.record, id, updatedAt: ANY_STAMP });
  checkTimes(collection, record, now);
  const values = packRecord(collection, record);
  return {
    collection,
    id,
    stamp,
    day: dayOfRow(collection, id, values) ?? '',
    data: JSON.stringify(values),
    task_source: collection === 'tasks' ? (record.source as Task['source']) : null,
  };
};
