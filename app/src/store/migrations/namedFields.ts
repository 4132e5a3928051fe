import { nameValues } from '@protocol/core/format1';
import { OLD_SENSOR_PAGES, packSensorDays } from './sensorDays';
import type { Migration, StoreToMigrate } from './types';

type Values = unknown[] | null;
type OldWrite = [collection: string, id: string, stamp: number, values: Values];
type Entries<V> = [string, V][];

const SEGMENT_LENGTH = 20;

const asWrite = ([collection, id, stamp, values]: OldWrite): object => ({
  collection,
  id,
  stamp,
  fields: values && nameValues(collection, values),
});

const asTable = (collection: string, entries: Entries<[stamp: number, values: Values]>): object => {
  const columns: Record<string, unknown[]> = {};
  entries.forEach(([, [, values]], place) => {
    for (const [name, value] of Object.entries(nameValues(collection, values ?? []))) {
      (columns[name] ??= entries.map(() => null))[place] = value;
    }
  });
  return {
    ids: entries.map(([id]) => id),
    stampSteps: entries.map(([, [stamp]], place) => stamp - (entries[place - 1]?.[1][0] ?? 0)),
    deleted: entries.flatMap(([, [, values]], place) => (values ? [] : place)),
    columns,
  };
};

/** Each write keeps its number, in shorter segments. */
const migrateQueue = async ({ keys, read, write }: StoreToMigrate): Promise<void> => {
  const segments = new Map<string, Entries<object> | null>();
  for (const key of keys.filter((each) => each.startsWith('queue/'))) {
    segments.set(key, segments.get(key) ?? null);
    for (const [position, old] of await read<Entries<OldWrite>>(key)) {
      const segment = `queue/${Math.floor(Number(position) / SEGMENT_LENGTH)}`;
      segments.set(segment, [...(segments.get(segment) ?? []), [position, asWrite(old)]]);
    }
  }
  for (const [key, entries] of segments) {
    await write(key, entries);
  }
};

/** An old draft does not say what text it began from. Counted as none, saving it keeps the entry's own text as a copy. */
const migrateDrafts = async ({ keys, read, write }: StoreToMigrate): Promise<void> => {
  const opened = { title: '', body: '', mood: null };
  for (const key of keys.filter((each) => /^local\/journal-draft\/(?!new$)/.test(each))) {
    await write(
      key,
      (await read<Entries<object>>(key)).map(([cell, draft]) => [cell, { ...draft, opened }]),
    );
  }
};

/**
 * Records, queued writes and refusals name their fields. Waiting uploads always did, and stay as they are.
 * The clock's correction gets a page of its own.
 */
export const namedFields: Migration = async (store) => {
  const { keys, read, write } = store;
  for (const key of keys.filter((each) => each.startsWith('records/') && !each.startsWith(OLD_SENSOR_PAGES))) {
    const series = key.split('/')[1] as string;
    await write(key, asTable(series, await read(key)));
  }
  await packSensorDays(store);
  await migrateQueue(store);
  await migrateDrafts(store);
  for (const [cell, { clockOffset, ...sync }] of await read<Entries<{ clockOffset: number }>>('sync')) {
    await write('sync', [[cell, sync]]);
    await write('clock', [[cell, { offset: clockOffset, syncedAt: 0 }]]);
  }
  const refusals = await read<Entries<{ reason: string; write: OldWrite }>>('refusals');
  await write(
    'refusals',
    refusals.map(([key, { reason, write: old }]) => [key, { reason, write: asWrite(old) }]),
  );
};
