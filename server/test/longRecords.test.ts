import { shiftDate } from '@protocol/core/calendar';
import { fromChanges, SYNC_PROTOCOL } from '@protocol/core/sync';
import { expect, onTestFinished, test, vi } from 'vitest';
import { pageTurns } from '../src/jobs/turns';
import { RecordStore, removing, saving } from '../src/records/recordStore';
import { sync } from '../src/records/sync';
import { journalEntry, meal, reading } from './support/records';
import { serverForFile } from './support/serverForFile';

const server = serverForFile();

/** Each value takes 6 characters. */
const sensorDay = (day, count) => {
  const date = shiftDate('2020-01-01', day);
  const run = { from: `${date}T00:00:00Z`, gaps: Array(count - 1).fill(5), values: Array(count).fill(100) };
  return { id: `file:${date}`, date, runs: [run] };
};

const patientWithDays = async (length, count) => {
  const patient = await server.signIn();
  const days = Array.from({ length }, (_, day) => sensorDay(day, count));
  await patient.records.writeAll(
    'patient',
    days.map((day) => saving('sensor-days', day)),
  );
  return { ...patient, days };
};

test('a time may have nanoseconds, but not endless digits', async () => {
  const { call } = await server.signIn();
  const put = (digits) =>
    call('PUT', '/meals/lunch', meal({ id: 'lunch', eatenAt: `2026-01-01T12:00:00.${'1'.repeat(digits)}-05:00` }));
  expect((await put(9)).status).toBe(200);
  expect((await put(100)).body.message).toBe('eatenAt: Use fewer digits after the seconds');
});

test("the fullest day of a sensor fits in a record, and nothing of a patient's passes the limit", async () => {
  const { call } = await server.signIn();
  const day = sensorDay(0, 17_280);
  const labels = Array(1500).fill(['x'.repeat(200), 'random']);
  expect((await call('PUT', `/sensor-days/${day.id}`, day)).status).toBe(200);
  expect(await call('PUT', `/sensor-days/${day.id}`, { ...day, labels })).toMatchObject({
    status: 400,
    body: { message: 'A record may take up to 250,000 characters' },
  });
});

test('a download reads no more long records than it sends, and misses none that changes meanwhile', async () => {
  const { records } = await server.signIn();
  const entries = Array.from({ length: 12 }, (_, index) => journalEntry({ body: `${index} `.padEnd(9000, 'é') }));
  await records.writeAll(
    'patient',
    entries.flatMap((entry) => [saving('journal-entries', entry), saving('readings', reading())]),
  );
  const changed = { ...entries[0], body: 'Changed' };
  const readOne = records.change.bind(records);
  const change = vi.spyOn(records, 'change').mockImplementationOnce(async (...asked) => {
    await records.writeAll('patient', [saving('journal-entries', changed)]);
    return readOne(...asked);
  });
  const pages = [];
  for (let cursor = null; pages.at(-1)?.length !== 0;) {
    const reply = await sync(records, { cursor, limit: 100, writes: [] }, server.services.now);
    pages.push(fromChanges(reply.changes));
    cursor = reply.cursor;
  }
  const bodies = pages.map((rows) => rows.flatMap(({ fields }) => fields.body ?? []));
  expect(bodies.flat()).toEqual([...entries.slice(1), changed].map(({ body }) => body));
  expect([bodies[0].length, change.mock.calls.length, pages.flat().length]).toEqual([3, 12, 25]);
});

test('short writes to long records are worked out aside, and too many at once are refused', async () => {
  const { user, records, days, call } = await patientWithDays(3, 17_000);
  const planAside = vi.fn((...asked) => records.plan(...asked));
  const store = new RecordStore(server.services, user.id, planAside);
  const edits = (length) =>
    Array.from({ length }, (_, index) => ({
      collection: 'sensor-days',
      id: days[0].id,
      stamp: index + 1,
      kind: 'edit',
    }));

  const writes = edits(60).map((edit) => ({ ...edit, fields: { date: days[0].date } }));
  expect(await call('POST', '/sync', { protocol: SYNC_PROTOCOL, writes })).toMatchObject({
    status: 413,
    body: { message: 'writes: These change too many long records. Send fewer at once' },
  });
  await store.write('patient', [removing('sensor-days', days[0].id)]);
  expect(planAside).toHaveBeenCalledTimes(0);
  await store.write(
    'patient',
    days.map(({ id }) => removing('sensor-days', id)),
  );
  expect([planAside.mock.calls.length, await records.all('sensor-days')]).toEqual([1, []]);
});

test('a worker looks through many sensor days for a list of readings, and they are listed in short pages', async () => {
  const { call } = await patientWithDays(11, 10);
  const readHere = vi.spyOn(RecordStore.prototype, 'page');
  onTestFinished(() => readHere.mockRestore());
  expect([(await call('GET', '/readings')).body, readHere.mock.calls]).toEqual([{ items: [], next: null }, []]);
  const { items, next } = (await call('GET', '/sensor-days')).body;
  expect([items.length, (await call('GET', `/sensor-days?cursor=${next}`)).body.items.length]).toEqual([10, 1]);
});

test('the limit on stored bytes holds for a whole batch, and nothing of one past it is applied', async () => {
  const { call, days, records } = await patientWithDays(400, 2500);
  const stamp = server.services.now() + 1000;
  const writes = days.map(({ id }) => ({ collection: 'sensor-days', id, stamp, fields: null }));
  const send = async (some) =>
    (await call('POST', '/sync', { protocol: SYNC_PROTOCOL, limit: 1, writes: some })).status;
  expect([await send(writes), (await records.liveRows('sensor-days')).length]).toEqual([413, 400]);
  expect([await send(writes.slice(100)), (await records.liveRows('sensor-days')).length]).toEqual([200, 100]);
});

test("one patient's lists and syncs are made one at a time, and hold up nobody else's", async () => {
  const [busy, other] = [await server.signIn(), await server.signIn()];
  let goOn;
  const held = pageTurns.take(busy.user.id, () => new Promise((resolve) => (goOn = resolve)));
  const ask = ({ call }) => [call('GET', '/meals'), call('POST', '/sync', { protocol: SYNC_PROTOCOL })];
  const statuses = [];
  const asked = Array.from({ length: 11 }, () => ask(busy)).flat();
  asked.forEach((reply) => reply.then(({ status }) => statuses.push(status)));

  await expect.poll(() => statuses, { timeout: 15_000 }).toEqual([429, 429, 429]);
  expect(await Promise.all(ask(other))).toMatchObject([{ status: 200 }, { status: 200 }]);
  goOn();
  await Promise.all([held, ...asked]);
  expect(statuses.slice(3)).toEqual(Array(19).fill(200));
});
