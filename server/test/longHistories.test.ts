import { buildPlan, countActiveTasks } from '@protocol/core/adherence';
import { dateAt, DAY_MS, shiftDate } from '@protocol/core/calendar';
import { LIMITS } from '@protocol/core/records';
import { fromChanges, SYNC_PROTOCOL } from '@protocol/core/sync';
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { Turns } from '../src/jobs/turns';
import { checkWrite } from '../src/records/checkWrite';
import { RecordStore, removing, saving } from '../src/records/recordStore';
import { sync } from '../src/records/sync';
import { TaskVersions } from '../src/records/taskVersions';
import { writeInParts } from '../src/records/writeInParts';
import { completion, meal, reading, taskVersion } from './support/records';
import { serverForFile } from './support/serverForFile';

const server = serverForFile();

const patientWithReadings = async (count) => {
  const patient = await server.signIn();
  await patient.records.writeAll(
    'patient',
    Array.from({ length: count }, () => saving('readings', reading())),
  );
  return patient;
};

test('a task at its cap of versions gets no more', async () => {
  const { records, call } = await server.signIn();
  const dates = Array.from({ length: LIMITS.versionsPerTask + 1 }, (_, day) => shiftDate('2000-01-01', day));
  const [extra, ...versions] = dates.map((date) => taskVersion('walk', date));
  await records.writeAll(
    'patient',
    versions.map((version) => saving('tasks', version)),
  );
  const refused = await call('PUT', `/tasks/${extra.id}`, extra);
  expect([refused.status, refused.body.message]).toEqual([400, 'id: A task has at most 10,000 versions']);
});

const patientWithVersions = async (count, ...taskIds) => {
  const patient = await server.signIn();
  const dates = Array.from({ length: count }, (_, day) => shiftDate('2000-01-01', day));
  const writes = taskIds.flatMap((taskId) => dates.map((date) => saving('tasks', taskVersion(taskId, date))));
  await patient.records.writeAll('patient', writes);
  return { ...patient, dates };
};

const titled = async ({ records }, title) => (await records.all('tasks')).filter((task) => task.title === title);

test('a change reaches 1,000 later versions at most, and so does one sync', async () => {
  const patient = await patientWithVersions(1200, 'walk', 'swim');
  const stamp = server.services.now() + 1000;
  const edit = (taskId, day, title) => ({
    collection: 'tasks',
    id: `${taskId}:${patient.dates[day]}`,
    stamp,
    kind: 'edit',
    fields: { title },
  });
  const stop = {
    ...edit('swim', 0),
    kind: undefined,
    fields: taskVersion('swim', patient.dates[0], { active: false }),
  };
  const writes = [
    edit('walk', 198, 'Run'),
    stop,
    edit('walk', 199, 'Stroll'),
    edit('swim', 1100, 'Dive'),
    edit('swim', 1199, 'Float'),
  ];
  const { body } = await patient.call('POST', '/sync', { protocol: SYNC_PROTOCOL, writes });

  const tooFar = 'id: A change reaches at most 1,000 later versions of its task. Date it later';
  expect(body.refused).toEqual([
    { index: 0, message: tooFar },
    { index: 1, message: tooFar },
    { index: 3, message: 'id: Too many versions of tasks were changed at once. Send this change again' },
  ]);
  expect([await titled(patient, 'Stroll'), await titled(patient, 'Float')].map(({ length }) => length)).toEqual([
    1001, 1,
  ]);
});

test('only writes that read or check a great deal are worked out aside', async () => {
  const asideFor = async ({ user }, writes) => {
    const plain = new RecordStore(server.services, user.id);
    const planAside = vi.fn((...asked) => plain.plan(...asked));
    const { refusals } = await new RecordStore(server.services, user.id, planAside).write('patient', writes);
    return [planAside.mock.calls.length, refusals];
  };
  const [usual, long] = [await patientWithVersions(250, 'walk'), await patientWithVersions(2001, 'walk')];
  const task = [saving('tasks', taskVersion('swim', '2020-01-01'))];
  const edit = [{ collection: 'tasks', id: 'walk:2000-01-01', stamp: null, kind: 'edit', record: { title: 'Run' } }];
  const crowded = await patientWithReadings(2001);
  const elsewhen = reading({ measuredAt: '2001-01-01T07:00:00Z' });

  expect(await asideFor(usual, task)).toEqual([0, []]);
  expect(await asideFor(usual, edit)).toEqual([1, []]);
  expect(await asideFor(long, task)).toEqual([1, []]);
  expect(await asideFor(long, [saving('readings', reading())])).toEqual([0, []]);
  expect(await asideFor(crowded, [saving('readings', elsewhen)])).toEqual([0, []]);
  expect(await asideFor(crowded, [saving('readings', reading())])).toEqual([1, []]);

  const tagged = (count) => saving('meals', meal({ tags: Array(count).fill('unknown') }));
  expect(await asideFor(usual, [tagged(2000)])).toMatchObject([0, [{ status: 400 }]]);
  expect(await asideFor(usual, [tagged(1000), tagged(1001)])).toMatchObject([1, [{ status: 400 }, { status: 400 }]]);
});

test('a write that is worked out aside is worked out again if another came first', async () => {
  const patient = await patientWithVersions(300, 'walk');
  const edit = (record) => [{ collection: 'tasks', id: 'walk:2000-01-01', stamp: null, kind: 'edit', record }];
  const interruptions = [edit({ slot: 'evening' })];
  const interrupted = new RecordStore(server.services, patient.user.id, async (...asked) => {
    const plan = await patient.records.plan(...asked);
    await patient.records.write('patient', interruptions.pop() ?? []);
    return plan;
  });
  await interrupted.write('patient', edit({ title: 'Run' }));
  expect((await titled(patient, 'Run')).filter(({ slot }) => slot === 'evening')).toHaveLength(300);

  interruptions.push(...patient.dates.slice(0, 9).map((instructions) => edit({ instructions })));
  await expect(interrupted.write('patient', edit({ title: 'Jog' }))).rejects.toMatchObject({ statusCode: 423 });
  expect(await titled(patient, 'Jog')).toEqual([]);
});

test('a batch of long texts, stored in parts, is answered as one and hides no write that came between', async () => {
  const { user, records } = await server.signIn();
  const now = server.services.now();
  const entry = (id, stamp, body = 'word '.repeat(2000)) => ({
    collection: 'journal-entries',
    id,
    stamp,
    fields: { createdAt: '2026-01-01T20:00:00Z', kind: 'text', title: '', body },
  });
  const send = (store, cursor, writes) => sync(store, { cursor, limit: 5000, writes }, () => now);
  const idsIn = ({ changes }) => changes.flatMap(({ ids }) => ids);
  const { cursor } = await send(records, null, [entry('held', now - 5), entry('lost', now - 5)]);
  const filler = Array.from({ length: 100 }, (_, index) => entry(`entry-${index}`, now));
  const writes = [entry('held', now - 9), entry('lost', now - 9), ...filler, entry('bad', now, 7), entry('held', now)];

  const between = reading();
  const interrupted = new RecordStore(server.services, user.id);
  const write = vi.spyOn(interrupted, 'write').mockImplementationOnce(async (...asked) => {
    const written = await records.write(...asked);
    await records.writeAll('patient', [saving('readings', between)]);
    return written;
  });
  const reply = await send(interrupted, cursor, writes);

  expect([write.mock.calls.length, reply.refused.map(({ index }) => index), idsIn(reply)]).toEqual([
    6,
    [102],
    ['lost', 'bad'],
  ]);
  expect(await records.all('journal-entries')).toHaveLength(102);
  expect(idsIn(await send(records, reply.cursor, []))).toContain(between.id);
});

test('a batch of scattered rows is stored in parts, and one of ticks is not', async () => {
  const { records } = await server.signIn();
  const write = vi.spyOn(records, 'write');
  const partsFor = async (collection, recordOn) => {
    write.mockClear();
    const days = Array.from({ length: LIMITS.writesPerSync }, (_, day) => shiftDate('2020-01-01', day));
    const { refusals } = await writeInParts(
      records,
      days.map((day) => saving(collection, recordOn(day))),
    );
    expect([refusals, (await records.all(collection)).length]).toEqual([[], days.length]);
    return write.mock.calls.length;
  };
  expect(await partsFor('readings', (day) => reading({ measuredAt: `${day}T07:00:00Z` }))).toBe(6);
  expect(await partsFor('completions', (day) => completion('walk', day))).toBe(1);
});

test('the answer to a misdated change hides no version that another device wrote meanwhile', async () => {
  const { user, records } = await server.signIn();
  const stamp = server.services.now() + 30 * DAY_MS;
  const from = dateAt(stamp, user.timezone);
  const planned = taskVersion('walk', from, { title: 'Planned' });
  const interrupted = new RecordStore(server.services, user.id);
  vi.spyOn(interrupted, 'write').mockImplementationOnce(async (...asked) => {
    await records.writeAll('patient', [saving('tasks', planned)]);
    return records.write(...asked);
  });
  const writes = [
    { collection: 'tasks', id: planned.id, stamp, fields: { ...planned, from: undefined, title: 'Now' } },
  ];
  const { changes } = await sync(interrupted, { cursor: null, limit: 5000, writes }, server.services.now);
  expect(fromChanges(changes).findLast(({ id }) => id === planned.id).fields?.title).toBe('Planned');
});

test('a worker lists a long collection, and refuses a bad cursor as the server does', async () => {
  const { call } = await patientWithReadings(3001);
  const first = (await call('GET', '/readings')).body;
  const second = (await call('GET', `/readings?cursor=${first.next}`)).body;
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(2000);
  expect(await call('GET', '/readings?cursor=~IA')).toMatchObject({
    status: 400,
    body: { message: expect.stringMatching(/^cursor: /) },
  });
});

test('among many meals, a worker grades the one that is saved or read', async () => {
  const { call, records } = await server.signIn();
  const dinners = Array.from({ length: 3001 }, () => saving('meals', meal({ eatenAt: '2026-01-01T21:00:00-05:00' })));
  await records.writeAll('patient', dinners);
  const readHere = vi.spyOn(RecordStore.prototype, 'all');
  onTestFinished(() => readHere.mockRestore());

  const saved = await call('PUT', '/meals/early', meal({ id: 'early', eatenAt: '2026-01-02T07:00:00-05:00' }));
  expect(saved.body.guidelineReasons).toEqual(['Fast under 12 h']);
  expect((await call('GET', '/meals/early')).body).toEqual(saved.body);
  expect([(await call('GET', '/meals/none')).status, readHere.mock.calls]).toEqual([404, []]);
});

test('whether a task is active, kept up write by write, agrees with the whole plan', () => {
  const today = '2026-01-05';
  const step = fc.tuple(fc.integer({ min: -3, max: 3 }), fc.constantFrom(true, false, null));
  fc.assert(
    fc.property(fc.array(step, { maxLength: 20 }), (steps) => {
      const task = new TaskVersions('walk', today);
      for (const [days, active] of steps) {
        const version = taskVersion('walk', shiftDate(today, days), { active });
        const write = active === null ? removing('tasks', version.id) : saving('tasks', version);
        const row = { ...checkWrite('patient', write, 0), stamp: 1 };
        const foreseen = task.isActive() ? undefined : task.isActivatedBy(row);
        task.set(row);
        const isActive = countActiveTasks(buildPlan(task.live()), today) > 0;
        expect([task.isActive(), foreseen ?? isActive]).toEqual([isActive, isActive]);
      }
    }),
  );
});

test("a patient's jobs take turns, outlast a failure, hold up nobody else and are limited", async () => {
  const turns = new Turns(2);
  const started = [];
  let fail;
  const first = turns.take('ann', () => new Promise((_, reject) => (fail = reject)));
  const second = turns.take('ann', async () => started.push('ann'));
  await expect(turns.take('ann', async () => {})).rejects.toMatchObject({ statusCode: 429 });
  await turns.take('bo', async () => started.push('bo'));
  expect(started).toEqual(['bo']);
  fail(new Error('Out of memory'));
  await expect(first).rejects.toThrow('Out of memory');
  await second;
  await turns.take('ann', async () => started.push('ann'));
  expect(started).toEqual(['bo', 'ann', 'ann']);
});
