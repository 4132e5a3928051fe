import { z } from 'zod';
import type { LocalDate } from '../calendar';
import { COLLECTION_NAMES, COLLECTIONS, splitDatedId, type Collection, type RecordOf } from '../records';

/** A record's values in the order of its schema's fields, without what its id and stamp already say. */
export type Values = unknown[];

/** A record as it is stored and sent. `stamp` is `updatedAt` in milliseconds; null values mark a delete. */
export interface Row {
  collection: Collection;
  id: string;
  stamp: number;
  values: Values | null;
}

export type RowKey = Pick<Row, 'collection' | 'id'>;

interface StoredField {
  name: string;
  isOptional: boolean;
}

const storedFieldsOf = (collection: Collection): StoredField[] => {
  const { schema, fieldsOfId } = COLLECTIONS[collection];
  const implied = ['id', 'updatedAt', ...Object.keys(fieldsOfId?.('') ?? {})];
  return Object.entries(schema.shape)
    .filter(([name]) => !implied.includes(name))
    .map(([name, field]) => ({ name, isOptional: field instanceof z.ZodOptional }));
};

/** This order is the storage format: a new field goes last in its schema. */
export const STORED_FIELDS = Object.fromEntries(COLLECTION_NAMES.map((name) => [name, storedFieldsOf(name)])) as Record<
  Collection,
  StoredField[]
>;

export const keyOfRow = ({ collection, id }: RowKey): string => `${collection}/${id}`;

export const packRecord = (collection: Collection, record: Record<string, unknown>): Values => {
  const values = STORED_FIELDS[collection].map(({ name }) => record[name] ?? null);
  while (values.at(-1) === null) {
    values.pop();
  }
  return values;
};

/** All of a record but its `updatedAt`, which is slow to write out. */
export const unpackFields = (collection: Collection, id: string, values: Values): Record<string, unknown> => {
  const record: Record<string, unknown> = Object.assign({ id }, COLLECTIONS[collection].fieldsOfId?.(id));
  STORED_FIELDS[collection].forEach(({ name, isOptional }, index) => {
    const value = values[index] ?? null;
    if (value !== null || !isOptional) {
      record[name] = value;
    }
  });
  return record;
};

export const unpackRecord = <C extends Collection>(
  collection: C,
  id: string,
  stamp: number,
  values: Values,
): RecordOf<C> => {
  const record = unpackFields(collection, id, values);
  record.updatedAt = new Date(stamp).toISOString();
  return record as RecordOf<C>;
};

/** Reads one field without the cost of unpacking the rest. */
export const fieldOfValues = (collection: Collection, values: Values, field: string): unknown =>
  values[STORED_FIELDS[collection].findIndex(({ name }) => name === field)];

/** Undefined for a collection whose records belong to no day. */
export const dayOfRow = (collection: Collection, id: string, values: Values): LocalDate | undefined => {
  if (collection === 'completions') {
    return splitDatedId(id).date;
  }
  const { dayField } = COLLECTIONS[collection];
  return dayField && (fieldOfValues(collection, values, dayField) as string).slice(0, 10);
};
