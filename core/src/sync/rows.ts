import type { LocalDate } from '../calendar';
import { COLLECTION_NAMES, COLLECTIONS, splitDatedId, type Collection, type RecordOf } from '../records';

/** A record's values by name, without empty ones and without what its id and stamp already say. */
export type Fields = Readonly<Record<string, unknown>>;

/** A record as it is stored and sent. `stamp` is `updatedAt` in milliseconds; null fields mark a delete. */
export interface Row {
  collection: Collection;
  id: string;
  stamp: number;
  fields: Fields | null;
}

export type RowKey = Pick<Row, 'collection' | 'id'>;

interface Layout {
  /** Sorted, so that equal records are equal as text whatever the order of their schema. */
  names: string[];
  defaults: Fields;
}

const layoutOf = (collection: Collection): Layout => {
  const { schema, fieldsOfId } = COLLECTIONS[collection];
  const implied = ['id', 'updatedAt', ...Object.keys(fieldsOfId?.('') ?? {})];
  const names = Object.keys(schema.shape).filter((name) => !implied.includes(name));
  const defaults = names.map((name) => [name, schema.shape[name].safeParse(undefined).data]);
  return { names: names.sort(), defaults: Object.fromEntries(defaults.filter(([, value]) => value !== undefined)) };
};

const LAYOUTS = Object.fromEntries(COLLECTION_NAMES.map((name) => [name, layoutOf(name)])) as Record<
  Collection,
  Layout
>;

export const keyOfRow = ({ collection, id }: RowKey): string => `${collection}/${id}`;

export const fieldsOf = (collection: Collection, record: Fields): Fields => {
  const fields: Record<string, unknown> = {};
  for (const name of LAYOUTS[collection].names) {
    const value = record[name];
    if (value !== undefined && value !== null) {
      fields[name] = value;
    }
  }
  return fields;
};

/** All of a record but its `updatedAt`, which is slow to write out. A field that is newer than the row reads as its default. */
export const draftOf = (collection: Collection, id: string, fields: Fields): Record<string, unknown> =>
  Object.assign({}, LAYOUTS[collection].defaults, fields, { id }, COLLECTIONS[collection].fieldsOfId?.(id));

export const recordOf = <C extends Collection>(
  collection: C,
  id: string,
  stamp: number,
  fields: Fields,
): RecordOf<C> => {
  const record = draftOf(collection, id, fields);
  record.updatedAt = new Date(stamp).toISOString();
  return record as RecordOf<C>;
};

/** Undefined for a collection whose records belong to no day. */
export const dayOfRow = (collection: Collection, id: string, fields: Fields): LocalDate | undefined => {
  if (collection === 'completions') {
    return splitDatedId(id).date;
  }
  const { dayField } = COLLECTIONS[collection];
  return dayField && (fields[dayField] as string | undefined)?.slice(0, 10);
};
