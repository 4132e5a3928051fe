import { SYNC_PROTOCOL } from '@protocol/core/sync';
import { beforeAll, expect, test } from 'vitest';
import { saving } from '../src/records/recordStore';
import { completion, journalEntry, meal, reading, taskVersion } from './support/records';
import { serverForFile } from './support/serverForFile';

const SECRET = 'private-to-owner';
const TIME = '2026-01-05T07:00:00-05:00';
const RECORDS = {
  tasks: taskVersion('t', '2026-01-05', { title: SECRET }),
  completions: completion('t', '2026-01-05', { reason: SECRET }),
  readings: reading({ note: SECRET }),
  meals: meal({ description: SECRET }),
  'journal-entries': journalEntry({ body: SECRET }),
  acknowledgements: { id: 'yesterday', date: '2026-01-05' },
  attachments: { id: 'meals:m', fileId: SECRET, contentType: 'image/jpeg', bytes: 1 },
  reports: { id: 'r', type: 'treatment', title: SECRET, publishedAt: TIME, isCurrent: true, filePath: 'f' },
  assessments: { id: 'a', test: 'moca', score: 26, takenAt: '2026-01-05', subscores: { [SECRET]: 1 } },
  'care-team': { id: 'c', name: SECRET, role: 'Coach' },
  targets: { id: 'current', higherRisk: true },
  'wearable-days': { id: 'oura:2026-01-05', provider: 'oura', date: '2026-01-05', externalId: SECRET },
  devices: { id: 'oura', provider: 'oura', status: 'connected' },
};

const server = serverForFile();
let owner, other, routes;
const everythingOf = async (patient) => (await patient.call('POST', '/sync', { protocol: SYNC_PROTOCOL })).body.changes;

beforeAll(async () => {
  [owner, other] = [await server.signIn(), await server.signIn()];
  await owner.records.writeAll(
    'server',
    Object.entries(RECORDS).map(([collection, record]) => saving(collection, record)),
  );
  await owner.call('PUT', '/me', { displayName: SECRET });
  const { paths } = (await server.call('GET', '/openapi.json')).body;
  routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).flatMap(([method, { security }]) => {
      const record = RECORDS[path.split('/')[1]];
      const url = `${path.replace(/{\w+}/g, record?.id ?? owner.user.id)}?from=2026-01-05&to=2026-01-05`;
      return security ? [{ method: method.toUpperCase(), path, url, record }] : [];
    }),
  );
});

test('every guarded route refuses a caller with no token or a made-up one', async () => {
  expect(routes.length).toBeGreaterThan(40);
  for (const { method, url } of routes) {
    for (const token of [undefined, `${owner.token.slice(0, -43)}${'A'.repeat(43)}`]) {
      expect([method, url, (await server.call(method, url, undefined, token)).status]).toEqual([method, url, 401]);
    }
  }
});

test("another user's record is a 404, and counts in no figure", async () => {
  for (const [collection, { id }] of Object.entries(RECORDS)) {
    expect((await owner.call('GET', `/${collection}/${id}`)).status).toBe(200);
    expect((await other.call('GET', `/${collection}/${id}`)).status).toBe(404);
    expect((await other.call('GET', `/${collection}`)).body.items).toEqual([]);
  }
  expect((await other.call('DELETE', `/readings/${RECORDS.readings.id}`)).status).toBe(404);
  expect((await other.call('GET', '/adherence?from=2026-01-05&to=2026-01-05')).body.days[0].due).toBe(0);
});

test("no route lets one user read or change the other's records", async () => {
  const before = await everythingOf(owner);
  const { cursor } = (await owner.call('POST', '/sync', { protocol: SYNC_PROTOCOL })).body;
  const deletes = Object.entries(RECORDS).map(([collection, { id }]) => ({
    collection,
    id,
    stamp: Date.now() + 1000,
    fields: null,
  }));
  const replies = [await other.call('POST', '/sync', { protocol: SYNC_PROTOCOL, cursor, writes: deletes })];

  for (const { method, path, url, record } of routes) {
    // A session each, since some of these routes end it or delete the account.
    const caller = await server.signIn();
    const body = {
      ...JSON.parse(JSON.stringify(record ?? {}).replaceAll(SECRET, 'changed')),
      userId: owner.user.id,
      owner: owner.user.id,
    };
    const reply = await caller.call(method, url, method === 'GET' || method === 'HEAD' ? undefined : body);
    expect([method, path, reply.status < 500]).toEqual([method, path, true]);
    replies.push(reply);
  }
  expect(JSON.stringify(replies)).not.toContain(SECRET);
  expect(await everythingOf(owner)).toEqual(before);
});
