import { asRuns, oldestFirst, sensorDayIdOf, type OldSensorValue } from '@protocol/core/format1';
import type { Migration } from 'kysely';
import { logEarlierImports, type RecordsDb, type Row } from './importLogs';

const IDS_AT_ONCE = 500;

/** It takes the last place of its values, so only a phone that lacks one of them downloads the day. */
const dayRowOf = (id: string, rows: readonly Row[]): Row => {
  const values = oldestFirst(
    rows.flatMap((row) =>
      row.data
        ? { ...(JSON.parse(row.data) as OldSensorValue & { context?: string }), label: row.id.slice(id.length + 1) }
        : [],
    ),
  );
  const date = id.slice(-10);
  const labels = values.map(({ label, context = 'random' }) => [label, context]);
  return {
    owner: (rows[0] as Row).owner,
    collection: 'sensor-days',
    id,
    seq: Math.max(...rows.map(({ seq }) => seq)),
    stamp: Math.max(...rows.map(({ stamp }) => stamp)),
    day: values.length > 0 ? date : null,
    data: values.length > 0 ? JSON.stringify({ date, labels, runs: asRuns(values) }) : null,
  };
};

const packValuesOf = async (db: RecordsDb, owner: string): Promise<void> => {
  const rows = await db
    .selectFrom('records')
    .select(['owner', 'collection', 'id', 'seq', 'stamp', 'day', 'data'])
    .where('owner', '=', owner)
    .where('collection', '=', 'readings')
    .where('id', 'like', '%:%')
    .execute();
  const days = new Map<string, Row[]>();
  for (const row of rows) {
    const id = sensorDayIdOf(row.id);
    if (id && !days.get(id)?.push(row)) {
      days.set(id, [row]);
    }
  }
  for (const [id, values] of days) {
    for (let start = 0; start < values.length; start += IDS_AT_ONCE) {
      const ids = values.slice(start, start + IDS_AT_ONCE).map((row) => row.id);
      await db
        .deleteFrom('records')
        .where('owner', '=', owner)
        .where('collection', '=', 'readings')
        .where('id', 'in', ids)
        .execute();
    }
    await db.insertInto('records').values(dayRowOf(id, values)).execute();
  }
};

/** A wearable's glucose moves from a reading for each value to a record for each day, and each import gets its log. */
export const sensorDays: Migration = {
  async up(db: RecordsDb): Promise<void> {
    for (const feed of await db.selectFrom('feeds').select(['owner', 'seq']).execute()) {
      await packValuesOf(db, feed.owner);
      await logEarlierImports(db, feed);
    }
  },
};
