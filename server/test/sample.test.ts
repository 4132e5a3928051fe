import { DAY_MS } from '@protocol/core/calendar';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { removing, saving } from '../src/records/recordStore';
import { addSamplePatient, SAMPLE_EMAIL } from '../src/sample/samplePatient';
import { meal, reading, taskVersion } from './support/records';
import { startTestServer } from './support/testServer';

let server;
beforeEach(async () => {
  server = await startTestServer();
  server.setClock('2027-01-10T10:00:00Z');
});
afterEach(() => server.stop());

const kindsOn = async (records, collection, date) =>
  (await records.all(collection, { from: date, to: date })).map(({ type }) => type).sort();

test('a sample that an earlier release made keeps its plan, and gains only what came since', async () => {
  const { records } = await server.signIn(SAMPLE_EMAIL, 'UTC');
  await records.writeAll('server', [
    saving('tasks', taskVersion('omega-3', '2026-07-12', { source: 'assigned', title: 'Omega-3' })),
    saving('wearable-days', { id: 'oura:2027-01-09', provider: 'oura', date: '2027-01-09', externalId: 'a' }),
    saving('readings', reading({ measuredAt: '2027-01-09T07:05:00+00:00' })),
    saving('readings', reading({ measuredAt: '2027-01-10T07:05:00+00:00' })),
    saving('meals', meal({ type: 'breakfast', eatenAt: '2027-01-10T08:20:00+00:00' })),
  ]);
  server.advanceClock(DAY_MS);
  await addSamplePatient(server.services, 'UTC');

  expect(await records.all('tasks')).toHaveLength(1);
  expect(await records.all('readings', { from: '2026-01-01', to: '2027-01-09' })).toHaveLength(1);
  expect(await kindsOn(records, 'readings', '2027-01-10')).toEqual(['glucose', 'ketone']);
  expect(await kindsOn(records, 'meals', '2027-01-10')).toEqual(['breakfast', 'dinner', 'lunch']);
  expect(await kindsOn(records, 'meals', '2027-01-11')).toEqual(['breakfast']);
});

test('a later start keeps what a visitor changed, and doubles nothing', async () => {
  const records = await addSamplePatient(server.services, 'UTC');
  const [targets] = await records.all('targets');
  await records.writeAll('server', [
    saving('targets', { ...targets, ketone: { min: 1, max: 2 } }),
    removing('tasks', 'b12:2026-07-12'),
  ]);
  server.advanceClock(DAY_MS);
  await addSamplePatient(server.services, 'UTC');

  expect(await records.all('targets')).toMatchObject([{ ketone: { min: 1, max: 2 } }]);
  expect(await records.get('tasks', 'b12:2026-07-12')).toBeUndefined();
  expect(await records.all('readings')).toHaveLength(2 * 184);
  expect(await records.all('meals')).toHaveLength(3 * 183 + 1);
}, 120_000);
