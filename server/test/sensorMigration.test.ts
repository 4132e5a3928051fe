import { randomUUID } from 'node:crypto';
import { loggedImports, readingIdsOf } from '@protocol/core/meter-files';
import { expect, test } from 'vitest';
import { sensorDays } from '../src/db/migrations/sensorDays';
import { reservePlaces } from '../src/records/feeds';
import { serverForFile } from './support/serverForFile';

const server = serverForFile();

test("the upgrade packs a wearable's values by the day, and logs earlier imports so that they can be undone", async () => {
  const { records, call } = await server.signIn();
  const { db } = server.services;
  const importId = randomUUID();
  const old = [
    ['fitbit:2026-11-01:b', 'fitbit', '2026-11-01T01:05:00-05:00', 96],
    ['fitbit:2026-11-01:a', 'fitbit', '2026-11-01T01:55:00-04:00', 92.5],
    ['fitbit:2026-11-01:gone'],
    ['fitbit:2026-11-02:gone'],
    [`${importId}.0`, 'import', '2026-11-03T07:00:00-05:00', 88],
    [`${importId}.1`],
    [`${importId}.2`, 'import', '2026-11-05T07:00:00-05:00', 91],
  ];
  const { seq } = await reservePlaces(db, records.owner, old.length);
  const rows = old.map(([id, source, measuredAt, value], place) => ({
    owner: records.owner,
    collection: 'readings',
    id,
    seq: seq + place + 1,
    stamp: 1_790_000_000_000 + place,
    day: measuredAt?.slice(0, 10) ?? null,
    data: source
      ? JSON.stringify({ context: 'random', measuredAt, source, type: 'glucose', unit: 'mg/dL', value })
      : null,
  }));
  await db.insertInto('records').values(rows).execute();
  await sensorDays.up(db);

  const { items } = (await call('GET', '/readings')).body;
  expect(items.map(({ id, source, measuredAt, value }) => [id, source, measuredAt, value])).toEqual(
    [1, 0, 4, 6].map((place) => old[place]),
  );
  // A phone that had all of a day's rows packs them itself, so the day keeps the place of the last.
  const changes = await records.changes('own', seq, (await records.feeds()).own.seq, 100);
  expect(changes.filter(({ collection }) => collection === 'sensor-days')).toMatchObject([
    { id: 'fitbit:2026-11-01', seq: seq + 3 },
    { id: 'fitbit:2026-11-02', seq: seq + 4, data: null },
  ]);
  expect(changes.filter(({ collection }) => collection === 'imports')).toHaveLength(2);
  const [logged, ...others] = loggedImports(await records.all('imports'));
  expect([logged.parts.flatMap(readingIdsOf), others]).toEqual([[`${importId}.0`, `${importId}.2`], []]);
});
