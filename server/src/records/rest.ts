import {
  COLLECTIONS,
  idField,
  livedTimeField,
  providerOfId,
  type Collection,
  type Writer,
} from '@protocol/core/records';
import { z } from 'zod';
import { HttpError, notFound, parseOrRefuse } from '../http/httpError';
import type { Write } from './checkWrite';
import { presentRecords } from './presentRecords';
import { removing, type ListPosition, type RecordStore } from './recordStore';
import { recordOfRow } from './storedRows';
import { TASK_SOURCES } from './taskRules';
import { findWearableReading, pageOfReadings } from './wearableReadings';

// What the REST routes do with a record, for the patient and for the clinic alike.

const ITEMS_PER_PAGE = 1000;
const LONG_ITEMS_PER_PAGE: Partial<Record<Collection, number>> = {
  'sensor-days': 10,
  imports: 10,
  'journal-entries': 50,
};

export const listQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^[\d-]{0,10}~[\w-]{0,220}$/, 'Send back the "next" of the last reply')
    .optional(),
});

export const recordParamsSchema = z.object({ id: idField });

const envelopeSchema = z.looseObject({ id: z.string().optional(), updatedAt: livedTimeField.optional() });

/** Describes a PUT's body but lets it through: the record is checked once the path has supplied its id. */
export const putBodySchema = (collection: Collection): z.ZodType => {
  const { schema, fieldsOfId } = COLLECTIONS[collection];
  const optional = [
    'id',
    'updatedAt',
    ...Object.keys(fieldsOfId?.('') ?? {}),
    ...(collection === 'tasks' ? ['source'] : []),
  ];
  const described = z.toJSONSchema(schema, { io: 'input' });
  const required = described.required?.filter((name) => !optional.includes(name));
  return z.unknown().meta({ type: 'object', properties: described.properties, required });
};

export const listRecords = async (
  records: RecordStore,
  collection: Collection,
  cursor = '~',
): Promise<{ items: object[]; next: string | null }> => {
  const [day = '', encodedId = ''] = cursor.split('~');
  const id = Buffer.from(encodedId, 'base64url').toString();
  const after: ListPosition = [day, id && parseOrRefuse(z.object({ cursor: idField }), { cursor: id }).cursor];
  const { items, next } = await (collection === 'readings'
    ? pageOfReadings(records, after, ITEMS_PER_PAGE)
    : records.page(collection, after, LONG_ITEMS_PER_PAGE[collection] ?? ITEMS_PER_PAGE));
  return {
    items: await presentRecords(records, collection, items),
    next: next && `${next[0]}~${Buffer.from(next[1]).toString('base64url')}`,
  };
};

/** The record, or its marker if a delete stands. */
export const standingRecord = async (
  records: RecordStore,
  collection: Collection,
  id: string,
): Promise<object | undefined> => {
  const row = await records.row(collection, id);
  if (!row?.data) {
    return row && { id, updatedAt: new Date(row.stamp).toISOString(), deleted: true };
  }
  return (await presentRecords(records, collection, [recordOfRow(collection, row)]))[0];
};

export const getRecord = async (records: RecordStore, collection: Collection, id: string): Promise<object> => {
  const isWearables = collection === 'readings' && providerOfId(id);
  const record = await (isWearables ? findWearableReading(records, id) : records.get(collection, id));
  const [presented] = await presentRecords(records, collection, record ? [record] : []);
  if (!presented) {
    throw notFound();
  }
  return presented;
};

/** The write that a PUT's body stands for. What the id spells out, and a task's source, may be left out. */
export const writeOfBody = (writer: Writer, collection: Collection, id: string, body: unknown): Write => {
  const sent = parseOrRefuse(envelopeSchema, body);
  if (sent.id !== undefined && sent.id !== id) {
    throw new HttpError(400, 'id: Must be the id in the path');
  }
  const implied = {
    ...COLLECTIONS[collection].fieldsOfId?.(id),
    ...(collection === 'tasks' && { source: TASK_SOURCES[writer] }),
  };
  return { collection, id, stamp: sent.updatedAt ? Date.parse(sent.updatedAt) : null, record: { ...implied, ...sent } };
};

export const deleteRecord = async (
  records: RecordStore,
  writer: Writer,
  collection: Collection,
  id: string,
): Promise<void> => {
  const mayWrite = COLLECTIONS[collection].writers.includes(writer) && !providerOfId(id);
  if (mayWrite && !(await records.row(collection, id))) {
    throw notFound();
  }
  await records.writeAll(writer, [removing(collection, id)]);
};
