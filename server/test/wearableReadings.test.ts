import { packRuns } from '@protocol/core/sensor';
import { expect, test } from 'vitest';
import { listAll } from '../../integration/support/serverState';
import { saving } from '../src/records/recordStore';
import { serverForFile } from './support/serverForFile';

const server = serverForFile();

const sensorDay = (origin, date, count) => {
  const values = Array.from({ length: count }, (_, place) => ({
    measuredAt: `${new Date(Date.parse(date) + place * 300_000).toISOString().slice(0, 19)}-05:00`,
    value: 80 + (place % 50),
  }));
  const labels = values.map((_, place) => [`p${place}`, 'random']);
  return saving('sensor-days', { id: `${origin}:${date}`, date, runs: packRuns(values), labels });
};

test("/readings pages through finger-sticks and a wearable's values, each once and by day", async () => {
  const patient = await server.signIn();
  const dates = Array.from({ length: 12 }, (_, day) => `2026-01-${10 + day}`);
  const sticks = Array.from({ length: 1500 }, (_, place) =>
    saving('readings', {
      id: `${'aZz'[place % 3]}${place}`,
      type: 'ketone',
      value: 1,
      unit: 'mmol/L',
      measuredAt: `${dates[place % 5]}T07:00:00-05:00`,
    }),
  );
  await patient.records.writeAll('server', [...sticks, ...dates.map((date) => sensorDay('fitbit', date, 288))]);

  const all = await listAll(async (path) => (await patient.call('GET', path)).body, 'readings');
  expect(all).toHaveLength(1500 + 12 * 288);
  expect(new Set(all.map(({ id }) => id)).size).toBe(all.length);
  const days = all.map(({ measuredAt }) => measuredAt.slice(0, 10));
  expect(days).toEqual([...days].sort());
  expect((await patient.call('GET', '/readings/fitbit:2026-01-11:p1')).body).toMatchObject({
    value: 81,
    source: 'fitbit',
    externalId: 'p1',
    measuredAt: '2026-01-11T00:05:00-05:00',
  });
});

test("a wearable's values are read-only, and phones are not sent the provider's ids", async () => {
  const patient = await server.signIn();
  const day = sensorDay('fitbit', '2026-01-10', 2);
  await patient.records.writeAll('server', [day]);
  expect((await patient.call('DELETE', '/readings/fitbit:2026-01-10:p1')).status).toBe(403);
  expect((await patient.call('PUT', `/sensor-days/${day.id}`, day.record)).status).toBe(403);
  const { changes } = (await patient.call('POST', '/sync', { protocol: 2 })).body;
  const { columns } = changes.find(({ collection }) => collection === 'sensor-days');
  expect(Object.keys(columns)).toEqual(['date', 'runs']);
});
