// Keeps a small sample of what this version stores, on the server and on a phone, for later versions to open.
import assert from 'node:assert/strict';
import { cpSync, mkdirSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { COLLECTION_NAMES } from '@protocol/core/records';
import { sql } from 'kysely';
import { version } from '../../package.json';
import { LIBRARY } from '../../server/src/records/feeds';
import { RecordStore, saving } from '../../server/src/records/recordStore';
import { addSampleResults } from '../../server/src/sample/sampleClinic';
import { completion, journalEntry, meal, reading, taskVersion } from '../../server/test/support/records';
import { startTestServer } from '../../server/test/support/testServer';
import { jpegOf, listAll, putPhoto } from '../support/serverState';
import { testDevice } from '../support/testDevice';
import { KEPT_AT, phoneContents } from './contents';

const folder = fileURLToPath(new URL(`${version}/`, import.meta.url));
const server = await startTestServer({ onDisk: true });
server.setClock(KEPT_AT);
const patient = await server.signIn('sample@example.com');

const measuredAt = '2026-01-05T07:05:00-05:00';
await addSampleResults(server.services, patient.records);
await patient.records.writeAll('server', [
  saving('tasks', taskVersion('walk', '2025-12-29', { source: 'assigned', title: 'Sample walk' })),
  saving('care-team', { id: 'one', name: 'Sample Practitioner', role: 'Physician', isPractitioner: true }),
  saving('targets', { id: 'current', ketone: { min: 1, max: 3 }, fastingGlucose: { min: 70, max: 90 } }),
  saving('devices', { id: 'oura', provider: 'oura', status: 'expired', lastSyncAt: measuredAt }),
  saving('wearable-days', {
    id: 'oura:2026-01-05',
    provider: 'oura',
    date: '2026-01-05',
    externalId: 'a',
    steps: 4100,
  }),
  saving('sensor-days', {
    id: 'fitbit:2026-01-05',
    date: '2026-01-05',
    runs: [{ from: measuredAt, gaps: [], values: [90] }],
    labels: [['a', 'fasting']],
  }),
]);
await new RecordStore(server.services, LIBRARY).writeAll('server', [
  saving('content', {
    id: 'guide',
    category: 'guide',
    title: 'Sample guide',
    summary: 'A sample.',
    publishedAt: measuredAt,
  }),
]);

const phone = testDevice({ serverUrl: server.url, clock: server.services.now });
await phone.session.signIn(patient.grant);
const [lunch, removed] = [meal({ tags: ['grains'] }), reading({ value: 95 })];
await phone.replica.commit(
  [
    ['tasks', taskVersion('d3', '2025-12-29', { kind: 'supplement', dose: '2000 IU', reminderTimes: ['08:00'] })],
    ['tasks', taskVersion('d3', '2026-01-05', { kind: 'supplement', dose: '4000 IU', repeatDays: [1, 3, 5] })],
    ...['2025-12-30', '2025-12-31', '2026-01-01'].map((date) => ['completions', completion('d3', date)]),
    ['completions', completion('walk', '2026-01-02', { status: 'skipped', reason: 'Rain' })],
    ['readings', reading({ value: 5.1, unit: 'mmol/L', note: 'Café ☕' })],
    ['readings', reading({ type: 'ketone', value: null, unit: 'mmol/L', qualifier: 'high' })],
    ['readings', removed],
    ['meals', lunch],
    [
      'tasks',
      taskVersion('balm', '2025-12-29', { itemId: 'balm', instructions: 'Sample', schedule: { type: 'as-needed' } }),
    ],
    ['takings', { id: 'one', taskId: 'balm', takenAt: measuredAt, title: 'Task balm' }],
    ['absences', { id: 'one', from: '2026-01-03', to: '2026-01-04', reason: 'travel' }],
    ['acknowledgements', { id: 'yesterday', date: '2026-01-05' }],
    [
      'imports',
      {
        id: 'one.0',
        fileName: 'sample.csv',
        importedAt: measuredAt,
        readings: [{ from: measuredAt, gaps: [], values: ['glucose'] }],
      },
    ],
    // Together these are long enough for their page to be stored in parts.
    ...Array.from({ length: 9 }, () => ['journal-entries', journalEntry({ body: 'Sample. '.repeat(1249).trim() })]),
  ].map(([collection, save]) => ({ collection, save })),
);
await phone.replica.remove('readings', removed.id);
await phone.replica.edit('meals', lunch, { description: 'Sample soup' });
await phone.replica.save('completions', completion('walk', '2099-01-01', { completedAt: measuredAt }));
assert(await phone.syncLoop.syncNow());
assert.equal((await putPhoto(server, patient, lunch.id, jpegOf(100))).status, 200);
assert(await phone.syncLoop.syncNow());
await phone.syncLoop.stop();
const unsent = completion('walk', '2026-01-05');
await phone.replica.save('completions', unsent);

const get = async (path) => (await patient.call('GET', path)).body;
const listed = COLLECTION_NAMES.filter((name) => name !== 'profile');
const lists = await Promise.all(listed.map(async (name) => [name, await listAll(get, name)]));
const expected = { grant: patient.grant, unsent, server: Object.fromEntries(lists), phone: await phoneContents(phone) };

await sql`pragma wal_checkpoint(truncate)`.execute(server.services.db);
mkdirSync(folder);
cpSync(server.dataDir, `${folder}server`, { recursive: true, filter: (path) => !/-(wal|shm)$/.test(path) });
writeFileSync(`${folder}phone.json`, JSON.stringify([...phone.storage.values]));
writeFileSync(`${folder}expected.json`, JSON.stringify(expected));
await server.stop();
