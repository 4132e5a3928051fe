import { DAY_MS, hasBegunOnEarth, instantOf } from '@protocol/core/calendar';
import {
  COLLECTIONS,
  idField,
  LIMITS,
  providerOfId,
  PROVIDERS,
  type Collection,
  type Task,
  type Writer,
} from '@protocol/core/records';
import { dayOfRow, fieldsOf, keyOfRow, type Fields, type RowKey, type Write as SentWrite } from '@protocol/core/sync';
import { z } from 'zod';
import { HttpError, parseOrRefuse } from '../http/httpError';
import type { StoredRow } from './storedRows';

export interface Write extends RowKey, Pick<SentWrite, 'kind' | 'saw'> {
  /** Null leaves the stamp to the server, so the write always stands. */
  stamp: number | null;
  /** Null deletes, and an edit has only what changed. The id and `updatedAt` in it are ignored. */
  record: object | null;
}

export interface CheckedWrite
  extends Omit<StoredRow, 'stamp' | 'lowered_stamps' | 'merge_notes'>, Pick<Write, 'stamp' | 'kind' | 'saw'> {
  /** An edit's fields. They are checked once they are joined to the record. */
  changes?: Fields;
  /** Its `keyOfRow`, made once because a batch looks each write up several times. */
  key: string;
}

// The schemas ask for a stamp, but a write's own is kept beside its record.
const ANY_STAMP = '2000-01-01T00:00:00Z';

const compiledSchemas: Partial<Record<Collection, z.ZodType<Record<string, unknown>>>> = {};

const schemaOf = (collection: Collection): z.ZodType<Record<string, unknown>> =>
  (compiledSchemas[collection] ??= z.compile(COLLECTIONS[collection].schema));

const checkWriter = (writer: Writer, { collection, id, record, kind }: Write): void => {
  if (writer !== 'server' && !COLLECTIONS[collection].writers.includes(writer)) {
    throw new HttpError(403, `The ${writer} cannot write ${collection}`);
  }
  if (kind && (!record || (kind === 'withdraw' && collection !== 'completions'))) {
    throw new HttpError(400, 'kind: An edit needs fields, and only a tick or a skip can be withdrawn');
  }
  if (collection === 'profile' && !record) {
    throw new HttpError(403, 'The profile is deleted only with the account');
  }
  if (writer !== 'server' && (collection === 'readings' || collection === 'sensor-days')) {
    const source = record && 'source' in record ? record.source : undefined;
    if (providerOfId(id) || PROVIDERS.some((provider) => provider === source)) {
      throw new HttpError(403, "source: A wearable's readings are read-only");
    }
  }
};

const checkTimes = (collection: Collection, record: Record<string, unknown>, now: number): void => {
  const { livedField } = COLLECTIONS[collection];
  if (collection === 'completions' && !hasBegunOnEarth(record.date as string, now)) {
    throw new HttpError(400, 'date: A task cannot be completed for a future date');
  }
  if (livedField && instantOf(record[livedField] as string) > now + DAY_MS) {
    throw new HttpError(400, `${livedField}: This time is in the future`);
  }
};

/** The checks that need no stored row. Throws the refusal. */
export const checkWrite = (writer: Writer, write: Write, now: number): CheckedWrite => {
  checkWriter(writer, write);
  const { collection, id, stamp, kind, saw } = write;
  const key = keyOfRow(write);
  if (!write.record || kind === 'edit') {
    parseOrRefuse(idField, id);
    const changes = (write.record ?? undefined) as Fields | undefined;
    return { key, collection, id, stamp, kind, saw, changes, day: null, data: null, task_source: null };
  }
  const draft = Object.assign({}, write.record, { id, updatedAt: ANY_STAMP });
  const record = parseOrRefuse(schemaOf(collection), draft);
  checkTimes(collection, record, now);
  const fields = fieldsOf(collection, record);
  const data = JSON.stringify(fields);
  if (writer === 'patient' && data.length > LIMITS.recordCharacters) {
    throw new HttpError(400, `A record may take up to ${LIMITS.recordCharacters.toLocaleString('en')} characters`);
  }
  return {
    key,
    collection,
    id,
    stamp,
    kind,
    day: dayOfRow(collection, id, fields) ?? '',
    data,
    task_source: collection === 'tasks' ? (record.source as Task['source']) : null,
  };
};
