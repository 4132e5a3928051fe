import { beforeEach, expect, test } from 'vitest';
import { saving } from '../src/records/recordStore';
import { completion, meal, reading, taskVersion } from './support/records';
import { serverForFile } from './support/serverForFile';

const server = serverForFile();
let patient;
const put = (collection, record) => patient.call('PUT', `/${collection}/${record.id}`, record);
const idsOf = async (collection) => (await patient.call('GET', `/${collection}`)).body.items.map(({ id }) => id);

beforeEach(async () => {
  server.setClock('2027-01-20T15:00:00Z');
  patient = await server.signIn();
});

test('the later updatedAt wins, a tie leaves the stored copy, and the reply is the record that stands', async () => {
  const first = reading({ updatedAt: '2027-01-20T10:00:00.000Z' });
  expect((await put('readings', first)).body).toEqual(first);
  expect((await put('readings', { ...first, value: 91 })).body).toEqual(first);
  expect((await put('readings', { ...first, value: 92, updatedAt: '2027-01-20T09:00:00Z' })).body).toEqual(first);
  expect((await put('readings', { ...first, value: 93, updatedAt: '2027-01-20T06:00:00-05:00' })).body.value).toBe(93);
});

test('an older copy cannot undo a delete, but a newer write can', async () => {
  const record = reading({ updatedAt: '2027-01-20T08:00:00Z' });
  await put('readings', record);
  expect((await patient.call('DELETE', `/readings/${record.id}`)).status).toBe(204);
  expect((await put('readings', record)).body).toEqual({ id: record.id, deleted: true, updatedAt: expect.any(String) });
  expect((await patient.call('GET', `/readings/${record.id}`)).status).toBe(404);
  await put('readings', { ...record, updatedAt: '2027-01-20T15:03:00Z' });
  expect(await idsOf('readings')).toEqual([record.id]);
});

test('a stamp far ahead is lowered, and sending it again changes nothing', async () => {
  const ahead = reading({ updatedAt: '2027-01-21T15:00:00Z' });
  expect((await put('readings', ahead)).body.updatedAt).toMatch(/^2027-01-20T15:0/);
  await put('readings', { ...ahead, value: 100, updatedAt: '2027-01-20T15:04:00Z' });
  expect((await put('readings', ahead)).body.value).toBe(100);
});

test.each([
  ['readings', reading({ value: 700 }), 400, 'value: Value out of range'],
  ['readings', reading({ type: 'ketone', value: 1 }), 400, 'unit: '],
  ['readings', reading({ measuredAt: '2027-01-05T07:00:00' }), 400, 'measuredAt: '],
  ['readings', reading({ measuredAt: '2027-01-21T15:30:00Z' }), 400, 'measuredAt: '],
  ['readings', reading({ source: 'fitbit' }), 403, 'source: '],
  ['completions', completion('t', '2027-01-22', { completedAt: '2027-01-20T09:00:00Z' }), 400, 'date: '],
  ['completions', completion('t', '2027-01-05', { date: '2027-01-06' }), 400, 'id: '],
  ['tasks', taskVersion('t', '2027-02-30'), 400, 'from: '],
  ['tasks', taskVersion('t', '2027-01-05', { title: 'x'.repeat(81) }), 400, 'title: '],
  ['tasks', taskVersion('t', '2027-01-05', { source: 'assigned' }), 403, 'source: '],
  ['targets', { id: 'current' }, 403, 'cannot write targets'],
])('a bad %s record is refused with its field named (%#)', async (collection, record, status, message) => {
  expect(await put(collection, record)).toMatchObject({ status, body: { message: expect.stringContaining(message) } });
  expect(await idsOf(collection)).toEqual([]);
});

test('a task belongs to the side that first wrote it', async () => {
  await patient.records.writeAll('clinic', [
    saving('tasks', taskVersion('theirs', '2027-01-20', { source: 'assigned' })),
  ]);
  expect((await put('tasks', taskVersion('theirs', '2027-01-21'))).status).toBe(403);
  expect((await patient.call('DELETE', '/tasks/theirs:2027-01-20')).status).toBe(403);
  await put('tasks', taskVersion('mine', '2027-01-20'));
  const takeOver = saving('tasks', taskVersion('mine', '2027-01-21', { source: 'assigned' }));
  await expect(patient.records.writeAll('clinic', [takeOver])).rejects.toThrow('only assigned');
});

test("the clinic's stop removes a later taper, and it cannot change the past", async () => {
  const assign = (from, changes) =>
    patient.records.writeAll('clinic', [saving('tasks', taskVersion('t', from, { source: 'assigned', ...changes }))]);
  await assign('2027-02-01');
  server.advanceClock(1000);
  await assign('2027-01-20');
  expect(await idsOf('tasks')).toEqual(['t:2027-01-20', 't:2027-02-01']);
  await assign('2027-01-20', { active: false });
  expect(await idsOf('tasks')).toEqual(['t:2027-01-20']);
  await expect(assign('2027-01-19')).rejects.toThrow('today');
});

test('the 201st active task is refused', async () => {
  await patient.records.writeAll(
    'patient',
    Array.from({ length: 200 }, (_, index) => saving('tasks', taskVersion(`t${index}`, '2027-01-20'))),
  );
  expect((await put('tasks', taskVersion('extra', '2027-01-20'))).body.message).toContain('200 active tasks');
  await put('tasks', taskVersion('t0', '2027-01-20', { active: false }));
  expect((await put('tasks', taskVersion('extra', '2027-01-20'))).status).toBe(200);
});

test('a list pages through every record once', async () => {
  const all = Array.from({ length: 2100 }, (_, index) =>
    reading({ measuredAt: `2026-01-0${1 + (index % 3)}T07:00:00Z` }),
  );
  await patient.records.writeAll(
    'patient',
    all.map((record) => saving('readings', record)),
  );
  const seen = [];
  for (let query = ''; query !== null;) {
    const { items, next } = (await patient.call('GET', `/readings${query}`)).body;
    seen.push(...items.map(({ id }) => id));
    query = next && `?cursor=${next}`;
  }
  expect(seen.sort()).toEqual(all.map(({ id }) => id).sort());
});

test("a meal's guideline result is worked out from its neighbours on reading", async () => {
  const breakfast = meal({ eatenAt: '2027-01-06T07:00:00-05:00' });
  expect((await put('meals', breakfast)).body.guidelineStatus).toBe('ok');
  await put('meals', meal({ eatenAt: '2027-01-05T21:00:00-05:00' }));
  expect((await patient.call('GET', `/meals/${breakfast.id}`)).body).toMatchObject({
    guidelineStatus: 'warn',
    guidelineReasons: ['Fast under 12 h'],
  });
});
